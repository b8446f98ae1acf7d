import { setImmediate as breathe } from 'node:timers/promises';
import { sql } from 'kysely';
import { SECOND } from '../../rules/limits.js';
import { statement } from './database/statement.js';

/** Rows per run of a job: few enough that requests are served in between. */
export const BATCH = 100;

// Another instance, or an operator's command, may add work that this process has not heard of.
const LONGEST_SLEEP = 5 * SECOND;

/** A job's `dueAt`: the earliest value of a deadline column, among the rows that meet `condition`. */
export function soonest(table, column, condition = sql`1 = 1`) {
  const earliest = statement((q) =>
    q
      .selectFrom(table)
      .select(`${column} as at`)
      .where(column, 'is not', null)
      .where(condition)
      .orderBy(column)
      .limit(1),
  );
  return async ({ db }) => (await db.one(earliest))?.at;
}

/** A job that deletes a table's rows once their deadline column has passed. */
export function sweep(table, column) {
  const deleteDue = statement((q, $) => q.deleteFrom(table).where(column, '<=', $.now));
  return { name: `sweep ${table}`, dueAt: soonest(table, column), run: ({ db }, now) => db.run(deleteDue, { now }) };
}

/**
 * Runs jobs, `{ name, dueAt(hena), run(hena, now) }`, on one timer aimed at the soonest deadline. Deadlines live in
 * the database and each run claims its rows atomically, so a restart or another instance changes nothing.
 */
export function createScheduler(hena, jobs) {
  let timer;
  let stopped = false;
  let passes = Promise.resolve();

  async function runIfDue(job) {
    try {
      const dueAt = (await job.dueAt(hena)) ?? Infinity;
      if (dueAt > hena.clock.now()) return { dueAt };
      await job.run(hena, hena.clock.now());
      return { worked: true };
    } catch (error) {
      hena.log.error({ err: error, job: job.name }, 'job failed');
      return { dueAt: hena.clock.now() + SECOND };
    }
  }

  async function pass() {
    clearTimeout(timer);
    while (!stopped) {
      // One batch of each job in turn, so that a long backlog in one delays no other.
      const outcomes = [];
      for (const job of jobs) {
        outcomes.push(await runIfDue(job));
        await breathe();
      }
      if (outcomes.some(({ worked }) => worked)) continue;
      const wait = Math.min(...outcomes.map(({ dueAt }) => dueAt - hena.clock.now()), LONGEST_SLEEP);
      timer = setTimeout(runDue, wait).unref();
      return;
    }
  }

  /** Resolves once everything due by now has run. Never rejects: a failed job is logged and tried again. */
  function runDue() {
    passes = passes.then(pass);
    return passes;
  }

  async function stop() {
    stopped = true;
    await passes;
    clearTimeout(timer);
  }

  return { add: (job) => jobs.push(job), runDue, stop };
}
