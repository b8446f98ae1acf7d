import { useMutation } from '@tanstack/react-query';
import { Field, Form } from '../components/Form.jsx';
import { Notice } from '../components/Notice.jsx';
import { call, setToken } from '../services/api.js';
import { useRead } from '../services/queries.js';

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
    <Form action="Sign in" mutation={verify} onSubmit={verify.mutate} onCancel={() => window.location.replace(HOME)}>
      <p>Sign in to the console in this tab.</p>
    </Form>
  );
}

export function AskForLink() {
  const demo = useRead('/config').data?.demo;
  const ask = useMutation({
    async mutationFn({ email }) {
      await call('POST', '/auth/email', { email, destination: 'console' });
      return demo ? (await call('GET', `/dev/outbox?${new URLSearchParams({ email })}`)).messages[0] : {};
    },
  });
  return (
    <Form action="Send the link" mutation={ask} onSubmit={ask.mutate}>
      <Field label="Email" name="email" inputMode="email" autoComplete="email" required />
      {demo && <p className="faint">This is a demo. Its sample moderator is moderator@hena.example.</p>}
      {ask.isSuccess && (
        <Notice>{ask.data?.link ? <a href={ask.data.link}>Open the link</a> : 'Check your mail for a link.'}</Notice>
      )}
    </Form>
  );
}
