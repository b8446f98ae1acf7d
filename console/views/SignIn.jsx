import { useMutation } from '@tanstack/react-query';
import { SIGN_IN_LINK_LIFE } from '../../rules/limits.js';
import { Field, Form } from '../components/Form.jsx';
import { Notice } from '../components/Notice.jsx';
import { call, setToken } from '../services/api.js';
import { useRead } from '../services/queries.js';
import { duration } from '../wording.js';

const HOME = '/console/';

/** The link is spent on a tap, because mail scanners open links too. */
export function OpenLink({ linkToken }) {
  const verify = useMutation({
    mutationFn: () => call('POST', '/auth/verify', { token: linkToken }),
    onSuccess({ token }) {
      window.history.replaceState(null, '', HOME);
      setToken(token);
    },
  });
  return (
    <Form
      action="Sign in"
      mutation={verify}
      onSubmit={verify.mutate}
      cancel="Ask for a new link"
      onCancel={() => window.location.replace(HOME)}
    >
      <p>Sign in to the console in this tab.</p>
    </Form>
  );
}

export function AskForLink({ ended }) {
  const demo = useRead('/config').data?.demo;
  const ask = useMutation({
    async mutationFn({ email }) {
      await call('POST', '/auth/email', { email, destination: 'console' });
      return demo ? (await call('GET', `/dev/outbox?${new URLSearchParams({ email })}`)).messages[0] : {};
    },
  });
  return (
    <Form action="Send the link" mutation={ask} onSubmit={ask.mutate}>
      {ended && <Notice warning>Your sign-in has ended. Ask for a new link.</Notice>}
      <Field label="Email" name="email" inputMode="email" autoComplete="email" dir="ltr" required />
      {demo && (
        <p className="faint">This is a demo. Unless it was started empty, moderator@hena.example is a moderator.</p>
      )}
      {ask.isSuccess && (
        <Notice>
          {ask.data?.link ? (
            <a href={ask.data.link}>Open the link</a>
          ) : (
            `Check your mail for a link. It works once, for ${duration(SIGN_IN_LINK_LIFE)}.`
          )}
        </Notice>
      )}
    </Form>
  );
}
