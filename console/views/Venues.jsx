import { useState } from 'react';
import { TEXT_LIMITS, VENUE_RADIUS_M } from '../../rules/limits.js';
import { NEIGHBOUR_M } from '../../rules/moderation.js';
import { isolate } from '../../rules/text.js';
import { Editor } from '../components/Editor.jsx';
import { Field, Tick } from '../components/Form.jsx';
import { Table, Tag, Typed } from '../components/Listing.jsx';
import { Empty, Notice } from '../components/Notice.jsx';
import { open, remember, usePlace } from '../services/place.js';
import { usePages } from '../services/queries.js';
import { VenueImport } from './VenueImport.jsx';

const NEW_VENUE = { radius_m: VENUE_RADIUS_M.default, active: true };
const coordinatesOf = (venue) => `${venue.lat}, ${venue.lng}`;
const toBody = (fields) => ({ ...fields, radius_m: Number(fields.radius_m), active: Boolean(fields.active) });

const COLUMNS = {
  Name: ({ name }) => <Typed>{name}</Typed>,
  Coordinates: ({ lat, lng }) => <span className="unbroken">{`${lat.toFixed(5)}, ${lng.toFixed(5)}`}</span>,
  Radius: (venue) => <span className="unbroken">{venue.radius_m} m</span>,
  State: ({ active }) => (active ? 'Active' : <Tag tone="warning">Inactive</Tag>),
  Change: (venue) => (
    <button
      aria-label={`Edit ${venue.name}`}
      onClick={() => open({ editing: { ...venue, coordinates: coordinatesOf(venue) } })}
    >
      Edit
    </button>
  ),
};

const VenueEditor = ({ onSaved }) => (
  <Editor noun="venue" path="/mod/venues" toBody={toBody} onSaved={onSaved}>
    {(first) => (
      <>
        <Field label="Name" name="name" defaultValue={first.name} required autoFocus />
        <Field
          label="Coordinates (latitude, longitude)"
          name="coordinates"
          defaultValue={first.coordinates}
          placeholder="30.0444, 31.2357"
          invalid="Paste two numbers in decimal degrees, latitude first, like 30.0444, 31.2357."
          dir="ltr"
          required
        />
        <Field
          label={`Radius (${VENUE_RADIUS_M.min} to ${VENUE_RADIUS_M.max} m)`}
          name="radius_m"
          type="number"
          min={VENUE_RADIUS_M.min}
          max={VENUE_RADIUS_M.max}
          defaultValue={first.radius_m}
          required
        />
        <Tick label="Active (untick to close its wall)" name="active" defaultChecked={Boolean(first.active)} />
      </>
    )}
  </Editor>
);

const Saved = ({ venue, neighbours }) => (
  <Notice warning={neighbours.length > 0}>
    Saved {isolate(venue.name)}.
    {neighbours.length > 0 &&
      ` It is within ${NEIGHBOUR_M} m of ${neighbours.map(({ name }) => isolate(name)).join(', ')}. Phones cannot tell such neighbours apart, so keep one active as the wall for all.`}
  </Notice>
);

function VenueList({ search = '', saved }) {
  const venues = usePages('/mod/venues', 'venues', { params: { search } });
  const empty = search ? (
    <Empty sign="?" title="No venue has that name">
      Try a shorter part of it, or its name in the other language.
    </Empty>
  ) : (
    <Empty sign="+" title="There are no venues yet">
      Add one, or import a list.
    </Empty>
  );
  function find(event) {
    event.preventDefault();
    remember({ search: event.currentTarget.elements.search.value });
  }
  return (
    <>
      <div className="row">
        <h2 className="grow">Venues</h2>
        <button onClick={() => open({ importing: true })}>Import a CSV</button>
        <button className="primary" onClick={() => open({ editing: NEW_VENUE })}>
          New venue
        </button>
      </div>
      <form role="search" className="row fields" onSubmit={find}>
        <Field
          label="Search by name"
          name="search"
          type="search"
          defaultValue={search}
          maxLength={TEXT_LIMITS.venueName}
          onChange={({ target }) => target.value === '' && remember({ search: '' })}
        />
        <button>Search</button>
      </form>
      <div className="pinned">{saved && <Saved {...saved} />}</div>
      <Table query={venues} columns={COLUMNS} empty={empty} />
    </>
  );
}

export function Venues() {
  const { editing, importing, search, openedAt } = usePlace();
  const [saved, setSaved] = useState(null);
  if (editing) return <VenueEditor onSaved={setSaved} />;
  return importing ? <VenueImport /> : <VenueList key={openedAt} search={search} saved={saved} />;
}
