import { useId, useRef } from 'react';
import { Failure } from './Notice.jsx';

/** A button that first says what will happen. The dialog stays open, with the reason, if `mutation` is refused. */
export function Confirm({ label, question, harmless, mutation, variables, children }) {
  const dialog = useRef();
  const titleId = useId();
  const close = () => dialog.current?.close();
  function ask() {
    mutation.reset();
    dialog.current.showModal();
  }
  return (
    <>
      <button className={harmless ? undefined : 'danger'} onClick={ask}>
        {label}
      </button>
      <dialog ref={dialog} aria-labelledby={titleId}>
        <div className="card">
          <h2 id={titleId}>{question}</h2>
          {children}
          <Failure error={mutation.error} />
          <div className="row">
            <button onClick={close}>Cancel</button>
            <button
              className={harmless ? 'primary' : 'danger'}
              disabled={mutation.isPending}
              onClick={() => mutation.mutate(variables, { onSuccess: close })}
            >
              {label}
            </button>
          </div>
        </div>
      </dialog>
    </>
  );
}
