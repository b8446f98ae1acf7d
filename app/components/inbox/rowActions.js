import { t } from '../../locales';
import { deleteChat, deleteLine, unmatch } from '../../stores/inbox';
import { notifyRefusal } from '../../stores/notice';
import { askToConfirm } from '../sheets';

// Each action is `{ label, icon, detail, danger, onPress }`, for a sheet or for the space behind a swiped row.
const deleteAction = (detailKey, remove, onDone) => ({
  label: t('inbox.deleteForMe'),
  icon: 'trash-outline',
  detail: t(detailKey),
  danger: true,
  onPress: () => remove().then(onDone, notifyRefusal),
});

export const unmatchAction = (matchId, onDone) => ({
  label: t('match.unmatch'),
  icon: 'heart-dislike-outline',
  danger: true,
  async onPress() {
    const question = {
      title: t('match.unmatchTitle'),
      message: t('match.unmatchNote'),
      confirmLabel: t('match.unmatch'),
    };
    if (await askToConfirm(question)) await unmatch(matchId).then(onDone, notifyRefusal);
  },
});

export const lineActions = ({ id, mine }, onDeleted) => [
  deleteAction(mine ? 'inbox.deleteOwnLine' : 'inbox.deleteTheirLine', () => deleteLine(id), onDeleted),
];

export const chatActions = ({ id, match_id }, onDeleted) => [
  ...(match_id ? [unmatchAction(match_id)] : []),
  deleteAction('inbox.deleteChat', () => deleteChat(id), onDeleted),
];

export const endedChatActions = ({ id }) => [deleteAction('inbox.deleteEnded', () => deleteChat(id))];
