import { FADE_AFTER, POSTS_PER_PAGE, SECOND } from '../../rules/limits';
import { api, ignoreRefusal } from '../services/api';
import { cachedWall } from '../services/cache';
import { atServerTime, guessClock, serverNow } from '../services/clock';
import { onBackOnline } from '../services/network';
import { askServer, onServerEvent } from '../services/realtime';
import { withItem } from '../utils/posts';
import { createAccountStore } from './accountStore';
import { useHere } from './here';
import { onSafetyChange } from './safety';

const MOST_PAGES_REFETCHED = 10;
const FACES_SETTLE = SECOND;
const CACHE_SETTLE = SECOND / 2;
const ROTATION_GRACE = 2 * SECOND;

/** The wall of `useHere`'s venue. It has no `prompt` until it has loaded. */
export const useWall = createAccountStore(() => ({
  prompt: null,
  faces: [],
  hereCount: 0,
  peopleCount: 0,
  posts: [],
  next: null,
  refusal: null,
}));

const venueId = () => useHere.getState().venue?.id;
const facesOf = (page) => ({ faces: page.faces, hereCount: page.here_count, peopleCount: page.people_count });

// The changes heard during the fetch now under way, which its older answer must not undo.
let heardMeanwhile = null;

/** Applies `change(posts)`. It may be applied a second time, to a list that already has it. */
export function changePosts(change) {
  heardMeanwhile?.push(change);
  useWall.setState(({ posts }) => ({ posts: change(posts) }));
}

export function addPost(post) {
  if (post.venue_id === venueId()) changePosts((posts) => withItem(posts, post, { newestFirst: true }));
}

export const dropPost = (postId) => changePosts((posts) => posts.filter(({ id }) => id !== postId));

/** Fetches the wall again as far down as it had been read, so that the reader keeps their place. */
export async function refreshWall() {
  const id = venueId();
  if (!id) return;
  const heard = [];
  heardMeanwhile = heard;
  const oldest = useWall.getState().posts.at(-1)?.created_at;
  useWall.setState({ refusal: null });
  try {
    const first = await api.get(`/venues/${id}/wall`);
    let { posts, next } = first;
    for (let pages = 1; next && posts.at(-1)?.created_at > oldest && pages < MOST_PAGES_REFETCHED; pages++) {
      const page = await api.get(`/venues/${id}/wall`, { before: next });
      posts = [...posts, ...page.posts];
      next = page.next;
    }
    // An answer that a newer fetch has overtaken is still better than an empty wall.
    if (heardMeanwhile !== heard && (useWall.getState().prompt || id !== venueId())) return;
    posts = heard.reduce((list, change) => change(list), posts);
    useWall.setState({ prompt: first.prompt, ...facesOf(first), posts, next });
  } catch (refusal) {
    ignoreRefusal(refusal);
    if (heardMeanwhile === heard) useWall.setState({ refusal });
  } finally {
    if (heardMeanwhile === heard) heardMeanwhile = null;
  }
}

export async function loadOlderPosts() {
  const before = useWall.getState().next;
  if (!before) return;
  const page = await api.get(`/venues/${venueId()}/wall`, { before });
  const { posts, next } = useWall.getState();
  if (next !== before) return;
  const shown = new Set(posts.map(({ id }) => id));
  useWall.setState({ posts: [...posts, ...page.posts.filter(({ id }) => !shown.has(id))], next: page.next });
}

let facesTimer = null;

/** A table of friends arrives together, so a burst of changes makes one request. */
export function refreshFacesSoon() {
  facesTimer ??= setTimeout(async () => {
    facesTimer = null;
    const id = venueId();
    const page = id && (await api.get(`/venues/${id}/faces`).catch(ignoreRefusal));
    if (page && id === venueId()) useWall.setState(facesOf(page));
  }, FACES_SETTLE);
}

let joinRefused = false;

/** Fetches after joining, so that nothing falls between the two. An empty wall does not wait for that. */
async function openWall() {
  const id = venueId();
  if (!id) return;
  const early = !useWall.getState().prompt && !heardMeanwhile && refreshWall();
  const answer = await askServer('wall:join', { venue_id: id });
  joinRefused = answer?.ok === false;
  // Without a socket there was no joining, and its 'connect' comes back here.
  if (answer || !early) await refreshWall();
}

/** Brings back the last wall, if its check is recent enough that the user cannot have faded. */
export async function restoreWall(userId) {
  const cached = await cachedWall.read(userId);
  if (!cached) return;
  const away = Date.now() - cached.phoneTime;
  if (away < 0 || cached.serverTime + away >= cached.seenAt + FADE_AFTER) return cachedWall.drop();
  guessClock(cached.serverTime + away);
  useWall.setState(cached.wall);
  useHere.setState({ status: 'venue', venue: cached.venue, seenAt: cached.seenAt });
}

function cacheWall(userId) {
  const { venue, seenAt } = useHere.getState();
  const { prompt, faces, hereCount, peopleCount, posts } = useWall.getState();
  if (!venue || !prompt) return;
  const wall = { prompt, faces, hereCount, peopleCount, posts: posts.slice(0, POSTS_PER_PAGE) };
  cachedWall.write(userId, { venue, seenAt, wall, phoneTime: Date.now(), serverTime: serverNow() });
}

/** Keeps `useWall` live and cached until the returned function is called. */
export function watchWall(userId) {
  let cacheTimer = null;
  let cancelRotation;
  const cacheSoon = () => {
    cacheTimer ??= setTimeout(() => {
      cacheTimer = null;
      cacheWall(userId);
    }, CACHE_SETTLE);
  };
  const onHere = (now, before) => {
    cacheSoon();
    if (now.venue?.id === before.venue?.id) {
      // A cached wall is opened before its check is answered, and may have been refused.
      if (now.seenAt !== before.seenAt && (joinRefused || useWall.getState().refusal)) openWall();
      return;
    }
    heardMeanwhile = null;
    useWall.setState(useWall.getInitialState(), true);
    cachedWall.drop();
    openWall();
  };
  const onWall = ({ prompt }, before) => {
    cacheSoon();
    if (prompt?.id === before.prompt?.id) return;
    cancelRotation?.();
    // Should the event be lost, reading the wall rotates the prompt too.
    cancelRotation = prompt && atServerTime(Date.parse(prompt.ends_at) + ROTATION_GRACE, refreshWall);
  };
  const stops = [
    useHere.subscribe(onHere),
    useWall.subscribe(onWall),
    onBackOnline(refreshWall),
    onSafetyChange(refreshWall),
    onServerEvent('connect', openWall),
    onServerEvent('wall:changed', refreshWall),
    onServerEvent('faces:changed', refreshFacesSoon),
    onServerEvent('post:new', ({ post }) => addPost(post)),
    onServerEvent('post:removed', ({ post_id }) => dropPost(post_id)),
    onServerEvent('prompt:rotate', ({ prompt }) => useWall.getState().prompt && useWall.setState({ prompt })),
  ];
  onWall(useWall.getState(), {});
  openWall();
  return () => {
    stops.forEach((stop) => stop());
    [cacheTimer, facesTimer].forEach(clearTimeout);
    facesTimer = heardMeanwhile = null;
    cancelRotation?.();
  };
}
