import { when } from '../wording.js';

const Words = ({ label, text }) =>
  text && (
    <div>
      {label && <p className="faint">{label}</p>}
      <p dir="auto">{text}</p>
    </div>
  );

/** The copy that a report made of a post, a comment in its thread, a profile or some messages. */
export const Evidence = ({ copy }) => (
  <blockquote className="stack">
    <Words label="Under the post" text={copy.post_text} />
    <Words label="In reply to" text={copy.parent_text} />
    <Words label={'post_text' in copy && 'Reported comment'} text={copy.text} />
    <Words label="First name" text={copy.first_name} />
    <Words label="Line" text={copy.line} />
    {copy.photo && <img src={copy.photo.url} alt="Reported photo" />}
    {copy.messages?.length === 0 && <p className="faint">The chat had no messages.</p>}
    {copy.messages?.map(({ from, text, sent_at: sentAt }, index) => (
      <Words
        key={index}
        label={`${from === 'reporter' ? 'Reporter' : 'Reported person'} · ${when(sentAt)}`}
        text={text}
      />
    ))}
  </blockquote>
);
