import { createSignal } from '../../rules/signal';
import { api } from '../services/api';

const changed = createSignal();

/** Calls back after this user's own block, unblock or report, which the socket may be down to miss. */
export const onSafetyChange = changed.listen;

const announced = (request) => request.then(() => changed.announce());

/** `target` is one of `{ user_id }`, `{ post_id }` and `{ comment_id }`. */
export const sendBlock = (target) => announced(api.post('/blocks', target));

export const fetchBlocks = async () => (await api.get('/blocks')).blocks;

export const unblock = (id) => announced(api.delete(`/blocks/${id}`));

export const sendReport = (type, id, reason) =>
  announced(
    type === 'chat'
      ? api.post(`/chats/${id}/report`, { reason })
      : api.post('/reports', { target_type: type, target_id: id, reason }),
  );
