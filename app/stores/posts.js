import { shallow } from 'zustand/shallow';
import { stopAll } from '../../rules/signal';
import { api, ignoreRefusal } from '../services/api';
import { onServerEvent } from '../services/realtime';
import { withItem, withReaction } from '../utils/posts';
import { createAccountStore } from './accountStore';
import { useHere } from './here';
import { notifyRefusal } from './notice';
import { changePosts, dropPost, useWall } from './wall';

/** The posts that have been opened at this venue, by id: `{ post, comments }`, or `{ refusal }` for one that is gone. */
export const useOpenedPosts = createAccountStore(() => ({}));

// A comment of one's own arrives twice, as an answer and as an event, and must count once.
const counted = new Set();
const latestReaction = new Map();

useHere.subscribe((now, before) => {
  if (now.venue?.id === before.venue?.id) return;
  useOpenedPosts.setState({}, true);
  counted.clear();
});

function changeThread(postId, change) {
  const thread = useOpenedPosts.getState()[postId];
  if (thread?.post) useOpenedPosts.setState({ [postId]: { ...thread, ...change(thread) } });
}

/** Sets these fields of a post wherever it is shown. One's own reaction is heard three times, and drawn once. */
function patchPost(postId, fields) {
  const isStale = (post) => post?.id === postId && Object.keys(fields).some((key) => !shallow(post[key], fields[key]));
  changePosts((posts) =>
    posts.some(isStale) ? posts.map((post) => (isStale(post) ? { ...post, ...fields } : post)) : posts,
  );
  if (isStale(useOpenedPosts.getState()[postId]?.post))
    changeThread(postId, ({ post }) => ({ post: { ...post, ...fields } }));
}

function countComments(postId, change) {
  const post = useWall.getState().posts.find(({ id }) => id === postId) ?? useOpenedPosts.getState()[postId]?.post;
  if (post) patchPost(postId, { comment_count: Math.max(0, post.comment_count + change) });
}

/** True the first time that it is given a key. */
const firstTime = (key) => !counted.has(key) && Boolean(counted.add(key));

function addComment(comment) {
  changeThread(comment.post_id, ({ comments }) => ({ comments: withItem(comments, comment, { newestFirst: false }) }));
  if (firstTime(comment.id)) countComments(comment.post_id, 1);
}

/** A temporary refusal leaves what is already shown. */
export async function loadPost(postId) {
  const { venue } = useHere.getState();
  const thread = await api.get(`/posts/${postId}`).catch((refusal) => {
    ignoreRefusal(refusal);
    return refusal.temporary ? { ...useOpenedPosts.getState()[postId], refusal } : { refusal };
  });
  if (useHere.getState().venue?.id !== venue?.id) return;
  useOpenedPosts.setState({ [postId]: thread });
  if (thread.refusal) return;
  thread.comments.forEach(({ id }) => counted.add(id));
  patchPost(postId, thread.post);
}

/** Shows the reaction at once. Choosing one's current reaction takes it back. */
export async function toggleReaction(post, chosen) {
  const emoji = post.my_reaction === chosen ? null : chosen;
  const show = ({ reactions, my_reaction }) => patchPost(post.id, { reactions, my_reaction });
  show(withReaction(post, emoji));
  // Quick taps go one after another, so that the last tap is also the last that the server hears.
  const sending = Promise.resolve(latestReaction.get(post.id))
    .then(() => api.put(`/posts/${post.id}/reaction`, { emoji }))
    .catch((refusal) => {
      notifyRefusal(refusal);
      return post;
    });
  latestReaction.set(post.id, sending);
  const settled = await sending;
  if (latestReaction.get(post.id) !== sending) return;
  latestReaction.delete(post.id);
  show(settled);
}

export async function sendComment(postId, body) {
  const { comment } = await api.post(`/posts/${postId}/comments`, body);
  addComment(comment);
}

export async function deletePost(postId) {
  await api.delete(`/posts/${postId}`);
  dropPost(postId);
}

export async function deleteComment({ id, post_id }) {
  await api.delete(`/comments/${id}`);
  await loadPost(post_id);
}

function removeComments({ post_id, comment_ids }) {
  // An open thread knows which of them this reader could see, and whether they have been taken off already.
  const known = useOpenedPosts.getState()[post_id]?.comments;
  const removed = ({ id }) => comment_ids.includes(id);
  countComments(post_id, -(known ? known.filter(removed).length : comment_ids.length));
  changeThread(post_id, ({ comments }) => ({ comments: comments.filter((comment) => !removed(comment)) }));
}

/** Keeps reactions and comments live until the returned function is called. */
export function watchPosts() {
  return stopAll([
    onServerEvent('reaction:update', ({ post_id, reactions }) => patchPost(post_id, { reactions })),
    onServerEvent('comment:new', ({ comment }) => addComment(comment)),
    onServerEvent('comment:removed', removeComments),
    onServerEvent('post:removed', ({ post_id }) => useOpenedPosts.getState()[post_id] && loadPost(post_id)),
  ]);
}
