import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { addFix, checkAnswered, checkFailed, dueCheck, EMPTY_TRACK, READ_FIX_EVERY } from '../estimator.js';
import { metresBetween, offsetBy } from '../geo.js';
import { HOUR, MINUTE, PRESENCE_CHECK_EVERY, SECOND, WORST_ACCURACY_M } from '../limits.js';

const TABLE = { lat: 30.0444, lng: 31.2357 };
const ROUGH = 65;
const POOR = 400;
const READS_PER_CHECK = PRESENCE_CHECK_EVERY / READ_FIX_EVERY;

const fixAt = (east, accuracy = 10, north = 0) => ({ ...offsetBy(TABLE, east, north), accuracy, mocked: false });
const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 1, numRuns: 200 });

/** Runs the caller's loop against a server whose only venue is 50 m around the table. */
class Phone {
  track = EMPTY_TRACK;
  now = 0;
  onWall = false;

  read(fix, { offline = false } = {}) {
    this.now += READ_FIX_EVERY;
    if (fix) this.track = addFix(this.track, fix, this.now);
    const sent = dueCheck(this.track, this.now);
    if (sent)
      this.track = offline ? checkFailed(this.track) : checkAnswered(this.track, sent, this.ask(sent), this.now);
    return sent;
  }

  ask(sent) {
    if (sent.accuracy > WORST_ACCURACY_M) return { status: 'locating' };
    this.onWall = metresBetween(sent, TABLE) <= 50;
    return { status: this.onWall ? 'venue' : 'none' };
  }

  readMany(count, fix) {
    return Array.from({ length: count }, () => this.read(fix));
  }
}

/** Ten minutes at the table, ending on a check. */
function seated(accuracy = 10) {
  const phone = new Phone();
  phone.readMany(5 * READS_PER_CHECK + 1, fixAt(0, accuracy));
  return phone;
}

const metres = fc.integer({ min: -500, max: 500 });
const usableAccuracy = fc.integer({ min: 0, max: WORST_ACCURACY_M });
const usableFix = fc.tuple(metres, usableAccuracy, metres).map((parts) => fixAt(...parts));
const anyFix = fc.tuple(metres, fc.integer({ min: 0, max: 200 }), metres).map((parts) => fixAt(...parts));
const history = fc.array(fc.option(anyFix), { maxLength: 60, size: 'max' });

function phoneAfter(fixes) {
  const phone = new Phone();
  fixes.forEach((fix) => phone.read(fix));
  return phone;
}

describe('when a check is due', () => {
  it('sends the first fix at once, then checks every two minutes', () => {
    const sent = new Phone().readMany(2 * READS_PER_CHECK + 1, fixAt(0));
    const steps = sent.flatMap((estimate, step) => (estimate ? [step] : []));
    assert.deepEqual(steps, [0, READS_PER_CHECK, 2 * READS_PER_CHECK]);
    assert.deepEqual(sent[0], fixAt(0));
  });

  it('sends one poor fix, then the first usable one without waiting', () => {
    const phone = new Phone();
    assert.deepEqual(phone.readMany(3, fixAt(300, POOR)), [fixAt(300, POOR), null, null]);
    assert.deepEqual(phone.read(fixAt(0, WORST_ACCURACY_M)), fixAt(0, WORST_ACCURACY_M));
  });

  it('takes a missing or invalid accuracy as poor', () => {
    for (const accuracy of [null, undefined, NaN, -1]) {
      assert.ok(new Phone().read({ ...TABLE, accuracy }).accuracy > WORST_ACCURACY_M);
    }
  });

  it('repeats a failed check at each step until it is answered', () => {
    const phone = seated();
    phone.readMany(READS_PER_CHECK - 1, fixAt(0));
    assert.ok(phone.read(fixAt(0), { offline: true }));
    assert.ok(phone.read(fixAt(0), { offline: true }));
    assert.deepEqual(phone.readMany(2, fixAt(0)), [fixAt(0), null]);
  });

  it('answers a forced check with the next fix alone, whatever came before', () => {
    holds(history, anyFix, (fixes, fix) => {
      const phone = phoneAfter(fixes);
      phone.track = EMPTY_TRACK;
      assert.equal(phone.read(null), null);
      assert.deepEqual(phone.read(fix), fix);
    });
  });

  it('still owes a check that was forced while another was in flight', () => {
    const phone = seated();
    phone.track = checkAnswered(EMPTY_TRACK, fixAt(0), { status: 'venue' }, phone.now);
    assert.deepEqual(phone.read(fixAt(5)), fixAt(5));
  });

  it('goes on checking when the clock is set back', () => {
    const phone = seated();
    phone.now -= HOUR;
    assert.deepEqual(phone.read(fixAt(5)), fixAt(5));
  });
});

