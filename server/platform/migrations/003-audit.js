import { sql } from 'kysely';

const SCHEMA = [
  `create table audit (
    id text primary key,
    moderator_id text references users on delete set null,
    subject_id text references users on delete set null,
    action text not null,
    detail text,
    created_at bigint not null
  )`,
  'create index audit_order on audit (created_at, id)',
  'create index audit_moderator on audit (moderator_id)',
  'create index audit_subject on audit (subject_id, created_at)',
];

export async function createAudit(query) {
  for (const definition of SCHEMA) await sql.raw(definition).execute(query);
}
