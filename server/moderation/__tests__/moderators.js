import { createWorld } from '../../testing/world.js';
import { addModerator } from '../staff.js';

/** A signed-in moderator. */
export async function hire(world, email = 'mod@example.com') {
  await addModerator(world.hena, email);
  const client = await world.signIn(email);
  const decisionPath = (side) => `/mod/reports/${side.report_id}/decision`;
  return {
    ...client,
    decisionPath,
    queue: async () => (await client.get('/mod/reports')).targets,
    decide: (side, decision) => client.post(decisionPath(side), { decision }),
    actions: async () => (await client.get('/mod/audit')).entries.map(({ action }) => action).sort(),
  };
}

export async function scene(t) {
  const world = await createWorld(t);
  const [author, reporter] = await world.visitors('Karima', 'Salma');
  return { world, author, reporter, moderator: await hire(world) };
}
