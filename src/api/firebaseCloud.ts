import type { FirebaseApp } from 'firebase/app';
import type { Auth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore/lite';
import { getFunctions, httpsCallable } from 'firebase/functions';
import { z } from 'zod';

import { createAccountApi } from './accounts';
import { callFirebase, REQUEST_TIMEOUT_MS } from './callFirebase';
import { createCloudStore } from './cloudStore';
import type { Cloud } from '../ports/cloud';

const suggestionResponseSchema = z.object({ suggestion: z.string().regex(/\S/) });

/** The entry point initialises `app` and `auth`, since it knows the project and the persistence. */
export function createFirebaseCloud(app: FirebaseApp, auth: Auth): Cloud {
  return {
    accounts: createAccountApi(auth),
    openStore: (uid) => createCloudStore(getFirestore(app), uid),

    requestSuggestion(request) {
      const response = httpsCallable(getFunctions(app), 'aiSuggest', {
        timeout: REQUEST_TIMEOUT_MS,
      })(request);
      return callFirebase(
        response.then(({ data }) => suggestionResponseSchema.parse(data).suggestion),
        'aiUnavailable',
      );
    },
  };
}
