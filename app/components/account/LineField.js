import { useTranslation } from 'react-i18next';
import Field from '../Field';

/** The line on a person's own card. */
export default function LineField(props) {
  const { t } = useTranslation();
  return (
    <Field
      multiline
      grows
      kind="line"
      label={t('settings.line')}
      placeholder={t('account.linePlaceholder')}
      {...props}
    />
  );
}
