import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { delimiter, join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { Redis } from 'ioredis';
import { MINUTE } from '../../rules/limits.js';
import { connectBucket } from '../platform/bucket.js';

export const isInstalled = (program) => process.env.PATH.split(delimiter).some((dir) => existsSync(join(dir, program)));

/** Free loopback ports, from below the range that the system hands to other tests' servers and connections. */
export async function freePorts(count) {
  const ports = new Set();
  while (ports.size < count) {
    // `fetch` refuses some ports up to 10,080.
    const port = 11_000 + Math.floor(Math.random() * 20_000);
    const server = createServer().listen(port, '127.0.0.1');
    await once(server, 'listening').then(
      () => ports.add(port),
      () => {},
    );
    await new Promise((resolve) => server.close(resolve));
  }
  return [...ports];
}

/** Repeats `attempt` until it stops throwing: for what another process does in its own time. */
export async function eventually(attempt, within = 2 * MINUTE) {
  const deadline = Date.now() + within;
  for (;;) {
    try {
      return await attempt();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await pause(100);
    }
  }
}

const children = new Set();
process.on('exit', () => children.forEach((child) => child.kill('SIGKILL')));

/** Keeps a child from outliving a run that fails or gives up. Resolves when the child has exited. */
export function endWithThisProcess(child) {
  children.add(child);
  return once(child, 'exit').finally(() => children.delete(child));
}

/** A program that can be started and killed more than once. `ready` throws until it answers. */
function program(command, args, cwd, ready) {
  let child, exited;
  return {
    async start() {
      child = spawn(command, args, { cwd, stdio: 'ignore' });
      exited = endWithThisProcess(child);
      await eventually(ready);
    },
    async stop() {
      child?.kill('SIGKILL');
      await exited;
    },
  };
}

export async function prepareRedis(dir) {
  const [port] = await freePorts(1);
  const url = `redis://127.0.0.1:${port}`;
  async function ready() {
    const client = new Redis(url, { lazyConnect: true, retryStrategy: null }).on('error', () => {});
    await client.connect();
    client.disconnect();
  }
  return { url, ...program('redis-server', ['--bind', '127.0.0.1', '--port', String(port), '--save', ''], dir, ready) };
}

/** SeaweedFS as an S3 store with one bucket. */
export async function prepareSeaweed(dir) {
  const flags = ['master', 'volume', 'filer', 's3'].flatMap((part) => [`${part}.port`, `${part}.port.grpc`]);
  const ports = await freePorts(flags.length);
  const host = `127.0.0.1:${ports[flags.indexOf('s3.port')]}`;
  const identity = { name: 'hena', credentials: [{ accessKey: 'hena', secretKey: 'a/secret' }], actions: ['Admin'] };
  await writeFile(join(dir, 's3.json'), JSON.stringify({ identities: [identity] }));
  const args = [
    ...'server -dir=. -ip=127.0.0.1 -ip.bind=127.0.0.1 -master.telemetry=false -master.peers=none'.split(' '),
    ...'-master.volumeSizeLimitMB=16 -volume.max=32 -volume.minFreeSpace=0'.split(' '),
    ...'-s3 -s3.config=s3.json -s3.ip.bind=127.0.0.1 -s3.port.iceberg=0'.split(' '),
    ...flags.map((flag, index) => `-${flag}=${ports[index]}`),
  ];
  const url = `http://hena:a%2Fsecret@${host}/hena`;
  const send = connectBucket(url);
  async function ready() {
    // Fails once the bucket exists; the writes show whether it does.
    await send('PUT', '').catch(() => {});
    // In its first 15 seconds SeaweedFS may take one write and then hold the next, so one proves nothing.
    for (const name of ['first', 'second', 'third']) await send('PUT', `/${name}`, 'ready');
  }
  return { url, ...program('weed', args, dir, ready) };
}
