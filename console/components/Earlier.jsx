import { describeAction, when } from '../wording.js';

export function Earlier({ actions }) {
  if (actions.length === 0) return <p className="faint">No earlier actions against this account.</p>;
  return (
    <div className="faint">
      <p>Earlier actions against this account</p>
      <ul aria-label="Earlier actions">
        {actions.map((entry) => (
          <li key={entry.id}>
            {when(entry.created_at)} · {describeAction(entry)}
          </li>
        ))}
      </ul>
    </div>
  );
}
