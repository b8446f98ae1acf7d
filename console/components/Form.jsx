import { createContext, use, useId } from 'react';
import { Failure } from './Notice.jsx';

const Refused = createContext(null);
const fieldsOf = (form) => Object.fromEntries(new FormData(form));

/**
 * Hands its fields by name to `onSubmit`, and to `onDraft` as they change. They keep what was typed when `mutation` is
 * refused, and a refusal that names a field shows beside it.
 */
export function Form({ title, onSubmit, onDraft, mutation, action, cancel = 'Cancel', onCancel, children }) {
  function submit(event) {
    event.preventDefault();
    onSubmit(fieldsOf(event.currentTarget));
  }
  return (
    <form className="card" onSubmit={submit} onChange={({ currentTarget }) => onDraft?.(fieldsOf(currentTarget))}>
      {title && <h2>{title}</h2>}
      <Refused value={mutation.error}>{children}</Refused>
      <Failure error={!mutation.error?.field && mutation.error} />
      <div className="row">
        <button className="primary" disabled={mutation.isPending}>
          {action}
        </button>
        {onCancel && (
          <button type="button" onClick={onCancel}>
            {cancel}
          </button>
        )}
      </div>
    </form>
  );
}

/** `invalid` replaces the server's general sentence for a value that it cannot read. */
export function Field({ label, invalid, ...input }) {
  const errorId = useId();
  const refusal = use(Refused);
  const refused = Boolean(refusal?.field) && refusal.field === input.name;
  return (
    <div className="field">
      <label>
        {label}
        <input dir="auto" aria-invalid={refused} aria-describedby={refused ? errorId : undefined} {...input} />
      </label>
      <Failure id={errorId} error={refused && (invalid ? { message: invalid } : refusal)} />
    </div>
  );
}

export const Tick = ({ label, ...input }) => (
  <label className="tick">
    <input type="checkbox" {...input} />
    {label}
  </label>
);
