import { Table, Typed } from '../components/Listing.jsx';
import { Empty } from '../components/Notice.jsx';
import { usePages } from '../services/queries.js';
import { describeAction, when } from '../wording.js';

const COLUMNS = {
  'When (Cairo time)': (entry) => <span className="unbroken">{when(entry.created_at)}</span>,
  Who: (entry) => entry.moderator ?? 'The operator, or an erased account',
  What: (entry) => <Typed>{describeAction(entry)}</Typed>,
};

export function Activity() {
  const audit = usePages('/mod/audit', 'entries');
  const empty = (
    <Empty sign="…" title="Nothing has been done yet">
      Every decision and edit is listed here.
    </Empty>
  );
  return (
    <>
      <h2>Activity</h2>
      <Table query={audit} columns={COLUMNS} empty={empty} />
    </>
  );
}
