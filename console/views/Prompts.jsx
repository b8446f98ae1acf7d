import { useState } from 'react';
import { PROMPTS_BEFORE_REPEAT } from '../../rules/limits.js';
import { Editor } from '../components/Editor.jsx';
import { Field, Tick } from '../components/Form.jsx';
import { Table, Tag, Typed } from '../components/Listing.jsx';
import { Empty, Notice } from '../components/Notice.jsx';
import { open, usePlace } from '../services/place.js';
import { useRead } from '../services/queries.js';
import { counted } from '../wording.js';

const toBody = ({ photo, active, ...texts }) => ({ ...texts, kind: photo ? 'photo' : 'text', active: Boolean(active) });
const edit = (prompt) => open({ editing: { ...prompt, photo: prompt.kind === 'photo' } });

const COLUMNS = {
  English: (prompt) => <Typed>{prompt.text_en}</Typed>,
  Arabic: (prompt) => <Typed>{prompt.text_ar}</Typed>,
  Kind: ({ kind }) => (kind === 'photo' ? 'Photo' : 'Text'),
  State: ({ active }) => (active ? 'Active' : <Tag tone="warning">Retired</Tag>),
  Change: (prompt) => (
    <button aria-label={`Edit ${prompt.text_en}`} onClick={() => edit(prompt)}>
      Edit
    </button>
  ),
};

const PromptEditor = ({ onSaved }) => (
  <Editor noun="prompt" path="/mod/prompts" toBody={toBody} onSaved={onSaved}>
    {(first) => (
      <>
        <Field label="English" name="text_en" defaultValue={first.text_en} required autoFocus />
        <Field label="Egyptian Arabic" name="text_ar" defaultValue={first.text_ar} required dir="rtl" lang="ar" />
        <Tick label="Asks for a photo" name="photo" defaultChecked={Boolean(first.photo)} />
        <Tick label="Active (untick to retire it)" name="active" defaultChecked={Boolean(first.active)} />
      </>
    )}
  </Editor>
);

export function Prompts() {
  const query = useRead('/mod/prompts');
  const [saved, setSaved] = useState(null);
  const { editing } = usePlace();
  if (editing) return <PromptEditor onSaved={setSaved} />;

  const prompts = query.data?.prompts ?? [];
  const activeCount = prompts.filter(({ active }) => active).length;
  const empty = (
    <Empty sign="+" title="There are no prompts">
      Choose New prompt to write the first.
    </Empty>
  );
  return (
    <>
      <div className="row">
        <h2 className="grow">{query.data ? counted(activeCount, 'active prompt') : 'Prompts'}</h2>
        <button className="primary" onClick={() => edit({ active: true })}>
          New prompt
        </button>
      </div>
      <div className="pinned">
        {saved && (
          <Notice>
            Saved “<Typed>{saved.prompt.text_en}</Typed>”
          </Notice>
        )}
      </div>
      {query.data && activeCount <= PROMPTS_BEFORE_REPEAT && (
        <Notice warning>
          With fewer than {PROMPTS_BEFORE_REPEAT + 1} active, walls repeat their prompts too soon. Add or bring back{' '}
          {PROMPTS_BEFORE_REPEAT + 1 - activeCount} more.
        </Notice>
      )}
      <Table query={query} items={prompts} columns={COLUMNS} empty={empty} />
    </>
  );
}
