import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { FIX_TIMEOUT } from '../services/location';
import { killApp, pass, returnToApp, startApp, tap, VENUE } from '../testing/app';
import { linking, location, permission, phone, setAppState } from '../testing/phone';
import { requestsTo } from '../testing/server';

const wall = () => screen.queryByText(VENUE.name);

test('the system asks only after the app has said why, and its dialog does not lose the answer', async () => {
  phone.permission = permission.unasked;
  await startApp();
  expect(location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  let answer;
  phone.permissionAnswer = new Promise((resolve) => (answer = resolve));
  await tap('Allow location');
  act(() => setAppState(Platform.OS === 'android' ? 'background' : 'inactive'));
  answer(permission.precise);
  await pass();
  act(() => setAppState('active'));
  await pass(50);
  expect(wall()).toBeVisible();
});

test('a no to the question offers the settings', async () => {
  Object.assign(phone, { permission: permission.unasked, permissionAnswer: permission.denied });
  await startApp();
  await tap('Allow location');
  await tap('Open settings');
  expect(linking.openSettings).toHaveBeenCalled();
});

test('a blocked permission offers the settings, and the wall opens on coming back from them', async () => {
  phone.permission = permission.blocked;
  await startApp();
  await tap('Open settings');
  expect(linking.openSettings).toHaveBeenCalled();
  expect(requestsTo('POST /here')).toEqual([]);
  await returnToApp(() => (phone.permission = permission.precise));
  expect(wall()).toBeVisible();
});

test('a permission given for one time is asked for again, and the cached wall does not stand in for it', async () => {
  await startApp();
  await pass(1000);
  killApp();
  phone.permission = permission.lapsed;
  await startApp();
  expect(wall()).toBeNull();
  await tap('Allow location');
  expect(wall()).toBeVisible();
});

test('an approximate permission sends no fix, and checking again asks for the precise one', async () => {
  phone.permission = permission.approximate;
  await startApp();
  expect(screen.getByText('Hena needs precise location')).toBeVisible();
  expect(requestsTo('POST /here')).toEqual([]);
  await tap('Check again');
  expect(wall()).toBeVisible();
});

test("location switched off leads to the phone's own switch where there is a way to it", async () => {
  Object.assign(phone, { locationOn: false, ...(Platform.OS === 'ios' && { permission: permission.blocked }) });
  await startApp();
  await tap('Open settings');
  expect(Platform.OS === 'android' ? linking.sendIntent : linking.openSettings).toHaveBeenCalled();
  await returnToApp(() => Object.assign(phone, { locationOn: true, permission: permission.precise }));
  expect(wall()).toBeVisible();
});

test('a fix that never comes ends in advice', async () => {
  phone.fix = new Promise(() => {});
  await startApp();
  expect(screen.getByText('Finding your place')).toBeVisible();
  await pass(FIX_TIMEOUT);
  expect(screen.getByText('No location yet')).toBeVisible();
});
