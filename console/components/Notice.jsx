export const Notice = ({ warning, children }) => (
  <div role="status" className={warning ? 'notice warning' : 'notice'}>
    {children}
  </div>
);

export const Failure = ({ error, id }) =>
  error && (
    <p id={id} role="alert" className="notice danger">
      {error.message}
    </p>
  );

/** A glowing circle, a bold title, one sentence and at most one action, as in the app. */
export const Empty = ({ sign, title, action, children }) => (
  <div className="card empty">
    <span className="glow" aria-hidden="true">
      {sign}
    </span>
    <h2>{title}</h2>
    <p className="faint">{children}</p>
    {action}
  </div>
);

/** What stands in for the answer of `query` while it loads, or when it has failed. */
export const Pending = ({ query }) => (
  <>
    {query.isPending && <p className="card faint">Loading…</p>}
    {query.isError && (
      <div className="row">
        <div className="grow">
          <Failure error={query.error} />
        </div>
        <button disabled={query.isFetching} onClick={() => query.refetch()}>
          Try again
        </button>
      </div>
    )}
  </>
);
