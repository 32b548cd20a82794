// Lite, because offline the full SDK never settles a write and answers a query with "no documents".
import {
  collection,
  doc,
  type DocumentSnapshot,
  deleteDoc,
  type Firestore,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  startAfter,
  Timestamp,
  where,
  writeBatch,
} from 'firebase/firestore/lite';
import { z } from 'zod';

import { callFirebase } from './callFirebase';
import { passwordParamsSchema } from '../model/portableNote';
import type { CloudStore, DocumentPage } from '../ports/cloud';

const PAGE_SIZE = 250;

const noteDocumentSchema = z.object({
  id: z.string(),
  type: z.enum(['text', 'checklist']),
  syncVersion: z.int(),
  payload: z.string(),
});

const keyDocumentSchema = passwordParamsSchema.extend({
  keyId: z.string(),
  wrappedKey: z.string(),
});

export function createCloudStore(firestore: Firestore, uid: string): CloudStore {
  const notes = collection(firestore, 'users', uid, 'notes');
  const keyReference = doc(firestore, 'users', uid, 'meta', 'key');

  async function readPage(
    sinceServerTime: number,
    previousLast?: DocumentSnapshot,
  ): Promise<DocumentPage> {
    const changes = query(
      notes,
      where('updatedAt', '>', Timestamp.fromMillis(sinceServerTime)),
      orderBy('updatedAt'),
      limit(PAGE_SIZE),
    );
    // The documents of a batch share a timestamp, so a page continues from a snapshot.
    const { docs } = await callFirebase(
      getDocs(previousLast ? query(changes, startAfter(previousLast)) : changes),
    );
    const last = docs.at(-1);

    return {
      documents: docs.map((snapshot) => noteDocumentSchema.parse(snapshot.data())),
      newestTime: last ? (last.get('updatedAt') as Timestamp).toMillis() : 0,
      readNextPage: docs.length === PAGE_SIZE ? () => readPage(sinceServerTime, last) : null,
    };
  }

  async function eraseNotes(): Promise<void> {
    const { docs } = await callFirebase(getDocs(query(notes, limit(PAGE_SIZE))));
    if (docs.length === 0) return;

    const batch = writeBatch(firestore);
    docs.forEach((snapshot) => batch.delete(snapshot.ref));
    await callFirebase(batch.commit());
    await eraseNotes();
  }

  return {
    async readKey() {
      const snapshot = await callFirebase(getDoc(keyReference));
      return snapshot.exists() ? keyDocumentSchema.parse(snapshot.data()) : null;
    },

    writeKey: (document) => callFirebase(setDoc(keyReference, document)),

    readChanges: (sinceServerTime) => readPage(sinceServerTime),

    async readDocument(noteId) {
      const snapshot = await callFirebase(getDoc(doc(notes, noteId)));
      return snapshot.exists() ? noteDocumentSchema.parse(snapshot.data()) : null;
    },

    async writeDocuments(documents) {
      const batch = writeBatch(firestore);
      documents.forEach((document) =>
        batch.set(doc(notes, document.id), { ...document, updatedAt: serverTimestamp() }),
      );
      await callFirebase(batch.commit());
    },

    // The key goes last, so that an interrupted erase leaves no note without its key.
    async eraseAll() {
      await eraseNotes();
      await callFirebase(deleteDoc(keyReference));
    },
  };
}
