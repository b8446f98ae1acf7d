import { useMutation } from '@tanstack/react-query';
import { Earlier } from '../components/Earlier.jsx';
import { Field, Form } from '../components/Form.jsx';
import { Table } from '../components/Listing.jsx';
import { Failure, Notice } from '../components/Notice.jsx';
import { call } from '../services/api.js';
import { useChange, usePages } from '../services/queries.js';
import { STATUSES, when } from '../wording.js';

const DELETION_COLUMNS = {
  Account: ({ email }) => email ?? 'Erased',
  Asked: (request) => when(request.requested_at),
  State: (request) => (request.state === 'done' ? 'Done' : `To be erased on ${when(request.erase_at)}`),
};

function Account({ account, onChanged }) {
  const change = useChange((step) => call('POST', `/mod/accounts/${account.id}/${step}`), { onSuccess: onChanged });
  const suspend = () => window.confirm('Suspend this account? Its chats end now.') && change.mutate('suspend');
  return (
    <article className="card">
      <div className="row">
        <h2 dir="auto">{account.first_name}</h2>
        <span>{account.email}</span>
        <span className="tag">{STATUSES[account.status]}</span>
        <span className="grow" />
        {account.status === 'active' && (
          <button className="danger" onClick={suspend}>
            Suspend
          </button>
        )}
        {account.status === 'suspended' && <button onClick={() => change.mutate('reinstate')}>Reinstate</button>}
      </div>
      <Earlier actions={account.earlier} />
      <Failure error={change.error} />
    </article>
  );
}

export function Accounts() {
  const search = useMutation({ mutationFn: (fields) => call('POST', '/mod/accounts/find', fields) });
  const deletions = usePages('/mod/deletions', 'requests');
  const account = search.data?.account;
  return (
    <>
      <Form action="Find" mutation={search} onSubmit={search.mutate}>
        <Field label="Account’s email" name="email" inputMode="email" required />
      </Form>
      {account === null && <Notice>No account has that address. Type the whole of it.</Notice>}
      {account && <Account account={account} onChanged={() => search.mutate(search.variables)} />}
      <h2>Deletion requests</h2>
      <Table query={deletions} columns={DELETION_COLUMNS} empty="Nobody has asked to be erased." />
    </>
  );
}
