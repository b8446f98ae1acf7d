import { expectAccessible } from './support/access.js';
import { ANSWER, LINE, sendLine, startChat } from './support/conversations.js';
import { expect, test } from './support/fixtures.js';

for (const [language, colorScheme] of [
  ['en', 'light'],
  ['ar', 'dark'],
]) {
  test(`axe passes the people, inbox, chat and Match screens (${language}, ${colorScheme})`, async ({
    visitor,
    hena,
  }) => {
    const omar = await visitor({ name: 'Omar', gender: 'man', language, colorScheme });
    const names = ['Salma', 'Nour', 'Mariam', 'Laila'];
    const [salma, nour, mariam, laila] = await Promise.all(
      names.map((name) => hena.member({ name, line: `I am ${name}` })),
    );
    const chat = await startChat(salma, omar);
    const opener = await sendLine(nour, omar);
    await mariam.api('POST', '/likes', { to_id: omar.id, kind: 'super' });
    await salma.post({ text: 'Thesis, chapter three' });

    const screens = {
      [`/app/people/${salma.id}`]: 'Thesis, chapter three',
      [`/app/write/${mariam.id}`]: '0/200',
      [`/app/write/${laila.id}`]: /super liked him|عملت له سوبر لايك/,
      [`/app/line/${opener.id}`]: LINE,
      [chat.path]: ANSWER,
      '/app/inbox': ANSWER,
      '/app/super-likes': 'I am Mariam',
      '/app/match': /^I am/,
    };
    for (const [path, words] of Object.entries(screens)) {
      await test.step(path, async () => {
        await omar.page.goto(path);
        await expect(omar.page.getByText(words).filter({ visible: true }).first()).toBeVisible();
        await expectAccessible(omar.page);
      });
    }
  });
}
