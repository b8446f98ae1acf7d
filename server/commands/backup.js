import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { backUp } from '../backup/backup.js';
import { restore } from '../backup/restore.js';
import { readConfig } from '../config.js';
import { withHena } from '../context.js';
import { SetupError } from '../platform/setupError.js';

async function transfer(config, work, dir) {
  try {
    const manifest = await withHena(config, (hena) => work(hena, dir));
    const rows = Object.values(manifest.rows).reduce((sum, count) => sum + count, 0);
    const missing = manifest.missing_photo_files;
    if (missing > 0) console.error(`${missing} photo files were not in the photo store when the backup was made.`);
    return `${rows} rows and ${manifest.photo_files} photo files`;
  } catch (error) {
    throw error.syscall && error.path ? new SetupError(`Cannot use ${error.path} (${error.code}).`) : error;
  }
}

async function backUpTo(dir, options) {
  const config = readConfig('task', options);
  // Opening would create an empty database, and its backup would look like a success.
  if (!config.databaseUrl && !existsSync(join(config.dataDir, 'hena.sqlite'))) {
    throw new SetupError(`There is no database in ${config.dataDir}. Give --data, or set DATABASE_URL.`);
  }
  console.log(`Saved ${await transfer(config, backUp, dir)} in ${dir}. Chat keys are left out.`);
}

async function restoreFrom(dir, options) {
  console.log(`Restored ${await transfer(readConfig('task', options), restore, dir)}.`);
}

export function addBackupCommands(program, withData) {
  withData(program.command('backup <dir>'))
    .description('save the database and photos in a new folder; the server may keep running')
    .action(backUpTo);
  withData(program.command('restore <dir>'))
    .description('load a backup into empty storage, SQLite or PostgreSQL')
    .action(restoreFrom);
}
