import { z } from 'zod';

const AI_ACTIONS = ['improve', 'shorten', 'fixGrammar', 'checklist', 'custom'] as const;
export const MAX_AI_TEXT_LENGTH = 8_000;
export const MAX_AI_PROMPT_LENGTH = 500;
export const DAILY_AI_REQUEST_LIMIT = 50;

/** The input of the `aiSuggest` function. The app and the server both check it with this. */
export const suggestionRequestSchema = z
  .object({
    action: z.enum(AI_ACTIONS),
    text: z.string().max(MAX_AI_TEXT_LENGTH).regex(/\S/),
    prompt: z.string().max(MAX_AI_PROMPT_LENGTH).nullish(),
  })
  .refine(({ action, prompt }) => action !== 'custom' || /\S/.test(prompt ?? ''), {
    path: ['prompt'],
  });

export type SuggestionRequest = z.infer<typeof suggestionRequestSchema>;
