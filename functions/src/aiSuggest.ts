import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import {
  type CallableFunction,
  type CallableOptions,
  HttpsError,
  onCall,
} from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

import { ModelError } from './chatCompletions';
import {
  DAILY_AI_REQUEST_LIMIT,
  type SuggestionRequest,
  suggestionRequestSchema,
} from '../../src/model/assistant';

/** Counts one request against the user's allowance for the current UTC day. */
async function consumeAllowance(uid: string): Promise<void> {
  const firestore = getFirestore();
  const usageReference = firestore.collection('aiUsage').doc(uid);
  const day = new Date().toISOString().slice(0, 10);

  await firestore.runTransaction(async (transaction) => {
    const usage = (await transaction.get(usageReference)).data();
    const count: number = usage?.day === day ? usage.count : 0;
    if (count >= DAILY_AI_REQUEST_LIMIT) {
      throw new HttpsError(
        'resource-exhausted',
        `The limit of ${DAILY_AI_REQUEST_LIMIT} requests a day is reached.`,
      );
    }
    transaction.set(usageReference, { day, count: count + 1 });
  });
}

export function createAiSuggest(
  generateSuggestion: (request: SuggestionRequest) => Promise<string>,
  options: CallableOptions = {},
): CallableFunction<unknown, Promise<{ suggestion: string }>> {
  initializeApp();

  return onCall({ timeoutSeconds: 30, maxInstances: 10, ...options }, async ({ auth, data }) => {
    if (!auth) throw new HttpsError('unauthenticated', 'The caller is not signed in.');

    const request = suggestionRequestSchema.safeParse(data);
    if (!request.success) {
      const fields = request.error.issues.map((issue) => issue.path.join('.'));
      throw new HttpsError('invalid-argument', `Invalid fields: ${fields.join(', ')}.`);
    }

    await consumeAllowance(auth.uid);
    try {
      return { suggestion: await generateSuggestion(request.data) };
    } catch (error) {
      // Another error's message could quote the response, and with it the note.
      logger.error(
        error instanceof ModelError
          ? error.message
          : `The model request failed with ${error instanceof Error ? error.name : typeof error}.`,
      );
      throw new HttpsError('unavailable', 'The model gave no usable reply.');
    }
  });
}
