import { sql } from 'kysely';

const SCHEMA = [
  `create table pending_effects (
    effect text not null,
    target_id text not null,
    due_at bigint not null,
    primary key (effect, target_id)
  )`,
  'create index pending_effects_due on pending_effects (due_at)',
  // The console's lists page along these.
  'create index venues_name on venues (name, id)',
  'create index venues_lat on venues (lat)',
  'create index deletion_requests_order on deletion_requests (requested_at, id)',
];

export async function supportModeration(query) {
  for (const definition of SCHEMA) await sql.raw(definition).execute(query);
}
