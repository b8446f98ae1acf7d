import { Field } from '../components/Form.jsx';
import { Failure, Notice } from '../components/Notice.jsx';
import { call } from '../services/api.js';
import { useChange } from '../services/queries.js';
import { counted } from '../wording.js';

const Lines = ({ title, total, lines }) =>
  total > 0 && (
    <section>
      <h3>
        {title} ({total.toLocaleString('en')})
      </h3>
      <ul className="scrolling" tabIndex={0}>
        {lines.map((line, index) => (
          <li key={index}>{line}</li>
        ))}
        {total > lines.length && <li>and {(total - lines.length).toLocaleString('en')} more</li>}
      </ul>
    </section>
  );

export function VenueImport({ onClose }) {
  const upload = useChange(({ file, preview }) => call('POST', `/mod/venues/import?preview=${preview}`, file));
  const { file, preview } = upload.variables ?? {};
  const outcome = upload.data;

  function choose({ target }) {
    if (target.files[0]) upload.mutate({ file: target.files[0], preview: true });
    // Lets the same file be chosen again once it has been corrected.
    target.value = '';
  }

  return (
    <div className="card">
      <h2>Import venues</h2>
      <Field
        label="A UTF-8 CSV file with the columns name, lat and lng"
        type="file"
        accept=".csv,text/csv"
        disabled={upload.isPending}
        onChange={choose}
      />
      {upload.isPending && (
        <Notice>
          {preview ? 'Checking' : 'Importing'} {file.name}… <progress aria-label="Progress" />
        </Notice>
      )}
      <Failure error={upload.error} />
      {outcome && (
        <Notice>
          {file.name}: {counted(outcome.added, 'venue')} {preview ? 'to add' : 'added'}, {outcome.existing} already
          here, {counted(outcome.problem_count, 'row')} left out.
        </Notice>
      )}
      <div className="row">
        {outcome?.added > 0 && preview && (
          <button className="primary" onClick={() => upload.mutate({ file, preview: false })}>
            Add {counted(outcome.added, 'venue')}
          </button>
        )}
        <button onClick={onClose}>Back to venues</button>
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
            lines={outcome.neighbours.map(({ line, name, other }) => `Line ${line}: ${name} is next to ${other}`)}
          />
          <Lines
            title="New venues"
            total={outcome.added}
            lines={outcome.sample.map(({ name, lat, lng }) => `${lat}, ${lng} · ${name}`)}
          />
        </>
      )}
    </div>
  );
}
