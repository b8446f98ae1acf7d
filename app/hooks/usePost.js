import { useEffect } from 'react';
import { stopAll } from '../../rules/signal';
import { onBackOnline } from '../services/network';
import { onServerEvent } from '../services/realtime';
import { useHere } from '../stores/here';
import { loadPost, useOpenedPosts } from '../stores/posts';
import { onSafetyChange } from '../stores/safety';
import { useWall } from '../stores/wall';

/** A post with its comments, kept live. The wall's copy of the post stands in while the comments load. */
export function usePost(postId) {
  const venueId = useHere((here) => here.venue?.id);
  const thread = useOpenedPosts((threads) => threads[postId]);
  const onWall = useWall((wall) => wall.posts.find(({ id }) => id === postId));

  useEffect(() => {
    if (!venueId) return;
    const load = () => loadPost(postId);
    const stops = [
      onServerEvent('connect', load),
      onServerEvent('wall:changed', load),
      onSafetyChange(load),
      onBackOnline(load),
    ];
    load();
    return stopAll(stops);
  }, [postId, venueId]);

  const gone = Boolean(thread?.refusal) && !thread.refusal.temporary;
  return { ...thread, gone, post: gone ? undefined : (thread?.post ?? onWall) };
}
