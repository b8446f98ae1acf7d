import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { MINUTE, PHOTO_MAX_BYTES, PHOTO_MAX_SIDE } from '../../rules/limits';
import { t } from '../locales';
import { explain } from '../utils/text';
import { api, Refusal } from './api';
import { deletePickedCopies } from './pickedCopies';
import { uploadPart } from './uploadPart';

const UPLOAD_TIMEOUT = 2 * MINUTE;
const PICKER_OPTIONS = { mediaTypes: ['images'], quality: 0.9 };

const refuse = (error, message = explain(error)) => new Refusal({ error, message }, 400);

async function shrink({ uri, width, height }) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > PHOTO_MAX_SIDE)
    context.resize({ [width > height ? 'width' : 'height']: PHOTO_MAX_SIDE });
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
  context.release();
  image.release();
  return saved;
}

async function takePhoto() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw refuse('camera_denied', t('common.photos.cameraDenied'));
  return ImagePicker.launchCameraAsync(PICKER_OPTIONS);
}

/**
 * A photo from the 'camera' or the 'library' as a JPEG of at most 1600 px, `{ uri, width, height }`, or null if the user
 * backs out. The system's picker hands over one photo and needs no permission.
 */
export async function pickPhoto(source) {
  try {
    const { assets } = await (source === 'camera' ? takePhoto() : ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS));
    if (!assets) return null;
    if (assets[0].fileSize > PHOTO_MAX_BYTES) throw refuse('photo_too_large');
    return await shrink(assets[0]);
  } catch (error) {
    throw error instanceof Refusal ? error : refuse('photo_unreadable');
  } finally {
    deletePickedCopies();
  }
}

/** Resolves with the photo's id. `onProgress` gets the share sent, from 0 to 1. */
export async function uploadPhoto({ uri }, onProgress) {
  const form = new FormData();
  form.append('file', await uploadPart(uri));
  const { photo } = await api.post('/photos', form, {
    timeout: UPLOAD_TIMEOUT,
    // On a phone axios would otherwise label the form as URL-encoded. Each platform adds the boundary itself.
    headers: { 'Content-Type': 'multipart/form-data' },
    onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
  });
  return photo.id;
}
