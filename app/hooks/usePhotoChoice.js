import { showActions } from '../components/sheets';
import { t } from '../locales';
import { pickPhoto } from '../services/photos';
import { openAppSettings } from '../services/systemSettings';
import { notify } from '../stores/notice';
import { useAction } from './useAction';

const explainRefusal = ({ code, message }) =>
  notify(message, {
    icon: 'alert-circle',
    danger: true,
    onPress: code === 'camera_denied' ? openAppSettings : undefined,
  });

/** `pick(source)` opens the camera or the library, and `offer()` asks which. `onChosen` gets null for a removal. */
export function usePhotoChoice(onChosen) {
  const { run, busy } = useAction(async (source) => {
    const photo = source && (await pickPhoto(source));
    if (photo || !source) await onChosen(photo);
  }, explainRefusal);

  const offer = ({ removable }) =>
    showActions({
      title: t('common.photo'),
      actions: [
        { icon: 'images-outline', label: t('common.photos.library'), onPress: () => run('library') },
        { icon: 'camera-outline', label: t('common.photos.camera'), onPress: () => run('camera') },
        removable && {
          icon: 'trash-outline',
          label: t('common.photos.remove'),
          danger: true,
          onPress: () => run(null),
        },
      ],
    });

  return { pick: run, offer, busy };
}
