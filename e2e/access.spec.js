// The screens on the smallest phone, with text at 200% and the most awkward content that the rules allow.
import { readFileSync } from 'node:fs';
import { expectAccessible, expectLegible } from './support/access.js';
import { ANSWER, LINE, sendLine, startChat } from './support/conversations.js';
import { expect, test } from './support/fixtures.js';
import { button, picture } from './support/wall.js';

const viewport = { width: 320, height: 568 };
const MIXED = 'قاعد في Costa 😅';

/** The sentence for a key such as 'wall.composer.pin'. */
function sentence(language, key) {
  const [file, ...path] = key.split('.');
  const sentences = JSON.parse(readFileSync(new URL(`../app/locales/${language}/${file}.json`, import.meta.url)));
  return path.reduce((branch, name) => branch[name], sentences);
}

const enlargeText = (page) =>
  page.addInitScript(() =>
    document.addEventListener('readystatechange', () => (document.documentElement.style.fontSize = '200%')),
  );

const check = (page, words) =>
  test.step(String(words), async () => {
    await expect(page.getByText(words).filter({ visible: true }).first()).toBeVisible();
    await expectLegible(page);
    await expectAccessible(page);
  });

for (const [language, colorScheme] of [
  ['en', 'light'],
  ['ar', 'dark'],
]) {
  const say = (key) => sentence(language, key);
  const press = (page, key) => button(page, say(key)).first().click();
  const options = { language, colorScheme, viewport };

  test(`sign-in, onboarding and Settings are legible and pass axe (${language})`, async ({ phone, visitor }) => {
    const newcomer = await phone(options);
    await enlargeText(newcomer);
    await newcomer.goto('/');
    await check(newcomer, say('account.sendLink'));
    await newcomer.getByRole('textbox').fill('new@example.com');
    await press(newcomer, 'account.sendLink');
    await press(newcomer, 'demo.openLink');
    await press(newcomer, 'account.continue');
    await expect(newcomer.getByText(say('account.nameNeeded'))).toBeInViewport();
    await check(newcomer, say('account.nameNeeded'));

    const { page } = await visitor({ name: 'W'.repeat(30), ...options });
    await enlargeText(page);
    await page.goto('/app/settings');
    await check(page, say('settings.language'));
    await press(page, 'legal.privacy.title');
    await check(page, say('legal.privacy.sections.location.title'));
  });

  test(`the wall, composer and post are legible and pass axe (${language})`, async ({ hena, visitor }) => {
    const omar = await hena.member({ name: 'W'.repeat(30) });
    const { id } = await omar.post({ text: MIXED + 'W'.repeat(480) });
    await omar.api('PUT', `/posts/${id}/reaction`, { emoji: '👍' });
    await omar.api('POST', `/posts/${id}/comments`, { text: 'Again', anonymous: false });
    const { page } = await visitor({ name: 'Salma', ...options });
    await enlargeText(page);
    await page.goto('/');
    await check(page, MIXED);

    await press(page, 'wall.post');
    const chooser = page.waitForEvent('filechooser');
    await press(page, 'common.photos.library');
    await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await picture(90, 60) });
    await expect(button(page, say('common.photos.remove'))).toBeVisible();
    await check(page, say('wall.composer.anonymous'));

    await page.goto(`/app/post/${id}`);
    await press(page, 'wall.reply');
    await check(page, 'Again');
    await press(page, 'safety.report');
    await page.getByRole('radio', { name: say('safety.reasons.danger') }).click();
    await check(page, '122');
  });

  test(`people, the inbox, a chat and Match are legible and pass axe (${language})`, async ({ visitor, hena }) => {
    const omar = await visitor({ name: 'Omar', gender: 'man', ...options });
    const names = ['W'.repeat(30), 'عبدالرحمن محمد عبدالله الشرقاو', 'Mariam 🌸', 'Laila'];
    const [salma, nour, mariam, laila] = await Promise.all(names.map((name) => hena.member({ name, line: MIXED })));
    const chat = await startChat(salma, omar);
    const opener = await sendLine(nour, omar);
    await mariam.api('POST', '/likes', { to_id: omar.id, kind: 'super' });
    await salma.post({ text: 'Thesis, chapter three' });

    await enlargeText(omar.page);
    for (const [path, words] of Object.entries({
      [`/app/people/${salma.id}`]: 'Thesis, chapter three',
      [`/app/write/${mariam.id}`]: '0/200',
      [`/app/write/${laila.id}`]: say('people.ruleTitle'),
      [`/app/line/${opener.id}`]: LINE,
      [chat.path]: ANSWER,
      '/app/inbox': ANSWER,
      '/app/super-likes': MIXED,
      '/app/match': MIXED,
    })) {
      await omar.page.goto(path);
      await check(omar.page, words);
    }
  });
}

test('the offline banner moves nothing, and with large text covers nothing', async ({ visitor }) => {
  const { page } = await visitor({ name: 'Salma', viewport });
  const [banner, pill] = [page.getByText(sentence('en', 'wall.offline')), page.getByText("You're here")];
  async function goOffline() {
    await page.context().setOffline(false);
    await page.goto('/');
    await expect(button(page, 'Answer')).toBeVisible();
    const before = await pill.boundingBox();
    await page.context().setOffline(true);
    await page.evaluate(() => navigator.connection.dispatchEvent(new Event('change')));
    return { before, over: await banner.boundingBox(), after: await pill.boundingBox() };
  }

  const usual = await goOffline();
  expect(usual.after.y).toBe(usual.before.y);
  await enlargeText(page);
  const large = await goOffline();
  expect(large.over.y + large.over.height).toBeLessThan(large.after.y);
});

test('a sheet slides in, unless the user has asked for less motion', async ({ visitor }) => {
  const { page } = await visitor({ name: 'Salma' });
  async function firstOffsetOfSheet(reducedMotion) {
    await page.emulateMedia({ reducedMotion });
    await page.goto('/');
    await page.evaluate(() => {
      new MutationObserver(() => {
        const sheet = document.querySelector('[role=dialog]')?.parentElement;
        if (sheet) window.firstOffset ??= new DOMMatrix(sheet.style.transform).f;
      }).observe(document.body, { childList: true, subtree: true });
    });
    await button(page, sentence('en', 'demo.button')).click();
    await expect(page.getByRole('dialog')).toBeVisible();
    return page.evaluate(() => window.firstOffset);
  }
  expect(await firstOffsetOfSheet('no-preference')).toBeGreaterThan(0);
  expect(await firstOffsetOfSheet('reduce')).toBe(0);
});

test('a mangled link says that there is nothing there', async ({ visitor }) => {
  const { page } = await visitor({ name: 'Salma' });
  await page.goto('/app/write/x');
  await expect(page.getByText('That is not here any more.')).toBeVisible();
});
