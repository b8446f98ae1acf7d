import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { I18nManager, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PHOTO_MAX_BYTES } from '../../rules/limits';
import { chatRoute } from '../navigation/conversationRoutes';
import { pickPhoto } from '../services/photos';
import { useWall } from '../stores/wall';
import { aPost, aWall, go, killApp, pass, startApp, tap, USER, VENUE } from '../testing/app';
import { serveChat } from '../testing/conversations';
import { phone } from '../testing/phone';
import { answer, connectionLost, requestsTo } from '../testing/server';
import { currentSocket } from '../testing/socket';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const INSETS = { top: 59, bottom: 34, left: 0, right: 0 };

function leavePickedCopy() {
  new Directory(Paths.cache, 'ImagePicker').create({ intermediates: true });
  const copy = new File(Paths.cache, 'ImagePicker', 'original.jpg');
  copy.create();
  expect(copy.exists).toBe(true);
  return copy;
}

test('a tall HEIC is shrunk to a JPEG and uploaded once, and a retry repeats the same post', async () => {
  const saveAsync = jest.fn(async () => ({ uri: 'file:///small.jpg' }));
  const context = { resize: jest.fn(), release() {}, renderAsync: async () => ({ saveAsync, release() {} }) };
  ImageManipulator.manipulate.mockReturnValue(context);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///big.heic', width: 3000, height: 4000 }],
  });
  const append = jest.spyOn(FormData.prototype, 'append');
  await startApp({ routes: { 'POST /photos': { photo: { id: 'f1' } }, 'POST /posts': connectionLost } });
  await tap('Post');
  const copy = leavePickedCopy();
  await tap('Choose a photo');
  expect(copy.exists).toBe(false);
  await tap('Pin it');
  answer({ 'POST /posts': { post: aPost() } });
  await tap('Pin it');

  expect(context.resize).toHaveBeenCalledWith({ height: 1600 });
  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  expect(append.mock.calls).toEqual([['file', { uri: 'file:///small.jpg', name: 'photo.jpg', type: 'image/jpeg' }]]);
  const [first, retry] = requestsTo('POST /posts');
  expect(first.body).toMatchObject({ photo_id: 'f1', client_id: expect.stringMatching(/^[\da-f-]{36}$/) });
  expect(retry.body).toEqual(first.body);
});

test.each([
  ['backing out of the picker changes nothing', { canceled: true, assets: null }, null],
  [
    'a photo over the limit is refused before any upload',
    { assets: [{ fileSize: PHOTO_MAX_BYTES + 1 }] },
    'photo_too_large',
  ],
  ['a photo that cannot be decoded is refused', { assets: [{ uri: 'file:///broken.jpg' }] }, 'photo_unreadable'],
])('%s', async (title, picked, code) => {
  ImageManipulator.manipulate.mockReturnValue({ renderAsync: () => Promise.reject(new Error('Could not load')) });
  const copy = leavePickedCopy();
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(picked);
  expect(await pickPhoto('library').catch((refusal) => refusal.code)).toBe(code);
  expect(copy.exists).toBe(false);
});

test('a refused camera says where to allow it', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await startApp();
  await tap('Post');
  await tap('Take a photo');
  expect(screen.getByText(/may not use the camera/)).toBeVisible();
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test("the composer's button rides above the keyboard, and leaving keeps the text", async () => {
  await startApp();
  await tap('Post');
  const [aboveKeyboard] = screen.UNSAFE_getAllByProps({ behavior: 'padding' });
  expect(aboveKeyboard.type).toBe(KeyboardAvoidingView);
  expect(within(aboveKeyboard).getByText('Pin it')).toBeVisible();
  fireEvent.changeText(screen.getByLabelText('Your post'), 'Half a thought');
  await tap('Close');
  await tap('Post');
  expect(screen.getByLabelText('Your post')).toHaveDisplayValue('Half a thought');
});

test("a chat's box keeps clear of the home bar, and sits on the keyboard without that gap", async () => {
  useSafeAreaInsets.mockReturnValue(INSETS);
  await startApp({ routes: serveChat().routes });
  await go(chatRoute('chat'));
  const [aboveKeyboard] = screen.UNSAFE_getAllByProps({ behavior: 'padding' });
  expect(aboveKeyboard.props.keyboardVerticalOffset).toBe(-INSETS.bottom);
  expect(StyleSheet.flatten(aboveKeyboard.props.children.props.style).paddingBottom).toBe(INSETS.bottom);
  expect(within(aboveKeyboard).getByLabelText('Message')).toBeVisible();
});

test('the tab bar and headers keep clear of the notch and the home bar', async () => {
  useSafeAreaInsets.mockReturnValue(INSETS);
  await startApp();
  await tap('Settings', 'tab');
  expect(screen.UNSAFE_getAllByProps({ role: 'tablist' }).at(-1)).toHaveStyle({ bottom: 34 });
  expect(screen.getByTestId('header')).toHaveStyle({ paddingTop: 59 + 12 });
});

test('choosing Arabic saves the choice, then restarts right to left', async () => {
  const forceRTL = jest.spyOn(I18nManager, 'forceRTL');
  let savedAtRestart;
  reloadAppAsync.mockImplementation(async () => (savedAtRestart = await AsyncStorage.getItem('hena.preferences')));
  await startApp();
  await tap('Settings', 'tab');
  await tap('العربية', 'radio');
  expect(forceRTL).toHaveBeenLastCalledWith(true);
  expect(JSON.parse(savedAtRestart).state.language).toBe('ar');
});

test('the restart does not open the spent sign-in link again', async () => {
  phone.openingLink = 'hena://sign-in?token=abc';
  await startApp({ signedIn: false, routes: { 'POST /auth/verify': { token: 'secret', user: USER } } });
  await tap('Settings', 'tab');
  await tap('العربية', 'radio');
  killApp();
  await startApp();
  expect(screen.getByText(VENUE.name)).toBeVisible();
});

test('an Arabic phone starts in Arabic without a restart, and Latin text keeps its direction', async () => {
  phone.language = 'ar';
  await startApp();
  expect(reloadAppAsync).not.toHaveBeenCalled();
  expect(requestsTo('POST /here')[0].headers['Accept-Language']).toBe('ar');
  expect(screen.getByText('شاي؟')).toHaveStyle({ writingDirection: 'rtl' });
  expect(screen.getByText('Nile Corner Café')).toHaveStyle({ writingDirection: 'ltr' });
});

test('events heard while the wall is being fetched are not undone by its older answer', async () => {
  await startApp();
  let deliver;
  answer({ 'GET /venues/v1/wall': () => new Promise((resolve) => (deliver = resolve)) });
  act(() => currentSocket().receive('wall:changed'));
  await pass();
  act(() => {
    currentSocket().receive('post:new', { post: aPost({ id: 'new' }) });
    currentSocket().receive('post:removed', { post_id: 'old' });
    currentSocket().receive('reaction:update', { post_id: 'new', reactions: { '👍': 1 } });
  });
  deliver(aWall([aPost({ id: 'old' })]));
  await pass();
  expect(useWall.getState().posts).toMatchObject([{ id: 'new', reactions: { '👍': 1 } }]);
});