describe('what is sent', () => {
  it('passes on a mocked fix at once, and never mixes it into the estimate', () => {
    holds(history, anyFix, (fixes, fix) => {
      assert.deepEqual(phoneAfter(fixes).read({ ...fix, mocked: true }), { ...fix, mocked: true });
    });
    const phone = seated(ROUGH);
    phone.readMany(7, { ...fixAt(30, 1), mocked: true });
    assert.deepEqual(phone.read(fixAt(0, ROUGH)), fixAt(0, ROUGH));
  });

  it('never vouches for a place without a usable fix in the last two minutes', () => {
    holds(history, fc.constantFrom(null, fixAt(0, POOR)), (fixes, useless) => {
      const later = phoneAfter(fixes).readMany(3 * READS_PER_CHECK, useless);
      assert.ok(later.slice(READS_PER_CHECK - 1).every((sent) => !sent || sent.accuracy > WORST_ACCURACY_M));
    });
  });

  it('never goes two minutes without a usable check while usable fixes come', () => {
    holds(history, fc.array(usableFix, { minLength: READS_PER_CHECK, maxLength: READS_PER_CHECK }), (before, fixes) => {
      const phone = phoneAfter(before);
      assert.ok(fixes.some((fix) => phone.read(fix)?.accuracy <= WORST_ACCURACY_M));
    });
  });

  it('trusts one good fix over two rough ones', () => {
    const phone = phoneAfter([fixAt(30, ROUGH), fixAt(31, ROUGH)]);
    assert.ok(metresBetween(phone.read(fixAt(0)), TABLE) < 10);
  });

  it('sends a real place, whatever the fixes and the pauses between them', () => {
    const anywhere = fc.record({
      lat: fc.integer({ min: -85, max: 85 }),
      lng: fc.integer({ min: -180, max: 180 }),
      accuracy: usableAccuracy,
    });
    const pause = fc.integer({ min: -READ_FIX_EVERY, max: 30 * MINUTE });
    holds(fc.array(fc.tuple(fc.oneof(anywhere, usableFix), fc.oneof(pause, fc.constant(0)))), (steps) => {
      const phone = new Phone();
      for (const [fix, extra] of steps) {
        phone.now += extra;
        const { lat, lng } = phone.read(fix, { offline: true });
        assert.ok(Math.abs(lat) <= 90 && Math.abs(lng) <= 180.001, `${lat}, ${lng}`);
      }
    });
  });
});

describe('staying and moving', () => {
  it('keeps the wall through any single fix', () => {
    holds(metres, fc.integer({ min: 0, max: 2000 }), fc.nat(READS_PER_CHECK), (east, accuracy, wait) => {
      const phone = seated();
      phone.readMany(wait, fixAt(0));
      phone.read(fixAt(east, accuracy));
      assert.ok(phone.onWall);
    });
  });

  it('keeps the wall through three minutes of rough fixes from the next street', () => {
    const phone = seated(ROUGH);
    const sent = phone.readMany((3 * MINUTE) / READ_FIX_EVERY, fixAt(120, ROUGH));
    assert.ok(phone.onWall);
    assert.ok(sent.every((estimate) => !estimate || metresBetween(estimate, TABLE) < 20));
  });

  it('gives up the wall within ten minutes when fixes stay well outside', () => {
    holds(fc.integer({ min: 90, max: 5000 }), fc.integer({ min: 0, max: ROUGH }), (east, accuracy) => {
      const phone = seated(accuracy);
      phone.readMany((10 * MINUTE) / READ_FIX_EVERY, fixAt(east, accuracy));
      assert.equal(phone.onWall, false);
    });
  });

  it('checks at once, between two ticks, when a second fix far away agrees with the first', () => {
    const [first, second] = seated().readMany(2, fixAt(500));
    assert.equal(first, null);
    assert.ok(metresBetween(second, fixAt(500)) < 1);
  });

  it('opens the wall within a minute of rough fixes, after arriving from nowhere', () => {
    const phone = phoneAfter(Array(20).fill(fixAt(120, ROUGH)));
    phone.readMany(MINUTE / READ_FIX_EVERY, fixAt(0, ROUGH));
    assert.ok(phone.onWall);
  });

  it('closes the wall within three minutes of walking off, at any usable accuracy and bearing', () => {
    holds(usableAccuracy, fc.nat(359), fc.nat(READS_PER_CHECK), (accuracy, degrees, wait) => {
      const phone = seated(accuracy);
      phone.readMany(wait, fixAt(0, accuracy));
      const bearing = (degrees * Math.PI) / 180;
      for (let time = READ_FIX_EVERY; time <= 3 * MINUTE; time += READ_FIX_EVERY) {
        const walked = (1.3 * time) / SECOND;
        phone.read(fixAt(walked * Math.sin(bearing), accuracy, walked * Math.cos(bearing)));
      }
      assert.equal(phone.onWall, false);
    });
  });
});
