import { createHmac, hash, randomBytes } from 'node:crypto';
import { readSetting, writeSetting } from './settings.js';

export const newToken = () => randomBytes(32).toString('base64url');
export const hashToken = (token) => hash('sha256', token, 'base64url');

/** Returns `sign(purpose, text)`, a keyed hash under a secret that the first start generates. */
export async function loadSigner(db) {
  const secret = await db.transaction(['secret'], async (tx) => {
    if (!(await readSetting(tx, 'secret'))) await writeSetting(tx, 'secret', newToken());
    return readSetting(tx, 'secret');
  });
  return (purpose, text) => createHmac('sha256', secret).update(`${purpose}:${text}`).digest('base64url');
}
