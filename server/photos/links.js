import { timingSafeEqual } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { MINUTE } from '../../rules/limits.js';

// Links change once per window and outlive it by one more, so that phones can cache pictures in between.
const WINDOW = 10 * MINUTE;

const changeAfter = (now) => (Math.floor(now / WINDOW) + 1) * WINDOW;

export function createPhotoLinks({ clock, sign }) {
  const presented = new LRUCache({ max: 20_000 });
  const signature = (id, until) => sign('photo', `${id}:${until}`).slice(0, 22);

  return {
    /** When the links that are handed out at `now` give way to new ones. */
    changeAfter,

    /** A stored `photo` column as clients get it. Call it only for someone who may see the picture. */
    present(stored) {
      if (!stored) return null;
      const until = changeAfter(clock.now()) + WINDOW;
      const known = presented.get(stored);
      if (known?.until === until) return known.photo;

      const { id, blurhash, width, height } = JSON.parse(stored);
      const url = `/photos/${id}?until=${until}&sig=${signature(id, until)}`;
      const photo = { id, url, thumb_url: `${url}&size=thumb`, blurhash, width, height };
      presented.set(stored, { until, photo });
      return photo;
    },

    isValid: (id, until, sig) =>
      Number(until) > clock.now() && timingSafeEqual(Buffer.from(sig), Buffer.from(signature(id, until))),
  };
}
