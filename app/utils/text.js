import { TEXT_LIMITS } from '../../rules/limits';
import { refusalMessage } from '../../rules/refusals';
import { cleanText, textProblem } from '../../rules/text';
import { i18n } from '../locales';

/** The server's sentence for a refusal code, for a rule that the app checks before sending. */
export const explain = (code, values) => refusalMessage(code, i18n.language, values);

/** Typed text as the server will store it, with its `problem` code and `error` sentence if it would be refused. */
export function readText(kind, typed) {
  const text = cleanText(kind, typed);
  const problem = textProblem(kind, text);
  return { text, problem, error: problem && explain(problem, { max: TEXT_LIMITS[kind] }) };
}
