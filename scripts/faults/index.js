// Tries Hena under faults, on loopback: every trial, or those named on the command line.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MINUTE } from '../../rules/limits.js';
import { MISSING_PROGRAMS, startCluster } from '../../server/testing/cluster.js';
import { createPostgresDatabase, POSTGRES_URL } from '../../server/testing/databases.js';
import { floods, generatedInput, hugeImages, oversizedInput } from './badInput.js';
import { crashUnderLoad } from './crashes.js';
import { killOneOfTwo } from './failover.js';
import { loseEachService } from './outages.js';
import { withProduction } from './production.js';
import { crowdOnOneAddress, endlessLinks, loseMailServer } from './signIns.js';

const LONGEST_TRIAL = 10 * MINUTE;
const NO_LIMITS = { RATE_LIMIT_FACTOR: '1000' };

const folder = () => mkdtempSync(join(scratch, 'run-'));
const inProduction = (trial, env) => (storage) => withProduction(folder(), { ...env, ...storage }, trial);
const crashes = (storage) => crashUnderLoad(folder(), { ...NO_LIMITS, ...storage });

const onPostgres = (trial) => async () => {
  const database = await createPostgresDatabase();
  return trial({ DATABASE_URL: database.url }).finally(database.drop);
};
const inCluster = (trial) => async () => {
  const cluster = await startCluster();
  return trial(cluster).finally(cluster.stop);
};

const TRIALS = {
  crowd: inProduction(crowdOnOneAddress),
  'crowd-postgres': onPostgres(inProduction(crowdOnOneAddress)),
  links: inProduction(endlessLinks),
  mail: inProduction(loseMailServer),
  generated: inProduction(generatedInput, NO_LIMITS),
  'generated-postgres': onPostgres(inProduction(generatedInput, NO_LIMITS)),
  oversized: inProduction(oversizedInput),
  images: inProduction(hugeImages),
  floods: inProduction(floods),
  outages: inCluster(loseEachService),
  failover: inCluster(killOneOfTwo),
  crashes,
  'crashes-postgres': onPostgres(crashes),
};

const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(TRIALS);
if (!names.every((name) => name in TRIALS)) throw new Error(`The trials are ${Object.keys(TRIALS).join(', ')}.`);
if (!POSTGRES_URL || MISSING_PROGRAMS.length > 0) {
  throw new Error('Set TEST_DATABASE_URL, and put redis-server and SeaweedFS’s weed on PATH.');
}

const scratch = mkdtempSync(join(tmpdir(), 'hena-faults-'));
process.on('exit', () => rmSync(scratch, { recursive: true, force: true }));

for (const name of names) {
  const overdue = setTimeout(() => {
    console.error(`✗ ${name}: still running after ${LONGEST_TRIAL / MINUTE} minutes`);
    process.exit(1);
  }, LONGEST_TRIAL);
  try {
    console.log(`✓ ${name}: ${await TRIALS[name]()}`);
  } catch (error) {
    console.error(`✗ ${name}:`, error);
    process.exitCode = 1;
  }
  clearTimeout(overdue);
}
