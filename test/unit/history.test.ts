import { describe, expect, jest, test } from '@jest/globals';
import fc from 'fast-check';

import { readVersions } from '../../src/db/versions';
import { joinWithPrevious, moveItem, patchItem, removeItem } from '../../src/model/checklist';
import { convertDraft } from '../../src/model/draft';
import { createHistory, reduceHistory } from '../../src/model/history';
import {
  editBody,
  editItems,
  editItemText,
  editTitle,
  getSessionItems,
} from '../../src/services/editor/commands';
import { launchPhone } from '../support/testPhone';

describe('undo', () => {
  test('any run of edits undoes to the start and redoes to the end', () => {
    const edit = fc.record({
      title: fc.string(),
      pause: fc.nat(2_000),
      burstKey: fc.constantFrom('a', 'b', undefined),
    });

    fc.assert(
      fc.property(fc.array(edit, { maxLength: 400, size: 'max' }), (edits) => {
        const start = { title: 'start' };
        let history = createHistory(start);
        let time = 0;
        for (const { title, pause, burstKey } of edits) {
          time += pause;
          history = reduceHistory(history, { type: 'edit', draft: { title }, time, burstKey });
        }
        const end = history.present;

        while (history.past.length > 0) history = reduceHistory(history, { type: 'undo' });
        expect(history.present).toBe(start);
        while (history.future.length > 0) history = reduceHistory(history, { type: 'redo' });
        expect(history.present).toBe(end);
      }),
    );
  });

  test('typing is undone in bursts, which a pause ends', async () => {
    jest.useFakeTimers();
    const phone = await launchPhone();
    const session = await phone.services.editors.openSession('new', { type: 'text' });
    for (const body of ['a', 'ab']) editBody(session, body);
    await jest.advanceTimersByTimeAsync(1_500);
    for (const body of ['abc', 'abcd']) editBody(session, body);

    session.undoEdit();
    expect(session.draft.content.body).toBe('ab');
  });

  test('after an overwrite was saved, undo saves the original again', async () => {
    const phone = await launchPhone();
    const noteId = await phone.addNote({ body: 'a long letter' });
    await phone.visitNote(noteId, async (session) => {
      editBody(session, 'x');
      await session.autosaver.flushChanges();
      session.undoEdit();
    });
    expect((await phone.readNote(noteId)).content.body).toBe('a long letter');
  });
});

describe('saving', () => {
  const COMMANDS = {
    title: ({ session, text }) => editTitle(session, text),
    body: ({ session, text }) => editBody(session, text),
    item: ({ session, item, text }) => editItemText(session, item?.id, text),
    check: ({ session, items, item }) =>
      editItems(session, patchItem(items, item?.id, { checked: !item?.checked })),
    remove: ({ session, items, item }) => editItems(session, removeItem(items, item?.id)),
    move: ({ session, items, item }) => editItems(session, moveItem(items, item?.id, items[0]?.id)),
    join: ({ session, items, item }) =>
      editItems(session, joinWithPrevious(items, item?.id, true).items),
    convert: ({ session }) => session.editDraft(convertDraft(session.draft, session.createId)),
    color: ({ session, index }) => session.setAttributes({ colorId: index % 12 }),
    undo: ({ session }) => session.undoEdit(),
    redo: ({ session }) => session.redoEdit(),
    flush: ({ session }) => Promise.allSettled([session.autosaver.flushChanges()]),
    diskFault: ({ phone, index }) =>
      phone.simulator.disk.store.setState({ isFull: index % 2 === 0 }),
  };

  test('the database always ends up equal to the editor', async () => {
    const phone = await launchPhone();
    const text = fc.string({ unit: fc.constantFrom('a', 'b', ' ', '\n', '☑', '😀', '"') });
    const step = fc.record({
      command: fc.constantFrom(...Object.keys(COMMANDS)),
      index: fc.nat(),
      text,
    });

    await fc.assert(
      fc.asyncProperty(fc.array(step, { maxLength: 30, size: 'max' }), async (steps) => {
        const noteId = await phone.addNote({ list: 'A\nB\nC' });
        await phone.visitNote(noteId, async (session) => {
          for (const { command, index, text } of steps) {
            const items = getSessionItems(session);
            await COMMANDS[command]({
              phone,
              session,
              items,
              item: items[index % items.length],
              index,
              text,
            });
          }
          phone.simulator.disk.store.setState({ isFull: false });
          await session.autosaver.flushChanges();

          expect(await phone.readNote(noteId)).toMatchObject({
            ...session.draft,
            ...session.state.attributes,
          });
        });
      }),
    );
  });

  test('one letter in a 1,000-item list takes at most six statements and three rows', async () => {
    const phone = await launchPhone();
    const session = await phone.services.editors.openSession(
      await phone.addNote({ list: 'item\n'.repeat(1_000) }),
    );
    const readChangeCount = async () =>
      (await phone.queryRows('SELECT total_changes() AS count'))[0].count;
    const initialChangeCount = await readChangeCount();

    editItemText(session, getSessionItems(session)[500].id, 'items');
    const statements = await phone.recordStatements(() => session.autosaver.flushChanges());

    expect(statements.length).toBeLessThanOrEqual(6);
    expect((await readChangeCount()) - initialChangeCount).toBe(3);
  });
});

test('earlier versions hold the text before each of the last ten visits that changed it', async () => {
  const phone = await launchPhone();
  const noteId = await phone.addNote({ body: '0' });
  for (let visit = 1; visit <= 12; visit++) {
    await phone.visitNote(noteId, async (session) => {
      editBody(session, 'intermediate');
      await session.autosaver.flushChanges();
      editBody(session, String(visit));
    });
    await phone.visitNote(noteId, (session) => session.setAttributes({ pinned: true }));
  }

  const versions = await phone.services.database.read((reader) => readVersions(reader, noteId));
  expect(versions.map(({ draft }) => Number(draft.content.body))).toEqual([
    11, 10, 9, 8, 7, 6, 5, 4, 3, 2,
  ]);
});
