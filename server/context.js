import { eraseAccounts } from './accounts/erasure.js';
import { expireSessions } from './accounts/sessions.js';
import { eraseChats, lapseOpeners } from './chat/ending.js';
import { carryOutDueEffects } from './moderation/effects.js';
import { createPhotoLinks } from './photos/links.js';
import { removeDiscardedPhotos } from './photos/photos.js';
import { createClock } from './platform/clock.js';
import { openDatabase } from './platform/database/index.js';
import { openFiles } from './platform/files.js';
import { createHealth } from './platform/health.js';
import { createScheduler, sweep } from './platform/jobs.js';
import { createKeyring } from './platform/keys.js';
import { createLog } from './platform/log.js';
import { createMailer } from './platform/mail.js';
import { blame } from './platform/outage.js';
import { createRateLimits } from './platform/rateLimits.js';
import { createRealtime } from './platform/realtime.js';
import { loadSigner } from './platform/secrets.js';
import { agePresences } from './presence/fading.js';
import { loadVenues, reloadChangedVenues } from './presence/venues.js';
import { eraseOverdueReports } from './safety/reports.js';
import { rotateWatchedPrompts } from './wall/prompts.js';

const JOBS = [
  reloadChangedVenues,
  agePresences,
  eraseChats,
  lapseOpeners,
  rotateWatchedPrompts,
  eraseOverdueReports,
  carryOutDueEffects,
  removeDiscardedPhotos,
  expireSessions,
  sweep('sign_in_links', 'expires_at'),
  sweep('likes', 'forget_at'),
  eraseAccounts,
];

async function addServices(hena) {
  const { config, db, live, log } = hena;
  if (config.redisUrl) {
    const { joinInstances } = await import('./platform/redis.js');
    hena.redis = await joinInstances(config.redisUrl, live, log).catch(blame('REDIS_URL'));
  }
  hena.mail = createMailer(config, log);
  hena.sign = await loadSigner(db);
  hena.spend = createRateLimits(hena);
  hena.keys = createKeyring({ ...hena, store: openFiles(config, 'keys') });
  hena.photoStore = openFiles(config, 'photos');
  await hena.photoStore.check().catch(blame(config.s3Url ? 'S3_URL' : config.dataDir));
  hena.health = createHealth(hena);
  hena.photoLinks = createPhotoLinks(hena);
  hena.jobs = createScheduler(hena, [hena.keys.job, ...JOBS]);
  await loadVenues(hena);
  live.onAnnouncement('venues:changed', hena.jobs.runDue);
}

/** Opens `hena`, the services that every feature function takes as its first argument. No job runs until asked. */
export async function openHena(config, { clock = createClock(), log = createLog(config) } = {}) {
  const db = await openDatabase(config, log).catch(blame(config.databaseUrl ? 'DATABASE_URL' : config.dataDir));
  const hena = { config, clock, log, db, live: createRealtime({ shared: Boolean(config.redisUrl) }) };
  hena.close = async () => {
    await hena.jobs?.stop();
    await hena.redis?.close();
    await db.close();
  };
  try {
    await addServices(hena);
  } catch (error) {
    await hena.close();
    throw error;
  }
  return hena;
}

/** Opens `hena` for the length of `work(hena)`, as an operator's command does. */
export async function withHena(config, work) {
  const hena = await openHena(config);
  try {
    return await work(hena);
  } finally {
    await hena.close();
  }
}
