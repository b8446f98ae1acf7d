import { i18n, LANGUAGES } from '../locales';
import { deviceLanguages } from '../services/deviceLanguages';
import { applyDirection } from '../services/direction';
import { usePreferences } from './preferences';

const deviceLanguage = () => deviceLanguages().find((code) => LANGUAGES.includes(code)) ?? 'en';

export async function applyLanguage({ restart = false } = {}) {
  const chosen = usePreferences.getState().language;
  const language = chosen === 'system' ? deviceLanguage() : chosen;
  await applyDirection(language, { restart });
  await i18n.changeLanguage(language);
}

export async function chooseLanguage(language) {
  // With `persist`, setState resolves once the choice is on disk, which must come before a restart.
  await usePreferences.setState({ language });
  await applyLanguage({ restart: true });
}
