import { t } from '../locales';
import { notify, notifyRefusal } from '../stores/notice';
import { openOverlay } from '../stores/overlays';
import { sendBlock } from '../stores/safety';
import ReportSheet from './ReportSheet';

/** Blocks at once, with no question. Resolves to whether it worked, having told the user either way. */
export async function block(target, { anonymous = false } = {}) {
  try {
    await sendBlock(target);
    notify(t(anonymous ? 'safety.blockedAnonymous' : 'safety.blocked'), { icon: 'ban' });
    return true;
  } catch (refusal) {
    notifyRefusal(refusal);
    return false;
  }
}

/** Asks for a reason and reports a post, comment, user, message, opener or chat. Resolves to whether it was sent. */
export const report = (type, id) =>
  new Promise((resolve) => {
    openOverlay(
      (close) => <ReportSheet type={type} id={id} onSent={() => resolve(true)} onClose={close} />,
      () => resolve(false),
    );
  });
