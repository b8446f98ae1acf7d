import { DeviceEventEmitter, NativeModules } from 'react-native';
import { MINUTE } from '../../../rules/limits';
import { serverNow } from '../clock';
import * as device from '../pushDevice';

// Notifee's real JavaScript, which checks every field before the native half sees it.
const mockImported = jest.fn();
jest.mock('@notifee/react-native', () => {
  mockImported();
  return jest.requireActual('@notifee/react-native');
});

const alert = { kind: 'line', id: 'line', until: serverNow() + 30 * MINUTE };
const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
const native = {
  addListener() {},
  removeListeners() {},
  createChannel: async () => {},
  getInitialNotification: async () => null,
  requestPermission: jest.fn(async () => ({ authorizationStatus: 0 })),
  displayNotification: jest.fn(async () => {}),
  createTriggerNotification: jest.fn(async () => {}),
  cancelAllNotificationsWithIds: jest.fn(async () => {}),
  cancelNotification: jest.fn(async () => {}),
};

async function useEverything(platform) {
  await platform.askPermission();
  await platform.show(alert);
  await platform.showAt(alert, alert.until - 5 * MINUTE);
  await platform.withdraw(alert.id);
}

afterEach(() => warn.mockClear());

// First, because a module is imported only once.
test('without its native half, as in Expo Go, Notifee is never imported', async () => {
  delete NativeModules.NotifeeApiModule;
  await device.watchTaps(() => {});
  await useEverything(device);
  expect(mockImported).not.toHaveBeenCalled();
});

test('Notifee accepts every call, also after a no, and a reminder needs no exact-alarm permission', async () => {
  NativeModules.NotifeeApiModule = native;
  await useEverything(device);
  expect(warn).not.toHaveBeenCalled();
  expect(native.displayNotification.mock.calls).toMatchObject([[{ id: 'line', data: { kind: 'line', id: 'line' } }]]);
  expect(native.createTriggerNotification.mock.calls[0][1]).not.toHaveProperty('alarmManager');
});

test("a press reported by the native half reaches the app, and the native half's failure does not", async () => {
  const onTap = jest.fn();
  await device.watchTaps(onTap);
  const detail = { notification: { data: { kind: 'line', id: 'line' } } };
  DeviceEventEmitter.emit('app.notifee.notification-event', { type: 1, detail });
  expect(onTap.mock.calls).toEqual([[{ kind: 'line', id: 'line' }]]);

  native.displayNotification.mockRejectedValueOnce(new Error('No such channel'));
  await expect(device.show(alert)).resolves.toBeUndefined();
  expect(warn).toHaveBeenCalledTimes(1);
});

describe("in a phone's browser", () => {
  const browser = require('../pushDevice.web');
  afterEach(() => delete globalThis.Notification);

  test('Safari, which has no Notification, goes without', async () => {
    await expect(useEverything(browser)).resolves.toBeUndefined();
  });

  test('Chrome, whose Notification cannot be constructed, goes without', async () => {
    const refuse = jest.fn(() => {
      throw new TypeError('Illegal constructor. Use ServiceWorkerRegistration.showNotification() instead.');
    });
    globalThis.Notification = Object.assign(refuse, { permission: 'granted' });
    await expect(useEverything(browser)).resolves.toBeUndefined();
    expect(refuse).toHaveBeenCalledTimes(1);
  });
});
