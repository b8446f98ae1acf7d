import { useQuery } from '@tanstack/react-query';
import { Confirm } from '../components/Confirm.jsx';
import { Earlier } from '../components/Earlier.jsx';
import { Field, Form } from '../components/Form.jsx';
import { Table, Tag, Typed } from '../components/Listing.jsx';
import { Empty, Notice } from '../components/Notice.jsx';
import { call } from '../services/api.js';
import { remember, usePlace } from '../services/place.js';
import { useChange, usePages } from '../services/queries.js';
import { STATUSES, SUSPENSION, when } from '../wording.js';

const DELETION_COLUMNS = {
  Account: ({ email }) => <Typed>{email ?? 'Erased'}</Typed>,
  Asked: (request) => when(request.requested_at),
  State: (request) => (request.state === 'done' ? 'Done' : `To be erased on ${when(request.erase_at)}`),
};

function Account({ account }) {
  const change = useChange((step) => call('POST', `/mod/accounts/${account.id}/${step}`));
  return (
    <article className="card">
      <div className="row">
        <h3>
          <Typed>{account.first_name ?? 'No name yet'}</Typed>
        </h3>
        <Typed>{account.email}</Typed>
        <Tag tone={account.status === 'active' ? '' : 'warning'}>{STATUSES[account.status]}</Tag>
      </div>
      <Earlier actions={account.earlier} />
      <div className="row">
        {account.status === 'active' && (
          <Confirm label="Suspend" question="Suspend this account?" mutation={change} variables="suspend">
            <p>{SUSPENSION}</p>
          </Confirm>
        )}
        {account.status === 'suspended' && (
          <Confirm
            label="Reinstate"
            question="Reinstate this account?"
            mutation={change}
            variables="reinstate"
            harmless
          >
            <p>Their named posts, matches and follows come back. Chats and removed content do not.</p>
          </Confirm>
        )}
      </div>
    </article>
  );
}

export function Accounts() {
  const { email, openedAt } = usePlace();
  const found = useQuery({
    queryKey: ['account', email],
    queryFn: () => call('POST', '/mod/accounts/find', { email }),
    enabled: Boolean(email),
  });
  const deletions = usePages('/mod/deletions', 'requests');
  const account = found.data?.account;
  const find = (fields) => (fields.email === email ? found.refetch() : remember(fields));
  const empty = (
    <Empty sign="✓" title="Nobody has asked to be erased">
      Requests run by themselves, and are listed here.
    </Empty>
  );
  return (
    <>
      <h2>Accounts</h2>
      <Form key={openedAt} action="Find" mutation={{ error: found.error, isPending: found.isLoading }} onSubmit={find}>
        <Field label="Account’s email" name="email" inputMode="email" defaultValue={email} dir="ltr" required />
      </Form>
      {account === null && <Notice>No account has that address. Type the whole of it.</Notice>}
      {account && <Account key={account.id} account={account} />}
      <h2>Deletion requests</h2>
      <Table query={deletions} columns={DELETION_COLUMNS} empty={empty} />
    </>
  );
}
