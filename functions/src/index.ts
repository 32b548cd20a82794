import { defineSecret, defineString } from 'firebase-functions/params';

import { createAiSuggest } from './aiSuggest';
import { requestChatCompletion } from './chatCompletions';

const url = defineString('AI_ENDPOINT_URL', {
  description: 'The full address of a chat-completions endpoint',
});
const model = defineString('AI_MODEL', { description: 'The model name that the endpoint expects' });
const apiKey = defineSecret('AI_API_KEY');

export const aiSuggest = createAiSuggest(
  (request) =>
    requestChatCompletion(
      { url: url.value(), model: model.value(), apiKey: apiKey.value() },
      request,
    ),
  { secrets: [apiKey] },
);
