import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { RADIUS, SPACE } from '../constants/look';
import { themed } from '../hooks/useLook';
import { useFootSpace } from '../hooks/useTabBarSpace';
import AppText from './AppText';
import Dialog from './Dialog';
import { KeyboardAvoidingView } from './keyboard';
import Rise from './Rise';
import RoundButton from './RoundButton';

/** The frame of a bottom sheet. Show one with `openOverlay`. */
export default function Sheet({ title, message, onClose, children }) {
  const { t } = useTranslation();
  const styles = useThemed();
  const paddingBottom = useFootSpace() + SPACE.sm;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.outside} />
      <Rise from={120} style={styles.sheet}>
        <Dialog label={title} onClose={onClose} style={styles.dialog}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.content, { paddingBottom }]}>
            <View style={styles.top}>
              <AppText variant="heading" role="heading" style={styles.title}>
                {title}
              </AppText>
              <RoundButton icon="close" label={t('common.close')} onPress={onClose} />
            </View>
            {message && <AppText tone="muted">{message}</AppText>}
            {children}
          </ScrollView>
        </Dialog>
      </Rise>
    </KeyboardAvoidingView>
  );
}

const useThemed = themed(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  outside: { flex: 1, minHeight: 72 },
  sheet: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
    backgroundColor: colors.card,
  },
  dialog: { flexShrink: 1 },
  content: { gap: SPACE.md, paddingHorizontal: 20, paddingTop: SPACE.lg },
  top: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  title: { flex: 1 },
}));
