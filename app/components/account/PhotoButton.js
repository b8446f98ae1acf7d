import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { RADIUS } from '../../constants/look';
import { themed, useLook } from '../../hooks/useLook';
import { usePhotoChoice } from '../../hooks/usePhotoChoice';
import { refreshAccountQuietly } from '../../stores/session';
import Avatar from '../Avatar';
import Gradient from '../Gradient';
import Icon from '../Icon';
import Tappable from '../Tappable';

const SIZE = 88;

/** The user's own picture, tapped to change it: a saved `user`'s, or during onboarding one just `picked`. */
export default function PhotoButton({ user, picked, onChosen }) {
  const { t } = useTranslation();
  const styles = useThemed();
  const { colors } = useLook();
  const { offer, busy } = usePhotoChoice(onChosen);
  const removable = Boolean(picked ?? user?.photo);
  return (
    <Tappable
      label={t(removable ? 'common.photos.change' : 'common.photos.add')}
      aria-busy={busy}
      onPress={() => offer({ removable })}
      style={styles.circle}
    >
      {user && <Avatar person={user} size={SIZE} onExpired={refreshAccountQuietly} />}
      {picked && <Image source={picked.uri} accessibilityLabel="" style={styles.circle} />}
      {!user && !picked && <Icon name="person" size={40} tone="accent" />}
      <Gradient style={styles.badge}>
        {busy ? (
          <ActivityIndicator aria-hidden color={colors.onGradient} />
        ) : (
          <Icon name="camera" size={16} tone="onGradient" />
        )}
      </Gradient>
    </Tappable>
  );
}

const useThemed = themed(({ colors }) => ({
  circle: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentSoft,
  },
  badge: {
    position: 'absolute',
    bottom: -2,
    end: -2,
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
}));
