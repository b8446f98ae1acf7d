import { useState } from 'react';
import { SHEET_MAX_BYTES } from '../../rules/moderation.js';
import { isolate } from '../../rules/text.js';
import { Field } from '../components/Form.jsx';
import { Failure, Notice } from '../components/Notice.jsx';
import { upload } from '../services/api.js';
import { goBack } from '../services/place.js';
import { useChange } from '../services/queries.js';
import { counted } from '../wording.js';

const Lines = ({ title, total, lines }) =>
  total > 0 && (
    <section>
      <h3>
        {title} ({total.toLocaleString('en')})
      </h3>
      <ul className="scrolling typed" tabIndex={0} aria-label={title}>
        {lines.map((line, index) => (
          <li key={index}>{line}</li>
        ))}
        {total > lines.length && <li>and {(total - lines.length).toLocaleString('en')} more</li>}
      </ul>
    </section>
  );

const Progress = ({ stage, percent }) => (
  <label className="notice stack">
    {stage}…{percent > 0 && ` ${percent}%`}
    <progress value={percent} max={100} />
  </label>
);

export function VenueImport() {
  const [progress, setProgress] = useState(null);
  const sending = useChange(({ file, preview }) => {
    if (file.size > SHEET_MAX_BYTES) throw new Error(`This file is over ${SHEET_MAX_BYTES / 2 ** 20} MB. Split it.`);
    setProgress({ stage: 'Sending' });
    return upload(`/mod/venues/import?preview=${preview}`, file, setProgress);
  });
  const { file, preview } = sending.variables ?? {};
  const outcome = sending.data;

  function choose({ target }) {
    if (target.files[0]) sending.mutate({ file: target.files[0], preview: true });
    // Lets the same file be chosen again once it has been corrected.
    target.value = '';
  }

  return (
    <div className="card">
      <h2>Import venues</h2>
      <Field
        label="A UTF-8 CSV file with the columns name, lat, lng and, if wanted, radius"
        type="file"
        dir="ltr"
        accept=".csv,text/csv"
        disabled={sending.isPending}
        onChange={choose}
      />
      {sending.isPending && <Progress {...progress} />}
      <Failure error={sending.error} />
      {outcome && (
        <Notice>
          <bdi dir="ltr">{file.name}</bdi>: {counted(outcome.added, 'venue')} {preview ? 'to add' : 'added'},{' '}
          {outcome.existing.toLocaleString('en')} already here, {counted(outcome.problem_count, 'row')} left out.
          {preview && ' Nothing is saved yet.'}
        </Notice>
      )}
      <div className="row">
        {outcome?.added > 0 && preview && (
          <button className="primary" onClick={() => sending.mutate({ file, preview: false })}>
            Add {counted(outcome.added, 'venue')}
          </button>
        )}
        <button onClick={goBack}>Back to venues</button>
      </div>
      {outcome && (
        <>
          <Lines
            title="Rows left out"
            total={outcome.problem_count}
            lines={outcome.problems.map(({ line, cause }) => `Line ${line}: ${cause}`)}
          />
          <Lines
            title="Close neighbours, which do better as one wall"
            total={outcome.neighbour_count}
            lines={outcome.neighbours.map(
              ({ line, name, other }) => `Line ${line}: ${isolate(name)} is next to ${isolate(other)}`,
            )}
          />
          <Lines
            title="New venues"
            total={outcome.added}
            lines={outcome.sample.map(({ name, lat, lng }) => `${lat}, ${lng} · ${isolate(name)}`)}
          />
        </>
      )}
    </div>
  );
}
