import type { ServiceContext } from './context';
import { PAGE_SIZE } from '../db/noteLists';
import { readNotes, readSummaries } from '../db/noteReads';
import { readMatchingIds, type SearchCriteria } from '../db/search';
import { indexById } from '../model/collections';
import { getContentText, getPublicContent } from '../model/note';
import { buildHighlights, type Highlights } from '../model/search';
import type { NoteSummary } from '../model/summary';
import { LockedTextIndex } from './lock/lockedTextIndex';

export interface SearchResult {
  note: NoteSummary;
  highlights: Highlights;
}

export interface SearchPage {
  results: SearchResult[];
  /** The matches after this page. */
  remainingIds: string[];
}

export class SearchService {
  private readonly lockedTexts: LockedTextIndex;

  constructor(private readonly context: ServiceContext) {
    this.lockedTexts = new LockedTextIndex(context);
  }

  /** If `signal` aborts while the search waits in the queue, the scan is skipped. */
  async searchNotes(criteria: SearchCriteria, signal?: AbortSignal): Promise<SearchPage> {
    const { database } = this.context;
    const lockedMatchIds = (await this.lockedTexts.getTexts())
      .filter(({ searchText }) => criteria.terms.every((term) => searchText.includes(term)))
      .map(({ id }) => id);
    const noteIds = await database.read(async (reader) =>
      signal?.aborted ? [] : readMatchingIds(reader, criteria, lockedMatchIds, database.getTime()),
    );
    return this.loadPage(noteIds, criteria.terms);
  }

  async loadPage(noteIds: readonly string[], terms: readonly string[]): Promise<SearchPage> {
    const pageIds = noteIds.slice(0, PAGE_SIZE);
    const { summaries, notes } = await this.context.database.read(async (reader) => ({
      summaries: indexById(await readSummaries(reader, pageIds)),
      notes: terms.length > 0 ? await readNotes(reader, pageIds) : [],
    }));

    const textsById = new Map(
      (await this.lockedTexts.getTexts()).map(({ id, text }) => [id, text]),
    );
    for (const note of notes) {
      const content = getPublicContent(note);
      if (content) textsById.set(note.id, getContentText(content));
    }

    const results = pageIds.flatMap((noteId) => {
      const note = summaries.get(noteId);
      if (!note) return [];
      return [
        { note, highlights: buildHighlights(note.title, textsById.get(noteId) ?? '', terms) },
      ];
    });
    return { results, remainingIds: noteIds.slice(PAGE_SIZE) };
  }
}
