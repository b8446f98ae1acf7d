import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { CAFE } from '../../e2e/support/client.js';
import { readConfig } from '../../server/config.js';
import { withHena } from '../../server/context.js';
import { addVenue } from '../../server/demo/samples.js';
import { addModerator } from '../../server/moderation/staff.js';
import { createClient, onboard, sessionFor } from '../../server/testing/client.js';
import { launchHena } from '../../server/testing/launch.js';
import { startMailServer } from '../../server/testing/mail.js';
import { relayTo } from '../../server/testing/relay.js';

export const MODERATOR = 'moderator@example.com';
const HEAP_CAP_MB = 192;
const RESIDENT_CAP_MB = 1024;
// What Postfix allows one client by default.
const MAIL_CONNECTIONS = 50;

const peakResidentMb = (pid) =>
  Math.round(/VmHWM:\s+(\d+)/.exec(readFileSync(`/proc/${pid}/status`, 'utf8'))[1] / 1024);

/** Runs `work` against `hena serve` with one café and a mail server. Its heap is capped, and its peak memory checked. */
export async function withProduction(dataDir, env, work) {
  const venue = await withHena(readConfig('task', { data: dataDir }, env), async (hena) => {
    await addModerator(hena, MODERATOR);
    return addVenue(hena, { ...CAFE, radius_m: 50 });
  });
  const mail = await startMailServer({ maxClients: MAIL_CONNECTIONS });
  const mailLine = await relayTo(mail.url);
  const server = await launchHena(['serve', '--data', dataDir, '--port', '0'], {
    PUBLIC_URL: 'https://hena.example.com',
    SMTP_URL: mailLine.url,
    TRUST_PROXY: 'loopback',
    LOG_LEVEL: 'error',
    NODE_OPTIONS: `--max-old-space-size=${HEAP_CAP_MB}`,
    ...env,
  });
  const { url } = server;
  const guest = createClient(url);

  async function member(email = `${randomUUID()}@example.com`) {
    const me = createClient(url, await sessionFor(guest, email, mail));
    const { id } = await onboard(me, 'Member');
    await me.post('/here', { lat: CAFE.lat, lng: CAFE.lng, accuracy: 10 });
    return { ...me, id };
  }

  try {
    const outcome = await work({ url, guest, venue, mail, mailLine, member });
    await guest.get('/health');
    const peak = peakResidentMb(server.pid);
    assert.ok(peak < RESIDENT_CAP_MB, `the server took ${peak} MB`);
    return `${outcome}; peak memory ${peak} MB`;
  } finally {
    await server.stop();
    await mail.stop();
  }
}
