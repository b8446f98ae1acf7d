import { createAdapter } from '@socket.io/redis-adapter';
import Redis from 'ioredis';
import { SECOND } from '../../rules/limits.js';
import { Outage } from './outage.js';

const PING_EVERY = 2 * SECOND;
const ignore = () => {};

const OPTIONS = {
  lazyConnect: true,
  // Nothing waits for Redis to return: a waiting event could hold the text of a chat that has ended since.
  enableOfflineQueue: false,
  autoResendUnfulfilledCommands: false,
  maxRetriesPerRequest: 0,
  // Subscribing is done below, where we can tell when it has taken effect.
  autoResubscribe: false,
  commandTimeout: 3 * SECOND,
  retryStrategy: (attempt) => Math.min(attempt * 100, SECOND),
};

/** The library's own `socketTimeout` outlives the connection that it was set for, and would drop the next one. */
function dropIfSilent(connection) {
  const { status, stream } = connection;
  if (status === 'ready') connection.ping().catch(() => stream.destroy());
}

/** Links `live` to the other instances. Resolves to `{ client, check, close }` once it hears them. */
export async function joinInstances(url, live, log) {
  const client = new Redis(url, OPTIONS);
  const listener = new Redis(url, OPTIONS);
  const both = [client, listener];
  const subscriptions = [];
  let subscribed = false;
  let lastError;

  // The adapter drops the promises of its commands, so one that failed would end the process.
  const publisher = { on: ignore, publish: (channel, message) => client.publish(channel, message).catch(ignore) };
  const subscriber = {
    on: (event, handle) => listener.on(event, handle),
    subscribe: (channels) => subscriptions.push(() => listener.subscribe(channels)),
    psubscribe: (pattern) => subscriptions.push(() => listener.psubscribe(pattern)),
  };
  live.io.adapter(createAdapter(publisher, subscriber, { key: 'hena' }));

  async function subscribe() {
    await Promise.all(subscriptions.map((start) => start()));
    subscribed = true;
  }

  function review() {
    const linked = subscribed && client.status === 'ready';
    if (linked === live.isLinked()) return;
    log.warn(linked ? 'Redis is back' : 'Redis is away: sockets are refused until it returns');
    live.setLinked(linked);
  }

  try {
    for (const connection of both) await connection.on('error', (error) => (lastError = error)).connect();
    await subscribe();
  } catch (error) {
    both.forEach((connection) => connection.disconnect());
    throw new Outage((lastError ?? error).message);
  }

  listener.on('close', () => (subscribed = false));
  listener.on('ready', () => subscribe().then(review, () => listener.disconnect(true)));
  for (const connection of both) connection.on('close', review).on('ready', review);
  const pings = setInterval(() => both.forEach(dropIfSilent), PING_EVERY).unref();

  async function check() {
    await client.ping();
    if (!subscribed) throw new Outage('not subscribed to Redis');
  }

  async function close() {
    clearInterval(pings);
    for (const connection of both) connection.off('close', review);
    // QUIT is answered after what was published before it, so an operator's command is heard before it exits.
    await client.quit().catch(ignore);
    both.forEach((connection) => connection.disconnect());
  }

  return { client, check, close };
}
