import { useState } from 'react';
import { VENUE_RADIUS_M } from '../../rules/limits.js';
import { Field, Form, Tick } from '../components/Form.jsx';
import { Table } from '../components/Listing.jsx';
import { Notice } from '../components/Notice.jsx';
import { usePages, useSave } from '../services/queries.js';
import { VenueImport } from './VenueImport.jsx';

const NEW_VENUE = { radius_m: VENUE_RADIUS_M.default, active: true };
const coordinatesOf = (venue) => (venue.id ? `${venue.lat}, ${venue.lng}` : '');

function VenueForm({ venue, onSaved, onCancel }) {
  const { min, max } = VENUE_RADIUS_M;
  const save = useSave('/mod/venues', { onSuccess: onSaved });
  const submit = (fields) =>
    save.mutate({ ...fields, id: venue.id, radius_m: Number(fields.radius_m), active: Boolean(fields.active) });
  return (
    <Form action="Save" mutation={save} onSubmit={submit} onCancel={onCancel}>
      <Field label="Name" name="name" defaultValue={venue.name} required autoFocus />
      <Field
        label="Coordinates (lat, lng)"
        name="coordinates"
        defaultValue={coordinatesOf(venue)}
        placeholder="30.0444, 31.2357"
        dir="ltr"
        required
      />
      <Field
        label={`Radius (${min} to ${max} m)`}
        name="radius_m"
        type="number"
        min={min}
        max={max}
        defaultValue={venue.radius_m}
        required
      />
      <Tick label="Active (untick to close its wall)" name="active" defaultChecked={Boolean(venue.active)} />
    </Form>
  );
}

const Saved = ({ venue, neighbours }) => (
  <Notice warning={neighbours.length > 0}>
    Saved <bdi>{venue.name}</bdi>.
    {neighbours.length > 0 &&
      ` It is very close to ${neighbours.map(({ name }) => name).join(', ')}. Phones cannot tell such neighbours apart, so they do better as one wall.`}
  </Notice>
);

export function Venues() {
  const [search, setSearch] = useState('');
  const [{ editing, importing, saved }, show] = useState({});
  const venues = usePages('/mod/venues', 'venues', { params: { search } });
  const close = () => show({});
  const columns = {
    Name: ({ name }) => <bdi>{name}</bdi>,
    Coordinates: coordinatesOf,
    Radius: (venue) => `${venue.radius_m} m`,
    State: ({ active }) => (active ? 'Active' : 'Inactive'),
    Change: (venue) => <button onClick={() => show({ editing: venue })}>Edit</button>,
  };
  if (editing) return <VenueForm venue={editing} onSaved={(answer) => show({ saved: answer })} onCancel={close} />;
  if (importing) return <VenueImport onClose={close} />;
  return (
    <>
      <div className="row fields">
        <Field
          label="Search by name"
          type="search"
          value={search}
          onChange={(event) => setSearch(event.target.value)}
        />
        <button onClick={() => show({ importing: true })}>Import a CSV</button>
        <button className="primary" onClick={() => show({ editing: NEW_VENUE })}>
          New venue
        </button>
      </div>
      {saved && <Saved {...saved} />}
      <Table
        query={venues}
        columns={columns}
        empty={search ? 'No venue has that name.' : 'There are no venues yet. Add one, or import a list.'}
      />
    </>
  );
}
