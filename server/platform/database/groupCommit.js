const MOST_IN_A_GROUP = 64;

async function perform({ work, resolve }, connection) {
  const result = await work(connection);
  return () => resolve(result);
}

/**
 * Returns `commit(work)`, which runs `work(query)` as a transaction on SQLite's one connection. Those asked for in one
 * turn of the event loop share a commit, because writing and syncing it costs more than all the rest. Each has its own
 * savepoint, and none is answered before the commit is done.
 */
export function groupCommit(file, query, { synchronous }) {
  const waiting = [];
  const [begin, end, rollBack, mark, release, undo] = [
    // A plain BEGIN fails at once, instead of waiting, when an operator's command is writing from another process.
    'begin immediate',
    'commit',
    'rollback',
    'savepoint work',
    'release work',
    'rollback to work',
  ].map((sql) => file.prepare(sql));

  async function attempt(entry, connection) {
    mark.run();
    let answer;
    try {
      answer = await perform(entry, connection);
    } catch (error) {
      // Some errors, such as a full disk, undo the whole group.
      if (!file.inTransaction) throw error;
      undo.run();
      answer = () => entry.reject(error);
    }
    release.run();
    return answer;
  }

  async function write(group, connection) {
    file.exec(`pragma synchronous = ${synchronous}`);
    try {
      begin.run();
      const answers = [];
      // One alone may be a whole restore, whose savepoint would keep a copy of every page that it changes.
      const run = group.length > 1 ? attempt : perform;
      for (const entry of group) answers.push(await run(entry, connection));
      end.run();
      return answers;
    } finally {
      if (file.inTransaction) rollBack.run();
      file.exec('pragma synchronous = full');
    }
  }

  function flush() {
    const group = waiting.splice(0, MOST_IN_A_GROUP);
    if (waiting.length > 0) setImmediate(flush);
    query
      .connection()
      .execute((connection) => write(group, connection))
      .then(
        (answers) => answers.forEach((answer) => answer()),
        (error) => group.forEach(({ reject }) => reject(error)),
      );
  }

  return (work) =>
    new Promise((resolve, reject) => {
      if (waiting.push({ work, resolve, reject }) === 1) setImmediate(flush);
    });
}
