import { millisecondsInHour } from 'date-fns/constants';

import { LIST_TOPICS, RARE_SENTENCE, SAMPLE_LABELS, TEXT_TOPICS } from './sampleText';
import { putNotes } from '../../src/db/noteWrites';
import { upsertRows } from '../../src/db/upsert';
import { splitIntoBatches } from '../../src/model/collections';
import { DEFAULT_ATTRIBUTES, type Draft, type Note } from '../../src/model/note';
import type { ServiceContext } from '../../src/services/context';

const RARE_NOTE_COUNT = 10;

/** A Lehmer generator, so that one seed always gives the same notes. */
class SeededRandom {
  constructor(private state: number) {}

  pickInteger(bound: number): number {
    this.state = (this.state * 48_271) % 2_147_483_647;
    return this.state % bound;
  }

  pickElement<Value>(values: readonly Value[]): Value {
    return values[this.pickInteger(values.length)] as Value;
  }

  rotateElements<Value>(values: readonly Value[]): Value[] {
    const index = this.pickInteger(values.length);
    return [...values.slice(index), ...values.slice(0, index)];
  }
}

function buildDraft(random: SeededRandom, extraLines: string[], createId: () => string): Draft {
  if (random.pickInteger(10) < 7) {
    const { titles, sentences } = random.pickElement(TEXT_TOPICS);
    const body = [...random.rotateElements(sentences), ...extraLines].join(' ');
    return { title: random.pickElement(titles), content: { type: 'text', body } };
  }

  const topic = random.pickElement(LIST_TOPICS);
  const lines = [
    ...random.rotateElements(topic.items).slice(0, 6 + random.pickInteger(5)),
    ...extraLines,
  ];
  const items = lines.map((text) => ({
    id: createId(),
    text,
    checked: random.pickInteger(3) === 0,
  }));
  return { title: random.pickElement(topic.titles), content: { type: 'checklist', items } };
}

/**
 * Fills an empty database: 70% text notes of about 400 characters and 30% checklists of 6 to 10
 * items. 60% have the first label, 40% have a color, and every 50th is pinned.
 * Resolves to false, and changes nothing, if the database is not empty.
 */
export function insertSampleNotes(
  { database, device }: ServiceContext,
  noteCount: number,
  seed: number,
): Promise<boolean> {
  const random = new SeededRandom(seed);
  const { createId } = device.crypto;

  return database.write(async (transaction) => {
    const existingRows = await transaction.query(
      'SELECT 1 FROM notes UNION ALL SELECT 1 FROM labels LIMIT 1',
    );
    if (existingRows.length > 0) return false;

    const { now, installId } = transaction;
    const labels = SAMPLE_LABELS.map((name) => ({
      id: createId(),
      name,
      name_key: name.toLowerCase(),
      created_at: now,
    }));
    await upsertRows(transaction, 'labels', labels);
    transaction.change.tables.add('labels');

    const notes = Array.from({ length: noteCount }, (_, index): Note => {
      const editedAt = now - (index + 1) * millisecondsInHour;
      const isRare = (index + 1) % Math.max(10, Math.floor(noteCount / RARE_NOTE_COUNT)) === 0;
      return {
        ...DEFAULT_ATTRIBUTES,
        ...buildDraft(random, isRare ? [RARE_SENTENCE] : [], createId),
        id: createId(),
        colorId: random.pickInteger(10) < 4 ? 1 + random.pickInteger(11) : 0,
        pinned: index % 50 === 0,
        labelIds: labels
          .filter((_label, labelIndex) => random.pickInteger(100) < (labelIndex === 0 ? 60 : 4))
          .map((label) => label.id),
        locked: false,
        purged: false,
        createdAt: editedAt - random.pickInteger(500) * millisecondsInHour,
        updatedAt: editedAt,
        editedAt,
        versionVector: { [installId]: 1 },
        textRevision: `${installId}:1`,
        dateRevision: `${installId}:1`,
      };
    });
    for (const batch of splitIntoBatches(notes, 1_000)) await putNotes(transaction, batch);
    return true;
  });
}
