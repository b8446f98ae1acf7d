import { sql } from 'kysely';

// One text serves SQLite and PostgreSQL: ids are text, flags are 0 or 1, and times are milliseconds.
// A `photo` column holds the JSON that describes the picture. A `sealed` column holds ciphertext.
const SCHEMA = `
create table settings (name text primary key, value text not null);

create table users (
  id text primary key,
  email_hash text not null unique,
  email text,
  status text not null check (status in ('new', 'under_age', 'active', 'suspended', 'deleted')),
  first_name text,
  birth_year integer,
  gender text,
  line text,
  photo text,
  sample integer not null default 0,
  terms_accepted_at bigint,
  super_liked_at bigint,
  created_at bigint not null
);

create table moderators (user_id text primary key references users on delete cascade);

create table sign_in_links (token_hash text primary key, email text not null, expires_at bigint not null);
create index sign_in_links_due on sign_in_links (expires_at);

create table sessions (
  token_hash text primary key,
  user_id text not null references users on delete cascade,
  expires_at bigint not null
);
create index sessions_user on sessions (user_id);
create index sessions_due on sessions (expires_at);

create table deletion_requests (
  id text primary key,
  user_id text unique references users on delete set null,
  state text not null check (state in ('pending', 'done')),
  requested_at bigint not null,
  erase_at bigint not null
);
create index deletion_requests_due on deletion_requests (erase_at) where state = 'pending';

create table photos (
  id text primary key,
  owner_id text references users on delete set null,
  photo text not null,
  attached integer not null default 0,
  discard_at bigint
);
create index photos_owner on photos (owner_id);
create index photos_due on photos (discard_at) where discard_at is not null;

create table key_deadlines (id text primary key, destroy_at bigint, doomed integer not null default 0);
create index key_deadlines_due on key_deadlines (destroy_at);

create table venues (
  id text primary key,
  name text not null,
  lat double precision not null,
  lng double precision not null,
  radius_m integer not null,
  active integer not null default 1
);

create table presences (
  user_id text not null references users on delete cascade,
  venue_id text not null references venues,
  state text not null check (state in ('here', 'quiet', 'faded')),
  last_seen_at bigint not null,
  distance_bucket integer not null,
  shuffle integer not null,
  due_at bigint not null,
  primary key (venue_id, user_id)
);
create index presences_user on presences (user_id);
create index presences_due on presences (due_at);

create table prompt_templates (
  id text primary key,
  text_en text not null,
  text_ar text not null,
  kind text not null check (kind in ('text', 'photo')),
  active integer not null default 1
);

create table prompts (
  id text primary key,
  venue_id text not null references venues,
  template_id text not null,
  text_en text not null,
  text_ar text not null,
  kind text not null,
  ends_at bigint not null,
  watched integer not null
);
create unique index prompts_venue on prompts (venue_id, ends_at);
create index prompts_due on prompts (ends_at) where watched = 1;

create table posts (
  id text primary key,
  venue_id text not null references venues,
  author_id text not null references users on delete cascade,
  client_id text,
  anonymous integer not null,
  text text,
  photo text,
  prompt_id text,
  reactions text,
  state text not null check (state in ('shown', 'hidden', 'removed')),
  created_at bigint not null
);
create unique index posts_wall on posts (venue_id, created_at);
create index posts_author on posts (author_id, venue_id, created_at);
create unique index posts_client on posts (author_id, client_id) where client_id is not null;

create table comments (
  id text primary key,
  post_id text not null references posts on delete cascade,
  parent_id text references comments on delete cascade,
  author_id text not null references users on delete cascade,
  client_id text,
  anonymous integer not null,
  text text not null,
  created_at bigint not null
);
create index comments_post on comments (post_id, created_at);
create index comments_parent on comments (parent_id) where parent_id is not null;
create unique index comments_client on comments (author_id, client_id);

create table reactions (
  post_id text not null references posts on delete cascade,
  user_id text not null references users on delete cascade,
  emoji text not null,
  primary key (post_id, user_id)
);
create index reactions_user on reactions (user_id);

create table follows (
  follower_id text not null references users on delete cascade,
  followee_id text not null references users on delete cascade,
  primary key (follower_id, followee_id)
);
create index follows_followee on follows (followee_id);

create table likes (
  from_id text not null references users on delete cascade,
  to_id text not null references users on delete cascade,
  kind text not null check (kind in ('like', 'super', 'pass')),
  dismissed integer not null default 0,
  created_at bigint not null,
  forget_at bigint,
  primary key (from_id, to_id)
);
create index likes_to on likes (to_id, kind);
create index likes_due on likes (forget_at) where forget_at is not null;

create table matches (
  id text not null,
  user_id text not null references users on delete cascade,
  other_id text not null references users on delete cascade,
  created_at bigint not null,
  primary key (user_id, other_id)
);
create index matches_other on matches (other_id);

create table chats (
  id text primary key,
  key_id text not null,
  origin text not null check (origin in ('opener', 'match')),
  state text not null check (state in ('active', 'ended')),
  opened_at bigint not null,
  ends_at bigint not null
);
create index chats_due on chats (ends_at);

create table chat_members (
  chat_id text not null references chats on delete cascade,
  user_id text not null references users on delete cascade,
  other_id text not null references users on delete cascade,
  hidden integer not null default 0,
  cleared_seq integer not null default 0,
  read_seq integer not null default 0,
  primary key (chat_id, user_id)
);
create index chat_members_pair on chat_members (user_id, other_id);
create index chat_members_other on chat_members (other_id);

create table messages (
  id text not null unique,
  chat_id text not null references chats on delete cascade,
  seq integer not null,
  sender_id text not null,
  client_id text,
  sealed text not null,
  sent_at bigint not null,
  primary key (chat_id, seq)
);
create unique index messages_client on messages (chat_id, sender_id, client_id) where client_id is not null;

create table openers (
  id text primary key,
  from_id text not null references users on delete cascade,
  to_id text not null references users on delete cascade,
  client_id text,
  sealed text,
  state text not null check (state in ('pending', 'answered', 'lapsed', 'ended')),
  declined integer not null default 0,
  hidden_by_sender integer not null default 0,
  chat_id text references chats on delete cascade,
  sent_at bigint not null,
  expires_at bigint not null,
  due_at bigint not null
);
create index openers_from on openers (from_id, to_id);
create index openers_to on openers (to_id);
create index openers_chat on openers (chat_id) where chat_id is not null;
create index openers_due on openers (due_at);

create table blocks (
  id text primary key,
  blocker_id text not null references users on delete cascade,
  blocked_id text not null references users on delete cascade,
  anonymous integer not null,
  item_id text,
  excerpt text,
  created_at bigint not null,
  unique (blocker_id, blocked_id, anonymous)
);
create index blocks_blocked on blocks (blocked_id);

create table hidings (
  block_id text not null references blocks on delete cascade,
  viewer_id text not null,
  subject_id text not null,
  anonymous integer not null,
  primary key (viewer_id, subject_id, anonymous, block_id)
);
create index hidings_subject on hidings (subject_id, anonymous);
create index hidings_block on hidings (block_id);

create table reports (
  id text primary key,
  reporter_id text references users on delete set null,
  subject_id text references users on delete set null,
  target_type text not null check (target_type in ('post', 'comment', 'user', 'message', 'opener', 'chat')),
  target_id text not null,
  reason text not null,
  evidence text,
  sealed_evidence text,
  photo_id text,
  state text not null check (state in ('open', 'actioned', 'dismissed')),
  reviewer_id text references users on delete set null,
  created_at bigint not null,
  erase_by bigint
);
create index reports_reporter on reports (reporter_id, target_id);
create index reports_subject on reports (subject_id);
create index reports_target on reports (target_id) where state = 'open';
create index reports_queue on reports (created_at) where state = 'open';
create index reports_photo on reports (photo_id) where photo_id is not null;
create index reports_due on reports (erase_by) where erase_by is not null
`;

export async function createSchema(query) {
  for (const definition of SCHEMA.split(';')) await sql.raw(definition).execute(query);
}
