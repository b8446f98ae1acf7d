export const Notice = ({ warning, children }) => (
  <div role="status" className={warning ? 'notice warning' : 'notice'}>
    {children}
  </div>
);

export const Failure = ({ error }) =>
  error && (
    <p role="alert" className="notice danger">
      {error.message}
    </p>
  );
