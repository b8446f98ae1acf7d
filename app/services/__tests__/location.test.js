import { Platform } from 'react-native';
import { location, phone } from '../../testing/phone';
import { askForLocation, locationObstacle } from '../location';

test("a yes counts in Safari, which goes on reporting that it has not asked, but a phone's report is believed", async () => {
  phone.permission = { status: 'undetermined' };
  location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
  await askForLocation();
  expect(await locationObstacle()).toBe('ask');

  jest.replaceProperty(Platform, 'OS', 'web');
  await askForLocation();
  expect(await locationObstacle()).toBeNull();
});
