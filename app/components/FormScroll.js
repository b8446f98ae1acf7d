import { StyleSheet } from 'react-native';
import { SPACE } from '../constants/look';
import { useFootSpace } from '../hooks/useTabBarSpace';
import { KeyboardAwareScrollView } from './keyboard';

const ROOM_FOR_ERROR_AND_BUTTON = 96;

/** A screen's scrolling body, which keeps the focused field above the keyboard. */
export default function FormScroll({ contentStyle, ...props }) {
  const paddingBottom = useFootSpace() + SPACE.md;
  return (
    <KeyboardAwareScrollView
      bottomOffset={ROOM_FOR_ERROR_AND_BUTTON}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }, contentStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: SPACE.lg, padding: SPACE.lg } });
