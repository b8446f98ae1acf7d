import { useState } from 'react';
import { PROMPTS_BEFORE_REPEAT } from '../../rules/limits.js';
import { Field, Form, Tick } from '../components/Form.jsx';
import { Table } from '../components/Listing.jsx';
import { Notice } from '../components/Notice.jsx';
import { useRead, useSave } from '../services/queries.js';
import { counted } from '../wording.js';

function PromptForm({ prompt, onClose }) {
  const save = useSave('/mod/prompts', { onSuccess: onClose });
  const submit = ({ photo, active, ...texts }) =>
    save.mutate({ id: prompt.id, ...texts, kind: photo ? 'photo' : 'text', active: Boolean(active) });
  return (
    <Form action="Save" mutation={save} onSubmit={submit} onCancel={onClose}>
      <Field label="English" name="text_en" defaultValue={prompt.text_en} required autoFocus />
      <Field label="Arabic" name="text_ar" defaultValue={prompt.text_ar} required dir="rtl" />
      <Tick label="Asks for a photo" name="photo" defaultChecked={prompt.kind === 'photo'} />
      <Tick label="Active (untick to retire it)" name="active" defaultChecked={prompt.active} />
    </Form>
  );
}

export function Prompts() {
  const query = useRead('/mod/prompts');
  const [editing, setEditing] = useState(null);
  const prompts = query.data?.prompts ?? [];
  const activeCount = prompts.filter(({ active }) => active).length;
  const columns = {
    English: (prompt) => prompt.text_en,
    Arabic: (prompt) => prompt.text_ar,
    Kind: ({ kind }) => (kind === 'photo' ? 'Photo' : 'Text'),
    State: ({ active }) => (active ? 'Active' : 'Retired'),
    Change: (prompt) => <button onClick={() => setEditing(prompt)}>Edit</button>,
  };
  if (editing) return <PromptForm prompt={editing} onClose={() => setEditing(null)} />;
  return (
    <>
      <div className="row">
        <h2 className="grow">{query.isSuccess ? counted(activeCount, 'active prompt') : 'Prompts'}</h2>
        <button className="primary" onClick={() => setEditing({ active: true })}>
          New prompt
        </button>
      </div>
      {query.isSuccess && activeCount <= PROMPTS_BEFORE_REPEAT && (
        <Notice warning>
          With fewer than {PROMPTS_BEFORE_REPEAT + 1} active, walls repeat their prompts too soon.
        </Notice>
      )}
      <Table query={query} items={prompts} columns={columns} empty="There are no prompts. Add one." />
    </>
  );
}
