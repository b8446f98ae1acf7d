import { Failure } from './Notice.jsx';

/** Hands its fields to `onSubmit` by name. They keep what was typed when `mutation` is refused. */
export function Form({ onSubmit, mutation, action, onCancel, children }) {
  function submit(event) {
    event.preventDefault();
    onSubmit(Object.fromEntries(new FormData(event.currentTarget)));
  }
  return (
    <form className="card" onSubmit={submit}>
      {children}
      <Failure error={mutation.error} />
      <div className="row">
        <button className="primary" disabled={mutation.isPending}>
          {action}
        </button>
        {onCancel && (
          <button type="button" onClick={onCancel}>
            Cancel
          </button>
        )}
      </div>
    </form>
  );
}

export const Field = ({ label, ...input }) => (
  <label className="field">
    {label}
    <input dir="auto" {...input} />
  </label>
);

export const Tick = ({ label, ...input }) => (
  <label className="row">
    <input type="checkbox" {...input} />
    {label}
  </label>
);
