import { goBack, remember, usePlace } from '../services/place.js';
import { useSave } from '../services/queries.js';
import { Form } from './Form.jsx';

const DRAFT_KEY = 'hena.console.draft';

/**
 * The form for the item that the history entry is `editing`. The tab keeps the draft, so that neither Back nor
 * a reload loses it. `children` is given the fields' first values, and `toBody` turns the fields into the request.
 */
export function Editor({ noun, path, toBody, onSaved, children }) {
  const { editing, openedAt } = usePlace();
  const draft = JSON.parse(sessionStorage.getItem(DRAFT_KEY));
  const save = useSave(path);
  const submit = (fields) =>
    save.mutate(
      { id: editing.id, ...toBody(fields) },
      {
        onSuccess(answer) {
          onSaved(answer);
          // Forward must not offer to save the same draft twice.
          remember({ editing: null });
          goBack();
        },
      },
    );
  return (
    <Form
      title={`${editing.id ? 'Edit' : 'New'} ${noun}`}
      action="Save"
      mutation={save}
      onSubmit={submit}
      onDraft={(fields) => sessionStorage.setItem(DRAFT_KEY, JSON.stringify({ openedAt, fields }))}
      onCancel={goBack}
    >
      {children(draft?.openedAt === openedAt ? draft.fields : editing)}
    </Form>
  );
}
