import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MOST_EDITS } from '../../../presence/venues.js';
import { createWorld } from '../../../testing/world.js';
import { hire } from '../../__tests__/moderators.js';

const LONG_LIST = Array.from({ length: 5001 }, (_, row) => ({ name: `Café ${row}`, lat: 20 + row / 1000, lng: 31 }));
const LONG_FILE = ['name,lat,lng', ...LONG_LIST.map((venue) => Object.values(venue).join())].join('\n');

async function withModerator(t) {
  const world = await createWorld(t);
  const moderator = await hire(world);
  const send = (body, preview, accept = '*/*') =>
    fetch(`${world.url}/mod/venues/import?preview=${preview}`, {
      method: 'POST',
      headers: { authorization: `Bearer ${moderator.token}`, 'content-type': 'text/csv', accept, connection: 'close' },
      body,
    });
  const importFile = async (body, preview = false) => (await send(body, preview)).json();
  return { world, moderator, send, importFile };
}

test('a new venue can be entered at once, warns of neighbours, and is emptied when deactivated', async (t) => {
  const { world, moderator } = await withModerator(t);
  const form = { name: 'Riche', coordinates: '29.5, 31.5', radius_m: 40, active: true };
  const { venue, neighbours } = await moderator.post('/mod/venues', form);
  assert.deepEqual(neighbours, []);
  const mona = await world.visitor('Mona', { at: venue });
  await mona.wall(venue);

  const next = await moderator.post('/mod/venues', { name: 'Groppi', coordinates: '29.5002, 31.5' });
  assert.deepEqual(next.neighbours, [{ id: venue.id, name: 'Riche' }]);
  await moderator.refused('400 invalid_field', 'PUT', `/mod/venues/${venue.id}`, { ...form, radius_m: 151 });
  await moderator.refused('400 invalid_field', 'POST', '/mod/venues', { ...form, coordinates: '29.5' });
  await moderator.refused('404 not_found', 'PUT', `/mod/venues/${mona.id}`, form);

  await moderator.put(`/mod/venues/${venue.id}`, { ...form, active: false });
  assert.ok((await mona.call('GET', `/venues/${venue.id}/wall`)).status >= 403);
  assert.deepEqual((await moderator.get('/mod/venues?search=RICH')).venues, [{ ...venue, active: false }]);
  assert.deepEqual((await moderator.get('/mod/venues?search=%25')).venues, []);
});

test('a preview adds nothing, an import adds the good rows, and a second import adds nothing', async (t) => {
  const { world, moderator, importFile } = await withModerator(t);
  const file = 'name,lat,lng\nRiche,29.5,31.5\n,29.6,31.5\nGroppi,29.5001,31.5\nRICHE,29.50001,31.5';
  const preview = await importFile(file, true);
  assert.deepEqual([preview.added, preview.existing], [2, 1]);
  assert.deepEqual(preview.problems, [{ line: 3, cause: 'The name is missing.' }]);
  assert.deepEqual(preview.neighbours, [{ line: 4, name: 'Groppi', other: 'Riche' }]);
  assert.equal((await moderator.get('/mod/venues')).venues.length, 1);

  assert.deepEqual(await importFile(file), preview);
  const [, groppi] = preview.sample;
  await (await world.visitor('Mona', { at: groppi })).wall(groppi);
  await moderator.put(`/mod/venues/${groppi.id}`, { name: 'J', coordinates: '29, 31', radius_m: 50, active: false });
  const again = await importFile(file);
  assert.deepEqual([again.added, again.existing], [0, 3]);
  assert.match((await importFile(Buffer.from([0xe3, 0xde, 0xe5]))).message, /not UTF-8/);
});

test('two imports at once add each venue once, and the pages hold them all', async (t) => {
  const { moderator, importFile } = await withModerator(t);
  const file = ['name,lat,lng', ...Array.from({ length: 120 }, (_, n) => `Cilantro,${20 + n / 100},31`)].join('\n');
  const [first, second] = await Promise.all([importFile(file), importFile(file)]);
  assert.equal(first.added + second.added, 120);
  const ids = [];
  for (let after = ''; after !== null;) {
    const page = await moderator.get(`/mod/venues?search=cilantro&after=${after}`);
    ids.push(...page.venues.map(({ id }) => id));
    after = page.next;
  }
  assert.deepEqual([ids.length, new Set(ids).size], [120, 120]);
});

test('a venue moves, closes and reopens, however many edits came before and across a restart', async (t) => {
  const { world, moderator } = await withModerator(t);
  const { id } = world.cafe;
  let before = world.cafe;
  for (let edit = 0; edit < MOST_EDITS + 3; edit += 1) {
    const [point, active] = [{ lat: 20 + edit / 100, lng: 31 }, edit % 3 !== 1];
    await moderator.put(`/mod/venues/${id}`, {
      name: `Café ${edit}`,
      coordinates: `${point.lat}, 31`,
      radius_m: 50,
      active,
    });
    if (edit === 3) await world.restart();
    const { venueAt, get } = world.hena.venues;
    const name = active ? `Café ${edit}` : undefined;
    assert.deepEqual([venueAt(before), venueAt(point)?.name, get(id)?.name], [undefined, name, name]);
    before = point;
  }
});

test('every venue of a list longer than one read can be entered', async (t) => {
  const { world, importFile } = await withModerator(t);
  await importFile(LONG_FILE);
  const missing = LONG_LIST.filter((venue) => world.hena.venues.venueAt(venue)?.name !== venue.name);
  assert.deepEqual(missing, []);
});

test('a caller that accepts JSON lines hears how far a long file is, and then the answer or the refusal', async (t) => {
  const { send } = await withModerator(t);
  const linesFor = async (file) =>
    (await (await send(file, true, 'application/x-ndjson')).text()).split('\n').map(JSON.parse);
  const lines = await linesFor(LONG_FILE);
  assert.equal(lines.pop().added, LONG_LIST.length);
  assert.deepEqual(
    lines,
    Array.from({ length: 101 }, (_, percent) => ({ stage: 'Reading', percent })),
  );
  assert.deepEqual(
    (await linesFor('nothing')).map(({ error }) => error),
    ['file_unusable'],
  );
});
