import { useMutation } from '@tanstack/react-query';
import { Empty, Pending } from './components/Notice.jsx';
import { call, setToken, useToken } from './services/api.js';
import { open, useTab } from './services/place.js';
import { useRead } from './services/queries.js';
import { Accounts } from './views/Accounts.jsx';
import { Activity } from './views/Activity.jsx';
import { Prompts } from './views/Prompts.jsx';
import { Reports } from './views/Reports.jsx';
import { AskForLink, OpenLink } from './views/SignIn.jsx';
import { Venues } from './views/Venues.jsx';

const TABS = { Reports, Accounts, Venues, Prompts, Activity };

// By itself, a link to the current tab would leave its form open.
function openTab(event) {
  event.preventDefault();
  open({}, event.currentTarget.hash);
}

function Tabs() {
  const tab = useTab();
  const current = Object.hasOwn(TABS, tab) ? tab : 'Reports';
  const View = TABS[current];
  return (
    <>
      <title>{`${current} · Hena console`}</title>
      <nav className="row">
        {Object.keys(TABS).map((name) => (
          <a key={name} href={`#${name}`} onClick={openTab} aria-current={name === current ? 'page' : undefined}>
            {name}
          </a>
        ))}
      </nav>
      <main>
        <View />
      </main>
    </>
  );
}

const NoAccess = ({ me }) => (
  <main className="narrow">
    {me.error?.code === 'not_allowed' ? (
      <Empty
        sign="!"
        title="This account is not a moderator"
        action={<button onClick={() => me.refetch()}>Check again</button>}
      >
        Ask whoever runs Hena to add your email, or sign out and use another.
      </Empty>
    ) : (
      <Pending query={me} />
    )}
  </main>
);

function Desk() {
  const me = useRead('/mod/me');
  const signOut = useMutation({ mutationFn: () => call('POST', '/auth/sign-out'), onSettled: () => setToken(null) });
  const admitted = me.data && me.error?.code !== 'not_allowed';
  return (
    <>
      <header className="row">
        <h1 className="grow">Hena console</h1>
        <span className="faint typed wide">{me.data?.email}</span>
        <button onClick={() => signOut.mutate()}>Sign out</button>
      </header>
      {admitted ? <Tabs /> : <NoAccess me={me} />}
    </>
  );
}

export function Shell() {
  const token = useToken();
  const linkToken = new URLSearchParams(window.location.search).get('token');
  if (token && !linkToken) return <Desk />;
  return (
    <main className="narrow">
      <h1>Hena console</h1>
      {linkToken ? <OpenLink linkToken={linkToken} /> : <AskForLink ended={token === ''} />}
    </main>
  );
}
