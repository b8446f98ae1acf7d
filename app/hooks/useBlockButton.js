import { useTranslation } from 'react-i18next';
import { SECOND } from '../../rules/limits';
import { block } from '../components/safetyActions';
import { forgetPerson } from '../stores/people';
import { useAction } from './useAction';

// In a deck the next person arrives under the same button, and a double tap must not block them too.
const REST = 0.6 * SECOND;

/** The props of a button that blocks this person in one tap. */
export function useBlockButton(person, onBlocked) {
  const { t } = useTranslation();
  const { run, busy } = useAction(async () => {
    if (!(await block({ user_id: person.id }))) return;
    forgetPerson(person.id);
    onBlocked?.();
    await new Promise((resolve) => setTimeout(resolve, REST));
  });
  return { icon: 'ban-outline', label: t('safety.block'), busy, disabled: busy, onPress: run };
}
