import { createAiSuggest } from '../../functions/src/aiSuggest';
import type { SuggestionRequest } from '../../src/model/assistant';

function tidySentence(sentence: string): string {
  const capitalized = sentence.replace(/\p{L}/u, (letter) => letter.toUpperCase());
  return /[.!?]$/.test(capitalized) ? capitalized : `${capitalized}.`;
}

/** Stands in for a language model with simple string rules. It calls nothing. */
async function generateStandInSuggestion({
  action,
  text,
  prompt,
}: SuggestionRequest): Promise<string> {
  const sentences = text.trim().split(/(?<=[.!?])\s+|\s*\n\s*/);
  const separator = text.includes('\n') ? '\n' : ' ';

  switch (action) {
    case 'shorten':
      return sentences.slice(0, Math.ceil(sentences.length / 2)).join(separator);
    case 'checklist':
      return sentences
        .map((sentence) => sentence.replace(/^(?![☐☑])/, '☐ ').replace(/\.$/, ''))
        .join('\n');
    case 'custom':
      return `${text}\n\n(The stand-in model was asked: ${prompt})`;
    default:
      return sentences.map(tidySentence).join(separator);
  }
}

// No secret is declared, because the emulator would then call Secret Manager.
export const aiSuggest = createAiSuggest(generateStandInSuggestion);
