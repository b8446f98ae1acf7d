import { HOUR, MINUTE } from '../../rules/limits.js';
import { Confirm } from '../components/Confirm.jsx';
import { Earlier } from '../components/Earlier.jsx';
import { Evidence } from '../components/Evidence.jsx';
import { Listing, Tag, Typed } from '../components/Listing.jsx';
import { Empty, Failure, Notice } from '../components/Notice.jsx';
import { choicesFor, POSTPONED } from '../decisions.js';
import { call } from '../services/api.js';
import { useChange, usePages } from '../services/queries.js';
import { counted, duration, REASONS, STATUSES, TYPES } from '../wording.js';

const LONG_WAIT = 12 * HOUR;
const POST_STATES = { hidden: 'Hidden until reviewed', removed: 'No longer on the wall' };

function Reasons({ reasons }) {
  const tally = new Map();
  for (const reason of reasons) tally.set(reason, (tally.get(reason) ?? 0) + 1);
  return (
    <div className="row">
      <span className="faint">Reported for</span>
      {[...tally].map(([reason, count]) => (
        <Tag key={reason} tone={reason === 'danger' ? 'danger' : ''}>
          {REASONS.get(reason) ?? reason}
          {count > 1 && ` ×${count}`}
        </Tag>
      ))}
    </div>
  );
}

const Side = ({ target, side, side: { author }, deciding }) => (
  <div className="stack side">
    <p className="row">
      <strong>
        <Typed>{author ? (author.first_name ?? 'Anonymous author') : 'An erased account'}</Typed>
      </strong>
      {author && author.status !== 'active' && <Tag tone="warning">{STATUSES[author.status]}</Tag>}
    </p>
    {side.copies.map((copy, index) => (
      <Evidence key={index} copy={copy} />
    ))}
    {side.copies.length === 0 && <p className="faint">The copy of this content is no longer available.</p>}
    <Reasons reasons={side.reasons} />
    {author && <Earlier actions={side.earlier} />}
    <div className="row">
      {choicesFor(target, side).map(({ decision, label, question, effect, done }) => (
        <Confirm
          key={decision}
          label={label}
          question={question}
          harmless={decision === 'dismiss'}
          mutation={deciding}
          variables={{ id: side.report_id, decision, done }}
        >
          <p>{effect}</p>
          <p className="faint">This closes the whole card and erases its copy.</p>
        </Confirm>
      ))}
    </div>
  </div>
);

const Card = ({ target, deciding }) => (
  <article className="card">
    <div className="row">
      <h3>{TYPES[target.type]}</h3>
      <Tag>{counted(target.count, 'report')}</Tag>
      {POST_STATES[target.post_state] && <Tag tone="warning">{POST_STATES[target.post_state]}</Tag>}
      <span className={`end ${target.waited_ms > LONG_WAIT ? 'tag warning' : 'faint'}`}>
        Waiting {duration(target.waited_ms)}
      </span>
    </div>
    {target.sides.length > 1 && <p className="faint">They reported each other. Act under the one at fault.</p>}
    {target.sides.map((side) => (
      <Side key={side.report_id} target={target} side={side} deciding={deciding} />
    ))}
  </article>
);

export function Reports() {
  const queue = usePages('/mod/reports', 'targets', { refetchInterval: MINUTE });
  const deciding = useChange(({ id, decision }) => call('POST', `/mod/reports/${id}/decision`, { decision }));
  const waiting = queue.data?.pages[0].waiting;
  const empty = (
    <Empty sign="✓" title="No reports are waiting">
      New ones appear here within a minute.
    </Empty>
  );
  return (
    <>
      <div className="row">
        <h2 className="grow">{waiting ? counted(waiting, 'open report') : 'Reports'}</h2>
        <button disabled={queue.isFetching} onClick={() => queue.refetch()}>
          Refresh
        </button>
      </div>
      <div className="pinned">
        <Failure error={deciding.error?.code === 'report_closed' && deciding.error} />
        {deciding.isSuccess && (
          <Notice>
            {deciding.variables.done} {deciding.data.removal_postponed && POSTPONED}
          </Notice>
        )}
      </div>
      <Listing query={queue} empty={empty}>
        {queue.items.map((target) => (
          <Card key={target.sides[0].report_id} target={target} deciding={deciding} />
        ))}
      </Listing>
    </>
  );
}
