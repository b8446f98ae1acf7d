import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES } from '../../locales';
import { chooseLanguage } from '../../stores/language';
import Button from '../Button';

/** Offers the other language, by its own name, to someone who cannot reach Settings yet. */
export default function LanguageButton() {
  const other = useTranslation().i18n.language === 'ar' ? 'en' : 'ar';
  return (
    <Button compact kind="white" icon="language" label={LANGUAGE_NAMES[other]} onPress={() => chooseLanguage(other)} />
  );
}
