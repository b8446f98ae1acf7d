import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { SECOND } from '../../rules/limits';

const READING_TIME_PER_CHARACTER = 50;

export const useNotice = create(() => ({ notice: null }));

let timer;

export function dismissNotice() {
  clearTimeout(timer);
  useNotice.setState({ notice: null });
}

/** Shows a sentence at the top of the screen for as long as it takes to read. A tap runs `onPress` and closes it. */
export function notify(message, { icon = 'checkmark-circle', danger = false, onPress } = {}) {
  clearTimeout(timer);
  useNotice.setState({ notice: { message, icon, danger, onPress } });
  AccessibilityInfo.announceForAccessibility(message);
  timer = setTimeout(dismissNotice, 3 * SECOND + message.length * READING_TIME_PER_CHARACTER);
}

export function notifyRefusal({ code, message }) {
  if (code !== 'signed_out') notify(message, { icon: 'alert-circle', danger: true });
}
