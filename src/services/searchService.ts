import type { ServiceContext } from './context';
import { readMatches, readMatchingRowIds, type SearchCriteria } from '../db/search';
import { getContentText, getPublicContent } from '../model/note';
import { buildHighlights, type Highlights } from '../model/search';
import type { NoteSummary } from '../model/summary';
import { LockedTextIndex } from './lock/lockedTextIndex';

/** Small, because each result reads its whole note to build a snippet. */
const PAGE_SIZE = 15;

export interface SearchResult {
  note: NoteSummary;
  highlights: Highlights;
}

export interface SearchPage {
  results: SearchResult[];
  /** The matches after this page. */
  remainingRowIds: number[];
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
    const rowIds = await database.read(async (reader) =>
      signal?.aborted
        ? []
        : readMatchingRowIds(reader, criteria, lockedMatchIds, database.getTime()),
    );
    return this.loadPage(rowIds, criteria.terms);
  }

  async loadPage(rowIds: readonly number[], terms: readonly string[]): Promise<SearchPage> {
    const pageRowIds = rowIds.slice(0, PAGE_SIZE);
    const { summaries, notes } = await this.context.database.read((reader) =>
      readMatches(reader, pageRowIds),
    );

    const textsById = new Map(
      (await this.lockedTexts.getTexts()).map(({ id, text }) => [id, text]),
    );
    for (const note of notes) {
      const content = getPublicContent(note);
      if (content) textsById.set(note.id, getContentText(content));
    }

    const results = summaries.map((note) => ({
      note,
      highlights: buildHighlights(note.title, textsById.get(note.id) ?? '', terms),
    }));
    return { results, remainingRowIds: rowIds.slice(PAGE_SIZE) };
  }
}
