import { sql } from 'kysely';

// Triggers keep `revisions`, so that no writer can forget to: not a cascade, another instance or an operator's command.
// Each change adds a new token and clears the older ones. Unlike a counter, that makes no writer wait for another.

const both = (venues) => `select venue_id, topic from (${venues}) as venues,
  (select 'posts' as topic union all select 'people') as topics`;
const posts = (row) => `select ${row}.venue_id, 'posts'`;
const people = (row) => `select ${row}.venue_id, 'people'`;
const namedPosts = (row) => `${people(row)} where ${row}.anonymous = 0`;
const thread = (row) => `select venue_id, 'posts' from posts where id = ${row}.post_id`;
const changed = (...columns) => columns.map((name) => `old.${name} is distinct from new.${name}`).join(' or ');

/** Steps through an index from one venue to the next, so that the cost is the same however much the user has written. */
function wallsNamedIn(table) {
  const next = (after) =>
    `(select min(venue_id) from ${table} where author_id = new.id and anonymous = 0 and venue_id > ${after})`;
  return `select wall from (
    with recursive walls (wall) as (select ${next("''")} union all select ${next('wall')} from walls where wall is not null)
    select wall from walls where wall is not null) as named`;
}

const WALLS_WITH_NAME = `select venue_id from presences where user_id = new.id
  union ${wallsNamedIn('posts')} union ${wallsNamedIn('comments')}`;

const NAME_INDEXES = [
  'alter table comments add column venue_id text',
  'update comments set venue_id = (select venue_id from posts where posts.id = comments.post_id)',
  'create index comments_named on comments (author_id, anonymous, venue_id)',
  'create index posts_named on posts (author_id, anonymous, venue_id)',
];

/** By name: the event, what it revises, and any condition. Reactions are counted on their post's row. */
const TRIGGERS = {
  post_added: ['insert on posts', `${posts('new')} union all ${namedPosts('new')}`],
  post_changed: ['update on posts', posts('new')],
  post_moderated: ['update on posts', namedPosts('new'), changed('state', 'text', 'photo')],
  post_deleted: ['delete on posts', `${posts('old')} union all ${namedPosts('old')}`],
  comment_added: ['insert on comments', thread('new')],
  comment_changed: ['update on comments', thread('new')],
  comment_deleted: ['delete on comments', thread('old')],
  presence_added: ['insert on presences', people('new')],
  presence_changed: ['update on presences', people('new'), changed('state', 'distance_bucket')],
  presence_deleted: ['delete on presences', people('old')],
  user_changed: ['update on users', both(WALLS_WITH_NAME), changed('status', 'first_name', 'line', 'photo')],
};

const OLDER = 'venue_id = new.venue_id and topic = new.topic and token <> new.token';

const DIALECTS = {
  sqlite: {
    token: 'hex(randomblob(12))',
    onConflict: '',
    clearOlder: `delete from revisions where ${OLDER}`,
    trigger: (name, event, action, condition) => [
      `create trigger ${name} after ${event} when ${condition} begin ${action}; end`,
    ],
  },
  postgres: {
    // One token for a whole transaction, however many rows it writes.
    token: `concat(pg_current_xact_id(), '@', extract(epoch from now()))`,
    onConflict: 'on conflict do nothing',
    clearOlder: `delete from revisions where ctid = any (array(
      select ctid from revisions where ${OLDER} for update skip locked))`,
    trigger: (name, event, action, condition) => [
      `create or replace function ${name}() returns trigger language plpgsql as $$ begin ${action}; return null; end $$`,
      `create trigger ${name} after ${event} for each row when (${condition}) execute function ${name}()`,
    ],
  },
};

export async function trackRevisions(query, kind) {
  const { token, onConflict, clearOlder, trigger } = DIALECTS[kind];
  const definitions = [
    ...NAME_INDEXES,
    `create table revisions (
      venue_id text not null,
      topic text not null,
      token text not null default (${token}),
      primary key (venue_id, topic, token)
    )`,
    ...trigger('revision_added', 'insert on revisions', clearOlder, 'true'),
    ...Object.entries(TRIGGERS).flatMap(([name, [event, revised, condition = 'true']]) =>
      trigger(name, event, `insert into revisions (venue_id, topic) ${revised} ${onConflict}`, condition),
    ),
  ];
  for (const definition of definitions) await sql.raw(definition).execute(query);
}
