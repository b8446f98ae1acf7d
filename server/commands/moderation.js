import { readEmail } from '../../rules/account.js';
import { readConfig } from '../config.js';
import { withHena } from '../context.js';
import { addModerator, removeModerator } from '../moderation/staff.js';
import { SetupError } from '../platform/setupError.js';
import { addVenueCommands } from './venues.js';

const withAddress = (task) => async (typed, options) => {
  const email = readEmail(typed);
  if (!email) throw new SetupError(`“${typed}” does not look like an email address.`);
  console.log(await withHena(readConfig('task', options), (hena) => task(hena, email)));
};

async function add(hena, email) {
  const added = await addModerator(hena, email);
  return `${email} is ${added ? 'now' : 'already'} a moderator, and signs in at /console.`;
}

async function remove(hena, email) {
  if (!(await removeModerator(hena, email))) throw new SetupError(`${email} is not a moderator.`);
  return `${email} is no longer a moderator.`;
}

export function addModerationCommands(program, withData) {
  const moderator = program.command('moderator').description('choose who may use the console');
  withData(moderator.command('add <email>')).description('make a moderator').action(withAddress(add));
  withData(moderator.command('remove <email>')).description('end their access at once').action(withAddress(remove));
  addVenueCommands(program, withData);
}
