#!/usr/bin/env node
import { Command } from 'commander';
import { addBackupCommands } from './commands/backup.js';
import { addModerationCommands } from './commands/moderation.js';
import { demo, serve } from './commands/run.js';
import { SetupError } from './platform/setupError.js';

// The database holds the signing secret, and its folder may have been made by someone else, open to all.
process.umask(0o077);

const hena = new Command('hena').description('The Hena server and its operator’s tasks.');

const withData = (command) => command.option('--data <dir>', 'folder for the database, photos and chat keys');
const listening = (command) => withData(command).option('--port <number>', 'port to listen on', '3000');

listening(hena.command('demo'))
  .description('try Hena on this machine, with sample content')
  .option('--memory', 'keep nothing on disk')
  .option('--empty', 'no sample content')
  .option('--host [address]', 'let phones on the same network connect')
  .action(demo);

listening(hena.command('serve'))
  .description('run in production')
  .option('--host <address>', 'address to listen on')
  .action(serve);

addModerationCommands(hena, withData);
addBackupCommands(hena, withData);

await hena.parseAsync().catch((error) => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
});
