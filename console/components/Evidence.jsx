import { useState } from 'react';
import { when } from '../wording.js';

const Words = ({ label, text, context }) =>
  text && (
    <div className={context ? 'words' : 'words reported'}>
      {label && <p className="faint">{label}</p>}
      <p dir="auto">{text}</p>
    </div>
  );

function Photo({ url }) {
  const [failed, setFailed] = useState(false);
  if (failed)
    return <p className="notice warning">The reported photo did not load. Reload the page before deciding.</p>;
  return (
    <a href={url} target="_blank" rel="noreferrer">
      <img src={url} alt="Reported photo. Opens at full size." onError={() => setFailed(true)} />
    </a>
  );
}

/** The copy that a report made of a post, a comment in its thread, a profile or some messages. */
export const Evidence = ({ copy }) => (
  <blockquote className="stack">
    <Words label="Under the post" text={copy.post_text} context />
    <Words label="In reply to" text={copy.parent_text} context />
    <Words label={'post_text' in copy && 'Reported comment'} text={copy.text} />
    <Words label="First name" text={copy.first_name} />
    <Words label="Line" text={copy.line} />
    {copy.photo && <Photo key={copy.photo.url} url={copy.photo.url} />}
    {copy.messages?.length === 0 && <p className="faint">The chat had no messages.</p>}
    {copy.messages?.map(({ from, text, sent_at: sentAt }, index) => (
      <Words
        key={index}
        label={`${from === 'reporter' ? 'Reporter' : 'Reported person'} · ${when(sentAt)}`}
        text={text}
        context={from === 'reporter'}
      />
    ))}
  </blockquote>
);
