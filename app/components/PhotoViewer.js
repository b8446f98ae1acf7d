import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../constants/look';
import { themed } from '../hooks/useLook';
import { useFootSpace } from '../hooks/useTabBarSpace';
import { openOverlay } from '../stores/overlays';
import Dialog from './Dialog';
import Photo from './Photo';
import RoundButton from './RoundButton';

/** Enlarges a photo. `renderActions(close)` draws buttons under it; `onExpired` may resolve to the photo afresh. */
export const showPhoto = (options) => openOverlay((close) => <PhotoViewer {...options} onClose={close} />);

export default function PhotoViewer({ photo, label, onExpired, renderActions, onClose }) {
  const { t } = useTranslation();
  const styles = useThemed();
  const { top } = useSafeAreaInsets();
  const paddingBottom = useFootSpace();
  const [renewed, setRenewed] = useState(null);
  const name = label ?? t('common.photo');
  return (
    <Dialog label={name} onClose={onClose} style={[styles.viewer, { paddingTop: top + SPACE.md, paddingBottom }]}>
      <RoundButton icon="close" kind="white" label={t('common.close')} onPress={onClose} style={styles.close} />
      <Photo
        photo={renewed?.url ? renewed : photo}
        label={name}
        contentFit="contain"
        placeholderContentFit="contain"
        onExpired={async () => setRenewed(await onExpired?.())}
        style={styles.photo}
      />
      <View style={styles.actions}>{renderActions?.(onClose)}</View>
    </Dialog>
  );
}

const useThemed = themed(({ colors }) => ({
  viewer: { flex: 1, gap: SPACE.md, backgroundColor: colors.black },
  close: { marginHorizontal: SPACE.lg },
  photo: { flex: 1 },
  actions: { minHeight: 56, flexDirection: 'row', justifyContent: 'center', alignItems: 'center', gap: SPACE.lg },
}));
