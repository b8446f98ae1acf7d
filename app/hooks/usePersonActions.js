import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { t } from '../locales';
import { sendLineRoute } from '../navigation/conversationRoutes';
import { ignoreRefusal } from '../services/api';
import { notify, notifyRefusal } from '../stores/notice';
import { forgetPerson, sendLike, setFollowing } from '../stores/people';
import { isolate } from '../utils/text';
import { useSafety } from './useSafety';

/** What can be done to a person from any screen. Each says how it went; `like` and `block` also resolve to that. */
export function usePersonActions() {
  const navigation = useNavigation();
  const safety = useSafety();
  return useMemo(() => {
    async function like({ id, first_name }, kind) {
      try {
        const match = await sendLike(id, kind);
        const name = isolate(first_name);
        const onPress = () => navigation.navigate(...sendLineRoute(id));
        if (match) notify(t('match.matched', { name }), { icon: 'heart', onPress });
        else if (kind === 'super') notify(t('match.superLikeSent', { name }), { icon: 'star' });
        return true;
      } catch (refusal) {
        ignoreRefusal(refusal);
        notifyRefusal(refusal);
        return false;
      }
    }
    async function block({ id }) {
      const blocked = await safety.block({ user_id: id });
      if (blocked) forgetPerson(id);
      return blocked;
    }
    const toggleFollow = ({ id, following }) => setFollowing(id, !following).catch(notifyRefusal);
    return { like, block, toggleFollow };
  }, [navigation, safety]);
}
