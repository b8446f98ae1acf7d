import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { chromiumPath } from './chromium.js';
import { ROOT, run } from './run.js';
import { setUp } from './setup.js';

const postgresUrl = process.env.TEST_DATABASE_URL;
const leftOut = [
  !postgresUrl &&
    'the server tests on PostgreSQL: install it and set TEST_DATABASE_URL to a role that may create databases',
  !chromiumPath && 'the browser tests: install Chromium (apt-get install chromium) or set CHROMIUM to its path',
].filter(Boolean);

const testsIn = (...folders) =>
  folders.flatMap((folder) =>
    readdirSync(join(ROOT, folder), { recursive: true })
      .filter((file) => file.endsWith('.test.js'))
      .map((file) => join(folder, file)),
  );
const runsOnSqlite = (file) => !file.endsWith('.postgres.test.js');
const nodeTests = (files) => `node --test --test-reporter=spec --test-timeout=600000 ${files.join(' ')}`;

if (process.env.CI && leftOut.length > 0) throw new Error(`CI may not leave out ${leftOut.join('; nor ')}`);

setUp();
run('ESLint', 'npm exec -- eslint --max-warnings 0 .');
run('Prettier', 'npm exec -- prettier --check .');
run('Rules, and the server on SQLite', nodeTests(testsIn('rules', 'bench/presence', 'server').filter(runsOnSqlite)), {
  TEST_DATABASE_URL: '',
});
if (postgresUrl) run('The server on PostgreSQL', nodeTests(testsIn('server')));
run('The app under the iOS and Android presets', 'npm test -w app', { EXPO_OFFLINE: '1' });
if (chromiumPath) run('The app and the console in Chromium', 'npm exec -- playwright test');

console.log('\n✓ Everything that ran passed.');
for (const part of leftOut) console.log(`! Left out ${part}.`);
