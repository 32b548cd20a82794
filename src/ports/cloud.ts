import type { Unsubscribe } from './system';
import type { SuggestionRequest } from '../model/assistant';
import type { NoteType } from '../model/note';

export interface Account {
  uid: string;
  email: string;
}

export interface AccountApi {
  /** Calls the listener with the restored session first. */
  onAccountChange(listener: (account: Account | null) => void): Unsubscribe;
  signUp(email: string, password: string): Promise<void>;
  signIn(email: string, password: string): Promise<void>;
  signOut(): Promise<void>;
  sendPasswordReset(email: string): Promise<void>;
  confirmPassword(password: string): Promise<void>;
  deleteAccount(): Promise<void>;
}

/** A note's document, less `updatedAt`, which the server sets. */
export interface NoteDocument {
  id: string;
  type: NoteType;
  syncVersion: number;
  payload: string;
}

/** The data key, encrypted under a key derived from the backup password. */
export interface KeyDocument {
  keyId: string;
  salt: string;
  rounds: number;
  wrappedKey: string;
}

export interface DocumentPage {
  documents: NoteDocument[];
  /** The newest server time in the page, or 0. */
  newestTime: number;
  readNextPage: (() => Promise<DocumentPage>) | null;
}

/** One user's cloud copy. A write that the rules refuse rejects with the code `cloudRefused`. */
export interface CloudStore {
  /** Resolves to null only if the server says that there is none. */
  readKey(): Promise<KeyDocument | null>;
  writeKey(document: KeyDocument): Promise<void>;
  readChanges(sinceServerTime: number): Promise<DocumentPage>;
  readDocument(noteId: string): Promise<NoteDocument | null>;
  /** All or nothing. Each `syncVersion` must be one above the stored one. */
  writeDocuments(documents: readonly NoteDocument[]): Promise<void>;
  eraseAll(): Promise<void>;
}

export interface Cloud {
  accounts: AccountApi;
  openStore(uid: string): CloudStore;
  requestSuggestion(request: SuggestionRequest): Promise<string>;
}
