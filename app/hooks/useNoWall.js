import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useOnline } from '../services/network';
import { useHere } from '../stores/here';

const ICONS = {
  weak: 'locate-outline',
  none: 'cafe-outline',
  offline: 'cloud-offline-outline',
  noFix: 'compass-outline',
  refused: 'alert-circle-outline',
  ask: 'location-outline',
  denied: 'lock-closed-outline',
  approximate: 'scan-outline',
  off: 'navigate-outline',
};
const NEEDS_SERVER = ['locating', 'none', 'refused'];

/** Why there is no wall: its `state`, and an EmptyState's props that say so. Only for use away from a venue. */
export function useNoWall() {
  const { t } = useTranslation();
  const { status, weak, reason } = useHere();
  const offline = !useOnline() && NEEDS_SERVER.includes(status);
  const state = offline ? 'offline' : weak ? 'weak' : status;
  return {
    state,
    icon: ICONS[state],
    busy: state === 'locating',
    title: t(`here.${state}.title`),
    message: state === 'refused' ? reason : t([`here.${state}.${Platform.OS}`, `here.${state}.message`]),
  };
}
