// Installs Hena outside the checkout, from its tarball and from its git URL, and checks that each serves both bundles.
import assert from 'node:assert/strict';
import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { launchHena } from '../server/testing/launch.js';
import { ROOT, run } from './run.js';

const scratch = mkdtempSync(join(tmpdir(), 'hena-package-'));
process.on('exit', () => rmSync(scratch, { recursive: true }));

async function check(name, source) {
  const folder = join(scratch, name);
  mkdirSync(folder);
  writeFileSync(join(folder, 'package.json'), '{ "private": true }');
  run(`Installing from the ${name}`, `cd "${folder}" && npm install "${source}"`);

  const { url, stop } = await launchHena(
    ['demo', '--memory', '--port', '0'],
    {},
    join(folder, 'node_modules/.bin/hena'),
  );
  try {
    for (const page of ['/', '/console']) {
      const [, script] = /<script[^>]* src="([^"]+)"/.exec(await (await fetch(url + page)).text());
      assert.match((await fetch(new URL(script, url))).headers.get('content-type'), /javascript/);
    }
  } finally {
    await stop();
  }
  console.log(`✓ Installed from the ${name}, hena demo serves the app and the console.`);
}

run('Packing', `npm pack --silent --pack-destination "${scratch}"`);
await check('tarball', join(scratch, readdirSync(scratch)[0]));
await check('repository', `git+${pathToFileURL(ROOT)}`);
