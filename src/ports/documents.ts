import type { Bytes } from './crypto';

export interface PickedDocument {
  byteCount: number;
  readBytes(): Promise<Bytes>;
}

/** Files in a location that the user chooses. */
export interface DocumentPort {
  /** Resolves to false if the user cancels. */
  saveDocument(fileName: string, bytes: Bytes): Promise<boolean>;
  /** Resolves to null if the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}
