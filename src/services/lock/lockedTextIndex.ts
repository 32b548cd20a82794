import { decryptContent } from './keyring';
import { selectNotes } from '../../db/noteReads';
import { foldText } from '../../model/folding';
import { getContentText } from '../../model/note';
import type { ServiceContext } from '../context';

interface LockedText {
  id: string;
  text: string;
  /** The title and text, folded for search. */
  searchText: string;
}

/** The text of locked notes, for search. It exists only in memory, and only while unlocked. */
export class LockedTextIndex {
  private cachedTexts: Promise<LockedText[]> | null = null;

  constructor(private readonly context: ServiceContext) {
    const clearCache = (): void => void (this.cachedTexts = null);
    context.keyring.store.subscribe(clearCache);
    context.database.subscribe(clearCache);
  }

  getTexts(): Promise<LockedText[]> {
    this.cachedTexts ??= this.decryptTexts();
    return this.cachedTexts;
  }

  private async decryptTexts(): Promise<LockedText[]> {
    const { cipher, database, keyring } = this.context;
    if (!keyring.isUnlocked) return [];

    const keySet = keyring.requireKeys();
    const texts: LockedText[] = [];
    for (const note of await database.read((reader) => selectNotes(reader, 'WHERE locked = 1'))) {
      const content = await decryptContent(cipher, keySet, note.content);
      const text = content ? getContentText(content) : '';
      texts.push({ id: note.id, text, searchText: foldText(`${note.title}\n${text}`) });
    }
    return texts;
  }
}
