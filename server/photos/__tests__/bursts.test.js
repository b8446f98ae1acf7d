import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { test } from 'node:test';
import { createWorld } from '../../testing/world.js';

test('uploads that stall or hang up do not hold back a burst behind them', async (t) => {
  const world = await createWorld(t);
  const mona = await world.visitor('Mona');
  const headers = { authorization: `Bearer ${mona.token}`, 'content-type': 'multipart/form-data; boundary=b' };
  const unfinished = [];
  for (let count = 0; count < 10; count += 1) {
    const upload = request(`${world.url}/photos`, { method: 'POST', headers }).on('error', () => {});
    upload.write('--b\r\nContent-Disposition: form-data; name="file"; filename="photo.jpg"\r\n\r\nhalf');
    await once(world.http.server, 'request');
    if (count % 2) upload.destroy();
    unfinished.push(upload);
  }

  const photos = await Promise.all(Array.from({ length: 20 }, mona.photo));
  assert.equal(new Set(photos.map(({ id }) => id)).size, 20);
  unfinished.forEach((upload) => upload.destroy());
});
