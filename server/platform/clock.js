/** The one source of time. The demo and the tests move it on through `offset`; `source` lets tests freeze it too. */
export function createClock(source = Date.now) {
  const clock = { offset: 0, now: () => source() + clock.offset };
  return clock;
}

export const iso = (ms) => new Date(ms).toISOString();
