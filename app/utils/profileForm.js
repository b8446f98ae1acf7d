import { isAdult, readBirthYear } from '../../rules/account';
import { t } from '../locales';
import { explain, readText } from './text';

/** The onboarding form as `POST /me` takes it, with a sentence for each field that would be refused. */
export function readProfileForm(form, currentYear) {
  const name = readText('firstName', form.name);
  const line = readText('line', form.line);
  const year = readBirthYear(form.year, currentYear);
  const adult = year !== null && isAdult(year, currentYear);
  const errors = {
    name: name.problem === 'text_empty' ? t('account.nameNeeded') : name.error,
    year: year === null ? explain('birth_year_invalid') : null,
    gender: form.gender ? null : t('account.genderNeeded'),
    line: line.problem === 'text_too_long' ? line.error : null,
    // Someone under 18 is turned away for their age, and is never asked to claim otherwise.
    accepted: form.accepted || (year !== null && !adult) ? null : explain('terms_needed'),
  };
  const profile = {
    first_name: name.text,
    birth_year: year,
    gender: form.gender,
    accept_terms: form.accepted,
    line: line.text || undefined,
  };
  return { profile, adult, errors, valid: !Object.values(errors).some(Boolean) };
}
