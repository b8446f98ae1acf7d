import { hiddenFrom } from '../safety/visibility.js';

/** Tells a post's wall about it, leaving out everyone who may not see the post or any of `alsoAbout`. */
export async function announce(hena, post, event, payload, ...alsoAbout) {
  hena.live.toWall(post.venue_id, event, payload, await hiddenFrom(hena.db, post, ...alsoAbout));
}

/** Announces a new post or comment. Its author gets a copy of their own, the only one marked `mine`. */
export async function announceNew(hena, name, presented, post, item = post) {
  const event = `${name}:new`;
  const except = await hiddenFrom(hena.db, ...new Set([post, item]));
  hena.live.toWall(post.venue_id, event, { [name]: { ...presented, mine: false } }, [item.author_id, ...except]);
  hena.live.toUser(item.author_id, event, { [name]: presented });
}
