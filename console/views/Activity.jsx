import { Table } from '../components/Listing.jsx';
import { usePages } from '../services/queries.js';
import { describeAction, when } from '../wording.js';

const COLUMNS = {
  'When (Cairo time)': (entry) => when(entry.created_at),
  Who: (entry) => entry.moderator ?? 'Operator, or an erased account',
  What: describeAction,
};

export function Activity() {
  const audit = usePages('/mod/audit', 'entries');
  return <Table query={audit} columns={COLUMNS} empty="No moderator has done anything yet." />;
}
