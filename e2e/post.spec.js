import { PROMPT_LIFE } from '../rules/limits.js';
import { expect, OUTSIDE, test } from './support/fixtures.js';
import { button, heading, openPost, postSaying } from './support/wall.js';

async function comment(page, text) {
  await page.getByLabel('Your comment').fill(text);
  await button(page, 'Send comment').click();
  await expect(page.getByLabel('Your comment')).toHaveValue('');
}

test('reactions, comments, replies and deletions reach the other reader live', async ({ visitor }) => {
  const salma = await visitor({ name: 'Salma' });
  const omar = await visitor({ name: 'Omar' });
  await salma.post({ text: 'Backgammon?' });
  const opened = await openPost(omar.page, 'Backgammon?');
  await opened.getByRole('checkbox', { name: '👍 0' }).click();
  await opened.getByRole('checkbox', { name: '😂 0' }).click();
  await comment(omar.page, 'I am in');
  await expect(postSaying(salma.page, 'Backgammon?').getByRole('checkbox')).toHaveAccessibleName('😂 1');
  await button(salma.page, '1 comment').click();
  await button(salma.page, 'Reply').click();
  await comment(salma.page, 'By the window');
  await expect(omar.page.getByTestId('reply')).toContainText('By the window');
  await expect(button(omar.page.getByTestId('reply'), 'Reply')).toHaveCount(0);

  await button(omar.page.getByTestId('comment'), 'Delete').click();
  await button(omar.page.getByRole('dialog'), 'Delete').click();
  await expect(heading(salma.page, 'No comments yet')).toBeVisible();
  await button(salma.page, 'Delete').click();
  await button(salma.page.getByRole('dialog'), 'Delete').click();
  await expect(heading(salma.page, 'Nothing on the wall yet')).toBeVisible();
  await expect(heading(omar.page, "This post isn't on the wall any more.")).toBeVisible();
});

test('a reported post or comment shows only as reported', async ({ hena, visitor }) => {
  const { page } = await visitor({ name: 'Salma' });
  const omar = await hena.member({ name: 'Omar' });
  const { id } = await omar.post({ text: 'Buy followers' });
  await omar.api('POST', `/posts/${id}/comments`, { text: 'Cheap today', anonymous: false });
  const opened = await openPost(page, 'Buy followers');
  for (const item of [page.getByTestId('comment'), opened]) {
    await button(item, 'Report').click();
    await page.getByRole('radio', { name: 'Spam or scam' }).click();
    await button(page, 'Send report').click();
    await expect(item).toContainText('Reported');
  }
  await button(page, 'Back').click();
  await expect(page.getByTestId('post')).toContainText('Reported');
  await expect(page.getByText(/Buy followers|Cheap today/)).toHaveCount(0);
});

test('one tap blocks an anonymous author or a person, each without touching the other', async ({ hena, visitor }) => {
  const { page } = await visitor({ name: 'Salma' });
  const omar = await hena.member({ name: 'Omar' });
  await omar.post({ text: 'Signed' });
  await omar.post({ text: 'Unsigned', anonymous: true });
  await button(await openPost(page, 'Unsigned'), 'Block author').click();
  await expect(page.getByTestId('post').filter({ visible: true })).toHaveText([/Omar.*Signed/]);
  await expect(button(page, 'Omar, here now')).toBeVisible();

  await button(await openPost(page, 'Signed'), 'Block author').click();
  await expect(heading(page, 'Nothing on the wall yet')).toBeVisible();
  await expect(button(page, 'Omar, here now')).toBeHidden();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await button(page, 'Blocked people').click();
  await expect(page.getByTestId('block').filter({ hasText: 'Anonymous author' })).toContainText('Unsigned');
  await button(page.getByTestId('block').filter({ hasText: 'Omar' }), 'Unblock').click();
  await expect(page.getByTestId('block')).toHaveCount(1);
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Here' }).click();
  await expect(page.getByTestId('post').filter({ visible: true })).toHaveText([/Omar.*Signed/]);
});

test('leaving the venue closes an open post', async ({ visitor }) => {
  const { page, post, moveTo } = await visitor({ name: 'Salma' });
  await post({ text: 'Inside only' });
  await openPost(page, 'Inside only');
  await moveTo(OUTSIDE);
  await expect(heading(page, 'This wall is only for people who are there now.')).toBeVisible();
  await expect(page.getByText('Inside only')).toHaveCount(0);
});

test('an unsent reply outlasts Back, with its anonymity, and is never aimed at a reported comment', async ({
  hena,
  visitor,
}) => {
  const { page, api } = await visitor({ name: 'Salma' });
  const omar = await hena.member({ name: 'Omar' });
  const { id } = await omar.post({ text: 'Backgammon?' });
  const { comment: parent } = await omar.api('POST', `/posts/${id}/comments`, { text: 'Anyone?', anonymous: false });
  await openPost(page, 'Backgammon?');
  await button(page, 'Reply').click();
  await page.getByRole('switch').click();
  await page.getByLabel('Your comment').fill('half a thought');
  await button(page, 'Back').click();

  await openPost(page, 'Backgammon?');
  await expect(page.getByLabel('Your comment')).toHaveValue('half a thought');
  await expect(page.getByRole('switch')).toBeChecked();
  await expect(page.getByText(/Replying to .Omar/)).toBeVisible();
  await api('POST', '/reports', { target_type: 'comment', target_id: parent.id, reason: 'spam' });
  await expect(page.getByText('Replying to')).toBeHidden();
});

test('an answer says when its prompt has passed, and takes a first reaction on the wall', async ({ hena, visitor }) => {
  const { page, api, post, venue } = await visitor({ name: 'Salma' });
  const { prompt } = await api('GET', `/venues/${venue.id}/wall`);
  await post({ text: 'Tea', prompt_id: prompt.id });
  await button(page, 'React').click();
  await page.getByRole('checkbox', { name: '❤️ 0' }).click();
  await expect(postSaying(page, 'Tea').getByRole('checkbox')).toHaveAccessibleName('❤️ 1');
  await hena.advance(PROMPT_LIFE);
  await expect(postSaying(page, 'Tea')).toContainText('Earlier prompt');
});

test('a long thread draws only the comments near the screen, and can be read, answered and added to', async ({
  hena,
  visitor,
}) => {
  const { page, post } = await visitor({ name: 'Salma' });
  const { id } = await post({ text: 'Backgammon?' });
  const writers = await Promise.all(['Omar', 'Nour', 'Laila', 'Karim'].map((name) => hena.member({ name })));
  for (let number = 1; number <= 60; number++) {
    await writers[number % 4].api('POST', `/posts/${id}/comments`, { text: `Move ${number}.`, anonymous: false });
  }
  await expect(button(page, '60 comments')).toBeVisible();
  await openPost(page, 'Backgammon?');
  const comments = page.getByTestId(/^(comment|reply)$/);
  const saying = (text) => comments.filter({ hasText: text });
  await expect(saying('Move 1.')).toBeInViewport();
  expect(await comments.count()).toBeLessThan(30);

  await button(saying('Move 1.'), 'Reply').click();
  await comment(page, 'A bold opening');
  await expect(saying('A bold opening')).toBeInViewport();
  await expect(saying('Move 1.')).toBeInViewport();

  await comment(page, 'Good game');
  await expect(saying('Good game')).toBeInViewport();
  await expect(saying('Move 60.')).toBeInViewport();
  await expect(page.getByLabel('Your comment')).toBeFocused();
});
