import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { isolate } from '../../rules/text';
import { t } from '../locales';
import { sendLineRoute } from '../navigation/conversationRoutes';
import { ignoreRefusal } from '../services/api';
import { notify, notifyRefusal } from '../stores/notice';
import { sendLike, setFollowing } from '../stores/people';

/** Liking and following, from any screen. Each tells the user how it went, and `like` resolves to whether it did. */
export function usePersonActions() {
  const navigation = useNavigation();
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
    const toggleFollow = ({ id, following }) => setFollowing(id, !following).catch(notifyRefusal);
    return { like, toggleFollow };
  }, [navigation]);
}
