import { AppError } from '../../src/model/errors';

const PAGE_SIZE = 2;

/** Firestore's compare-and-set and paging in memory, for tests that need thousands of syncs. */
export class MemoryCloud {
  readonly documents = new Map();
  keyDocument = null;
  serverTime = 1;

  /** `aroundCall` wraps each of one phone's calls, to inject faults before or after it. */
  connectPhone(aroundCall = (call, _name) => call()) {
    const store = {
      readKey: () => this.keyDocument,
      writeKey: (document) => void (this.keyDocument = document),
      readChanges: (sinceTime) =>
        readPage([...this.documents.values()].filter(({ time }) => time > sinceTime)),
      readDocument: (noteId) => this.documents.get(noteId) ?? null,
      writeDocuments: (documents) => this.writeDocuments(documents),
    };

    const readPage = (documents) => ({
      documents: documents.slice(0, PAGE_SIZE),
      newestTime: documents.slice(0, PAGE_SIZE).at(-1)?.time ?? 0,
      readNextPage:
        documents.length > PAGE_SIZE
          ? async () => aroundCall(() => readPage(documents.slice(PAGE_SIZE)), 'readNextPage')
          : null,
    });

    const wrappedStore = Object.fromEntries(
      Object.entries(store).map(([name, call]) => [
        name,
        async (argument) => aroundCall(() => call(argument), name),
      ]),
    );

    function onAccountChange(listener) {
      listener({ uid: 'user', email: 'user@example.com' });
      return () => {};
    }
    return { accounts: { onAccountChange }, openStore: () => wrappedStore };
  }

  private writeDocuments(documents) {
    const isStale = ({ id, syncVersion }) =>
      this.documents.has(id) && this.documents.get(id).syncVersion + 1 !== syncVersion;
    if (documents.some(isStale)) throw new AppError('cloudRefused');

    this.serverTime += 25_000;
    for (const document of documents) {
      // Deleting first keeps the map in order of server time.
      this.documents.delete(document.id);
      this.documents.set(document.id, { ...document, time: this.serverTime });
    }
  }
}
