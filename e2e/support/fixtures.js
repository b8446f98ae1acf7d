import { test as base, expect } from '@playwright/test';
import { launchHena } from '../../server/testing/launch.js';
import { createClient } from './client.js';

export { expect };
export { CAFE, ELSEWHERE, OUTSIDE } from './client.js';

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true };

const geolocationOf = ({ lat, lng, accuracy = 10 }) => ({ latitude: lat, longitude: lng, accuracy });

export const test = base.extend({
  /** Set with `test.use({ samples: true })` for the demo's sample venues and people. */
  samples: [false, { option: true }],

  /** A server of this test's own, and a client for it. */
  hena: async ({ samples }, provide) => {
    const server = await launchHena(['demo', '--memory', '--port', '0', ...(samples ? [] : ['--empty'])]);
    await provide(createClient(server.url));
    await server.stop();
  },

  /** Opens a phone-size page, signed out. `at: null` withholds the location permission. */
  phone: async ({ browser, hena }, provide) => {
    const contexts = [];
    const faults = [];
    await provide(async ({ at, language = 'en', ...options } = {}) => {
      const context = await browser.newContext({
        ...PHONE,
        baseURL: hena.url,
        locale: language === 'ar' ? 'ar-EG' : 'en-GB',
        timezoneId: 'Africa/Cairo',
        reducedMotion: 'reduce',
        ...(at && { permissions: ['geolocation'], geolocation: geolocationOf(at) }),
        ...options,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => faults.push(error.stack || error.message));
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults, 'uncaught errors in the app').toEqual([]);
  },

  /** A member, as from `hena.member`, with a signed-in `page`. Other options go to the browser context. */
  visitor: async ({ hena, phone }, provide) => {
    await provide(async ({ name, gender, birthYear, line, at, path = '/', ...options }) => {
      const member = await hena.member({ name, gender, birthYear, line, at });
      const page = await phone({ at: member.at, ...options });
      await page.addInitScript(
        (signIn) => {
          if (sessionStorage.getItem('seeded')) return;
          sessionStorage.setItem('seeded', 'yes');
          sessionStorage.setItem('hena.sign-in', JSON.stringify(signIn));
        },
        { token: member.token, userId: member.id },
      );
      await page.goto(path);

      /** Moves the phone, and brings the app back to the foreground so that it checks at once. */
      const moveTo = async (place) => {
        await page.context().setGeolocation(geolocationOf(place));
        await returnToApp(page);
      };
      return { ...member, page, moveTo };
    });
  },
});

/** Puts the page in the background, or brings it back. */
export const setVisibility = (page, value) =>
  page.evaluate((state) => {
    Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);

export async function returnToApp(page) {
  await setVisibility(page, 'hidden');
  await setVisibility(page, 'visible');
}
