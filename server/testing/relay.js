import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A line from Hena to a service that a test started, which can be cut, or left open and silent. */
export async function relayTo(serviceUrl) {
  const url = new URL(serviceUrl);
  const service = { host: url.hostname, port: Number(url.port || 5432) };
  const open = new Set();
  let state = 'up';

  const server = createServer((near) => {
    if (state === 'cut') return near.destroy();
    const far = connect(service);
    open.add(near.once('close', () => open.delete(near)));
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      from.on('data', (bytes) => state === 'silent' || to.write(bytes));
      from.on('error', () => {}).on('close', () => to.destroySoon());
    }
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  url.host = `127.0.0.1:${server.address().port}`;

  function set(next) {
    // A connection that lost bytes while silent is of no more use.
    if (next === 'cut' || state === 'silent') open.forEach((socket) => socket.destroy());
    state = next;
  }

  /** Runs `work` while the line is 'cut' or 'silent'. */
  async function during(trouble, work) {
    set(trouble);
    await work().finally(() => set('up'));
  }

  return { url: url.href, during };
}
