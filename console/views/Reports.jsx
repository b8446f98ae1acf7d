import { HOUR, MINUTE } from '../../rules/limits.js';
import { Earlier } from '../components/Earlier.jsx';
import { Evidence } from '../components/Evidence.jsx';
import { Listing } from '../components/Listing.jsx';
import { Failure } from '../components/Notice.jsx';
import { call } from '../services/api.js';
import { useChange, usePages } from '../services/queries.js';
import { counted, duration, STATUSES, when } from '../wording.js';

const LONG_WAIT = 12 * HOUR;
const TYPES = {
  post: 'Post',
  comment: 'Comment',
  user: 'Profile',
  message: 'Message',
  opener: 'Opening line',
  chat: 'Chat',
};
const POST_STATES = { hidden: 'Hidden until reviewed', removed: 'Deleted by its author' };
const LABELS = {
  dismiss: 'Dismiss',
  remove: 'Remove',
  remove_photo: 'Remove photo',
  remove_line: 'Remove line',
  suspend: 'Suspend',
};

const labelOf = (decision, type) => (decision === 'remove' && type === 'user' ? 'Remove both' : LABELS[decision]);

function Side({ target, side, deciding }) {
  const { author } = side;
  const mine = deciding.variables?.id === side.report_id;
  function choose(decision) {
    const question = `${labelOf(decision, target.type)}? This closes the reports and erases their copy.`;
    if (decision === 'dismiss' || window.confirm(question)) deciding.mutate({ id: side.report_id, decision });
  }
  return (
    <div className="stack">
      <p>
        By <bdi>{author ? (author.first_name ?? 'Anonymous') : 'an erased account'}</bdi>
        {author && ` · ${STATUSES[author.status]}`}
      </p>
      {side.copies.map((copy, index) => (
        <Evidence key={index} copy={copy} />
      ))}
      {side.copies.length === 0 && <p className="faint">The copy of this content is no longer available.</p>}
      <div className="row">
        <span className="faint">Reasons</span>
        {[...new Set(side.reasons)].map((reason) => (
          <bdi key={reason} className="tag">
            {reason}
          </bdi>
        ))}
      </div>
      <Earlier actions={side.earlier} />
      <Failure error={mine && deciding.error} />
      <div className="row">
        {target.decisions.map((decision) => (
          <button
            key={decision}
            className={decision === 'dismiss' ? undefined : 'danger'}
            disabled={deciding.isPending}
            onClick={() => choose(decision)}
          >
            {labelOf(decision, target.type)}
          </button>
        ))}
      </div>
    </div>
  );
}

export function Reports() {
  const queue = usePages('/mod/reports', 'targets', { refetchInterval: MINUTE });
  const deciding = useChange(({ id, decision }) => call('POST', `/mod/reports/${id}/decision`, { decision }));
  return (
    <>
      <Failure error={deciding.error?.code === 'report_closed' && deciding.error} />
      <Listing query={queue} empty="No reports are waiting.">
        {queue.items.map((target) => (
          <article key={target.sides[0].report_id} className="card">
            <div className="row">
              <h2>{TYPES[target.type]}</h2>
              <span className="tag">{counted(target.count, 'report')}</span>
              {POST_STATES[target.post_state] && <span className="tag warning">{POST_STATES[target.post_state]}</span>}
              <span className="grow" />
              <span className={target.waited_ms > LONG_WAIT ? 'tag warning' : 'faint'} title={when(target.since)}>
                Waiting {duration(target.waited_ms)}
              </span>
            </div>
            {target.sides.map((side) => (
              <Side key={side.report_id} target={target} side={side} deciding={deciding} />
            ))}
          </article>
        ))}
      </Listing>
    </>
  );
}
