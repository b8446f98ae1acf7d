/** The post with the reader's reaction changed to `emoji`, or taken back with null. */
export function withReaction(post, emoji) {
  const reactions = { ...post.reactions };
  if (post.my_reaction) reactions[post.my_reaction] = Math.max(0, (reactions[post.my_reaction] ?? 0) - 1);
  if (emoji) reactions[emoji] = (reactions[emoji] ?? 0) + 1;
  return { ...post, reactions, my_reaction: emoji };
}

/** The post with this comment counted once, however often it is heard and whether or not the server had counted it. */
export function withCommentCounted(post, { id, post_id, created_at }) {
  const { heardComments = [] } = post;
  if (post.id !== post_id || created_at <= (post.last_comment_at ?? '') || heardComments.includes(id)) return post;
  return { ...post, comment_count: post.comment_count + 1, heardComments: [...heardComments, id] };
}

/** The list with this item in it once, in order of `created_at`. An item already there is kept unless it is `mine`. */
export function withItem(items, item, { newestFirst }) {
  if (items.some(({ id }) => id === item.id)) {
    return item.mine ? items.map((other) => (other.id === item.id ? item : other)) : items;
  }
  const comesAfter = (other) =>
    newestFirst ? other.created_at <= item.created_at : other.created_at > item.created_at;
  const found = items.findIndex(comesAfter);
  const index = found < 0 ? items.length : found;
  return [...items.slice(0, index), item, ...items.slice(index)];
}

/** Comments in reading order: each followed by its replies. A reply whose parent is hidden stands alone. */
export function inThreadOrder(comments) {
  const threads = new Map();
  for (const comment of comments) {
    if (threads.has(comment.parent_id)) threads.get(comment.parent_id).push({ comment, indented: true });
    else threads.set(comment.id, [{ comment, indented: false }]);
  }
  return [...threads.values()].flat();
}
