import type { Cipher } from '../../crypto/cipher';
import { getNoteType } from '../../model/note';
import { parseJson, type PortableNote, portableNoteSchema } from '../../model/portableNote';
import type { NoteDocument } from '../../ports/cloud';

const FORMAT = 1;

export interface DataKey {
  uid: string;
  keyId: string;
  key: string;
}

/** A payload is `<format>.<key id>.<ciphertext>`, bound to its user, note and version. */
export class PayloadCodec {
  private readonly prefix: string;

  constructor(
    private readonly cipher: Cipher,
    private readonly dataKey: DataKey,
  ) {
    this.prefix = `${FORMAT}.${dataKey.keyId}.`;
  }

  async encryptNote(note: PortableNote, syncVersion: number): Promise<NoteDocument> {
    const json = JSON.stringify(portableNoteSchema.parse(note));
    const ciphertext = await this.cipher.encryptText(
      this.dataKey.key,
      json,
      this.buildAssociatedText(note.id, syncVersion),
    );
    return {
      id: note.id,
      type: getNoteType(note.content),
      syncVersion,
      payload: this.prefix + ciphertext,
    };
  }

  /** Returns null for a newer format, another key, or a payload that fails to decrypt. */
  async decryptNote({ id, syncVersion, payload }: NoteDocument): Promise<PortableNote | null> {
    if (!payload.startsWith(this.prefix)) return null;

    const json = await this.cipher.decryptText(
      this.dataKey.key,
      payload.slice(this.prefix.length),
      this.buildAssociatedText(id, syncVersion),
    );
    return json === null ? null : parseJson(json, portableNoteSchema);
  }

  private buildAssociatedText(noteId: string, syncVersion: number): string {
    return `${this.dataKey.uid}/${noteId}/${syncVersion}`;
  }
}
