import { beforeEach, describe, expect, test } from '@jest/globals';
import { millisecondsInDay } from 'date-fns/constants';

import { launchPhone } from '../support/testPhone';

const REMINDER = { fireAt: Date.UTC(2099, 0, 1), repeat: 'none' };

let phone;

beforeEach(async () => {
  phone = await launchPhone();
});

describe('sorting', () => {
  test('titles ignore case and accents, and numbers sort by value', async () => {
    for (const title of ['Week 10', 'Zebra', 'Éclair', 'Week 2', 'apple'])
      await phone.addNote({ title });
    expect(await phone.listTitles({ sort: 'title' })).toEqual([
      'apple',
      'Éclair',
      'Week 2',
      'Week 10',
      'Zebra',
    ]);
  });

  test('notes without a color come last', async () => {
    for (const [title, colorId] of [
      ['none', 0],
      ['blue', 7],
      ['red', 1],
    ])
      await phone.addNote({ title, colorId });
    expect(await phone.listTitles({ sort: 'color' })).toEqual(['red', 'blue', 'none']);
  });

  describe.each(['edited', 'created', 'title', 'color'])('by %s', (sort) => {
    test('pinned notes come first', async () => {
      await phone.addNote({ title: 'zzz', pinned: true });
      await phone.addNote({ title: 'aaa', colorId: 1 });
      expect(await phone.listTitles({ sort })).toEqual(['zzz', 'aaa']);
    });

    test('a page is read from an index, with no sort step', async () => {
      const [sql] = await phone.recordStatements(() => phone.listTitles({ sort }));
      const plan = JSON.stringify(
        await phone.queryRows(`EXPLAIN QUERY PLAN ${sql}`, 'active', 40, 0),
      );
      expect(plan).toContain(`notes_by_${sort}`);
      expect(plan).not.toContain('TEMP B-TREE');
    });
  });
});

describe('clone', () => {
  test('keeps items and color, and drops pin, reminder and date', async () => {
    const date = { allDay: true, day: '2099-01-01' };
    const noteId = await phone.addNote({
      title: 'Shop',
      list: '☑ tea',
      colorId: 4,
      pinned: true,
      reminder: REMINDER,
      date,
    });

    expect(await phone.readNote(await phone.services.notes.cloneNote(noteId))).toMatchObject({
      title: 'Shop (copy)',
      content: { items: [{ text: 'tea', checked: true }] },
      colorId: 4,
      pinned: false,
      reminder: null,
      date: null,
    });
  });

  test('stays within the title limit', async () => {
    const noteId = await phone.addNote({ title: '😀'.repeat(100) });
    const { title } = await phone.readNote(await phone.services.notes.cloneNote(noteId));
    expect(title).toBe(`${'😀'.repeat(96)} (copy)`);
  });
});

describe('trash', () => {
  test('cancels the reminder, and undo brings it back', async () => {
    const noteId = await phone.addNote({ title: 'Call', reminder: REMINDER });

    const undo = await phone.services.notes.trashNotes([noteId]);
    expect((await phone.readNote(noteId)).reminder).toBeNull();

    await undo();
    expect(await phone.readNote(noteId)).toMatchObject({ deletedAt: null, reminder: REMINDER });
  });

  test('is purged at the first launch after 30 days, and not before', async () => {
    await phone.addNote({ title: 'expired', deletedAt: Date.now() - 30 * millisecondsInDay });
    await phone.addNote({ title: 'kept', deletedAt: Date.now() - 29.9 * millisecondsInDay });

    phone.services.startBackgroundWork();
    expect(await phone.readAllNotes()).toMatchObject([{ title: 'kept' }]);
  });

  test('a permanent delete leaves none of the text', async () => {
    const noteId = await phone.addNote({ title: 'walrus', list: 'walrus' });
    await phone.services.notes.deletePermanently([noteId]);

    const rows = [
      await phone.queryRows('SELECT * FROM notes'),
      await phone.queryRows('SELECT * FROM items'),
    ];
    expect(JSON.stringify(rows)).not.toContain('walrus');
  });
});
