import { shallow } from 'zustand/shallow';
import { createSignal, stopAll } from '../../rules/signal';
import { api, ignoreRefusal } from '../services/api';
import { onServerEvent } from '../services/realtime';
import { withCommentCounted, withItem, withReaction } from '../utils/posts';
import { createAccountStore } from './accountStore';
import { useHere } from './here';
import { notifyRefusal } from './notice';
import { changePosts, dropPost, useWall } from './wall';

/** The posts that have been opened at this venue, by id: `{ post, comments }`, or `{ refusal }` for one that is gone. */
export const useOpenedPosts = createAccountStore(() => ({}));

const threadChanges = createSignal();
const latestReaction = new Map();

useHere.subscribe((now, before) => {
  if (now.venue?.id !== before.venue?.id) useOpenedPosts.setState({}, true);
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

function addComment(comment) {
  const count = (post) => withCommentCounted(post, comment);
  changePosts((posts) => (posts.some((post) => count(post) !== post) ? posts.map(count) : posts));
  changeThread(comment.post_id, ({ post, comments }) => ({
    post: count(post),
    comments: withItem(comments, comment, { newestFirst: false }),
  }));
}

/** Makes a change now, and again over the older answer to a fetch of that post that is under way. */
function hear(change, news) {
  change(news);
  threadChanges.announce(news.post_id, () => change(news));
}

/** A temporary refusal leaves what is already shown. */
export async function loadPost(postId) {
  const { venue } = useHere.getState();
  const heard = [];
  const stopListening = threadChanges.listen((id, again) => id === postId && heard.push(again));
  const thread = await api
    .get(`/posts/${postId}`)
    .catch((refusal) => {
      ignoreRefusal(refusal);
      return refusal.temporary ? { ...useOpenedPosts.getState()[postId], refusal } : { refusal };
    })
    .finally(stopListening);
  if (useHere.getState().venue?.id !== venue?.id) return;
  useOpenedPosts.setState({ [postId]: thread });
  if (thread.refusal) return;
  patchPost(postId, { ...thread.post, heardComments: undefined });
  heard.forEach((again) => again());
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
  hear(addComment, comment);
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
  const fewer = known ? known.filter(removed).length : comment_ids.length;
  const post = useWall.getState().posts.find(({ id }) => id === post_id) ?? useOpenedPosts.getState()[post_id]?.post;
  if (post) patchPost(post_id, { comment_count: Math.max(0, post.comment_count - fewer) });
  changeThread(post_id, ({ comments }) => ({ comments: comments.filter((comment) => !removed(comment)) }));
}

const showReactions = ({ post_id, reactions }) => patchPost(post_id, { reactions });

/** Keeps reactions and comments live until the returned function is called. */
export function watchPosts() {
  return stopAll([
    onServerEvent('reaction:update', (update) => hear(showReactions, update)),
    onServerEvent('comment:new', ({ comment }) => hear(addComment, comment)),
    onServerEvent('comment:removed', (removal) => hear(removeComments, removal)),
    onServerEvent('post:removed', ({ post_id }) => useOpenedPosts.getState()[post_id] && loadPost(post_id)),
  ]);
}
