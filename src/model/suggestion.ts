import { buildContent } from './draft';
import { formatContent } from './listText';
import type { Draft } from './note';

export interface Suggestion {
  text: string;
  makesChecklist: boolean;
}

export function applySuggestion(
  draft: Draft,
  suggestion: Suggestion,
  mode: 'replace' | 'insertBelow',
  createId: () => string,
): Draft {
  const type = suggestion.makesChecklist ? 'checklist' : draft.content.type;
  const text =
    mode === 'replace' ? suggestion.text : `${formatContent(draft.content)}\n\n${suggestion.text}`;
  return { title: draft.title, content: buildContent(type, text, createId) };
}
