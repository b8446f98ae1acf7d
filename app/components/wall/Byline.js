import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/look';
import AppText from '../AppText';
import Avatar from '../Avatar';
import Pill from '../Pill';
import TimeAgo from '../TimeAgo';
import UserText from '../UserText';

/** Who wrote a post or comment, and when. `children` sit at its end. */
export default function Byline({ item, size = 36, onExpired, children }) {
  const { t } = useTranslation();
  const { author, mine, created_at } = item;
  return (
    <View style={styles.row}>
      <Avatar person={author} size={size} onExpired={onExpired} />
      <View style={styles.words}>
        <UserText atStart variant="strong">
          {author?.first_name ?? t('common.anonymous')}
        </UserText>
        {mine && !author && (
          <AppText variant="caption" tone="accent">
            {t('wall.yours')}
          </AppText>
        )}
        <TimeAgo at={created_at} />
        {author?.sample && <Pill kind="neutral" label={t('common.sample')} />}
        <View style={styles.end}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  end: { flexGrow: 1, alignItems: 'flex-end' },
});
