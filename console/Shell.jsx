import { useMutation } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { Failure, Notice } from './components/Notice.jsx';
import { call, setToken, useToken } from './services/api.js';
import { useRead } from './services/queries.js';
import { Accounts } from './views/Accounts.jsx';
import { Activity } from './views/Activity.jsx';
import { Prompts } from './views/Prompts.jsx';
import { Reports } from './views/Reports.jsx';
import { AskForLink, OpenLink } from './views/SignIn.jsx';
import { Venues } from './views/Venues.jsx';

const TABS = { Reports, Accounts, Venues, Prompts, Activity };

function onHashChange(listener) {
  window.addEventListener('hashchange', listener);
  return () => window.removeEventListener('hashchange', listener);
}

function Tabs() {
  const hash = useSyncExternalStore(onHashChange, () => window.location.hash.slice(1));
  const current = Object.hasOwn(TABS, hash) ? hash : 'Reports';
  const View = TABS[current];
  return (
    <>
      <nav className="row">
        {Object.keys(TABS).map((name) => (
          <a key={name} href={`#${name}`} aria-current={name === current ? 'page' : undefined}>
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

function Desk() {
  const me = useRead('/mod/me');
  const signOut = useMutation({ mutationFn: () => call('POST', '/auth/sign-out'), onSettled: () => setToken(null) });
  const refused = me.error?.code === 'not_allowed';
  return (
    <>
      <header className="row">
        <h1 className="grow">Hena console</h1>
        <span className="faint">{me.data?.email}</span>
        <button onClick={() => signOut.mutate()}>Sign out</button>
      </header>
      {me.data && !refused ? (
        <Tabs />
      ) : (
        <main className="narrow">
          {refused ? (
            <Notice warning>This account is not a moderator. Ask whoever runs Hena to add you.</Notice>
          ) : (
            <Failure error={me.error} />
          )}
        </main>
      )}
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
      {linkToken ? <OpenLink linkToken={linkToken} /> : <AskForLink />}
    </main>
  );
}
