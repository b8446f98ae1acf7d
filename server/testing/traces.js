import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export const filesUnder = (folder) =>
  readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));

/** Every row of every table that the database has, by table. */
export async function dumpTables({ query }) {
  const dump = {};
  for (const { name } of await query.introspection.getTables())
    dump[name] = await query.selectFrom(name).selectAll().execute();
  return dump;
}

/** The tables, files and logs of a test world that hold this text or these bytes. */
export async function tracesOf(world, needle) {
  const places = [
    ...Object.entries(await dumpTables(world.hena.db)).map(([table, rows]) => [table, JSON.stringify(rows)]),
    ...filesUnder(world.dataDir).map((file) => [file, Buffer.concat([Buffer.from(file), readFileSync(file)])]),
    ['log', world.logged.join('')],
  ];
  return places.filter(([, content]) => Buffer.from(content).includes(needle)).map(([place]) => place);
}
