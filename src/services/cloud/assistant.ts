import type { CloudConnection } from './cloudConnection';
import {
  MAX_AI_PROMPT_LENGTH,
  MAX_AI_TEXT_LENGTH,
  type SuggestionRequest,
  suggestionRequestSchema,
} from '../../model/assistant';
import { AppError } from '../../model/errors';
import type { Suggestion } from '../../model/suggestion';

export async function requestSuggestion(
  connection: CloudConnection,
  request: SuggestionRequest,
): Promise<Suggestion> {
  const [issue] = suggestionRequestSchema.safeParse(request).error?.issues ?? [];
  if (issue?.path[0] === 'prompt')
    throw new AppError('aiPromptInvalid', { limit: MAX_AI_PROMPT_LENGTH });
  if (issue?.code === 'too_big') throw new AppError('aiTextTooLong', { limit: MAX_AI_TEXT_LENGTH });
  if (issue) throw new AppError('noteEmpty');

  const { cloud } = await connection.requireAccount();
  return {
    text: await cloud.requestSuggestion(request),
    makesChecklist: request.action === 'checklist',
  };
}
