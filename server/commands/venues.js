import { readFile } from 'node:fs/promises';
import { NEIGHBOUR_M } from '../../rules/moderation.js';
import { readConfig } from '../config.js';
import { withHena } from '../context.js';
import { importVenues } from '../moderation/venues/importing.js';
import { Refusal } from '../platform/refusal.js';
import { SetupError } from '../platform/setupError.js';

function printProgress(stage, percent) {
  if (percent % 10 === 0) console.error(`${stage}: ${percent}%`);
}

function printResult({ added, existing, problems, neighbours }, preview) {
  for (const { line, cause } of problems) console.log(`Line ${line} is left out. ${cause}`);
  for (const { line, name, other } of neighbours) {
    console.log(`Line ${line}: “${name}” is within ${NEIGHBOUR_M} m of “${other}”.`);
  }
  console.log(
    `${added} ${preview ? 'would be added' : 'added'}, ${existing} already there, ${problems.length} left out, ` +
      `${neighbours.length} close to another venue.`,
  );
}

async function importFile(file, options) {
  const bytes = await readFile(file).catch(({ code }) => {
    throw new SetupError(`Cannot read ${file} (${code}).`);
  });
  const { preview } = options;
  const result = await withHena(readConfig('task', options), (hena) =>
    importVenues(hena, bytes, { preview, onProgress: printProgress }),
  ).catch((error) => {
    throw error instanceof Refusal ? new SetupError(error.describe('en').message) : error;
  });
  printResult(result, preview);
}

export function addVenueCommands(program, withData) {
  const venues = program.command('venues').description('manage the venues');
  withData(venues.command('import <file>'))
    .description('add the venues of a CSV file with the columns name, lat, lng and, if wanted, radius')
    .option('--preview', 'only tell what would be added')
    .action(importFile);
}
