import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, jest, test } from '@jest/globals';

import {
  editBody,
  editItemText,
  editTitle,
  getSessionItems,
} from '../../src/services/editor/commands';
import { launchPhone } from '../support/testPhone';

let phone;
let session;

async function readBodies() {
  return (await phone.readAllNotes()).map((note) => note.content.body);
}

async function leaveEditor() {
  phone.services.editors.releaseSession(session);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await launchPhone();
  session = await phone.services.editors.openSession(randomUUID(), { type: 'text' });
});

describe('timing', () => {
  test('saves 800 ms after the last keystroke', async () => {
    editBody(session, 'a');
    await jest.advanceTimersByTimeAsync(799);
    expect(await readBodies()).toEqual([]);

    await jest.advanceTimersByTimeAsync(1);
    expect(await readBodies()).toEqual(['a']);
  });

  test('non-stop typing is never more than two seconds ahead of the database', async () => {
    for (let keyCount = 1; keyCount * 300 <= 20_000; keyCount++) {
      editBody(session, 'a'.repeat(keyCount));
      await jest.advanceTimersByTimeAsync(300);

      const [savedBody = ''] = await readBodies();
      expect((keyCount - savedBody.length) * 300).toBeLessThanOrEqual(2_000);
    }
  });

  test('saves on going to the background', async () => {
    editBody(session, 'a');
    phone.simulator.system.setActivity('background');
    await jest.advanceTimersByTimeAsync(0);
    expect(await readBodies()).toEqual(['a']);
  });

  test('text typed during a slow save is not marked saved, and is kept', async () => {
    phone.simulator.disk.store.setState({ commitDelayMs: 500 });
    editBody(session, 'milk');
    await jest.advanceTimersByTimeAsync(100);
    editBody(session, 'milk eggs');
    await jest.advanceTimersByTimeAsync(450);
    expect(session.state.saveStatus).toBe('saving');

    await leaveEditor();
    await jest.advanceTimersByTimeAsync(1_000);
    expect(await readBodies()).toEqual(['milk eggs']);
  });

  test('text, pin and color changed within 800 ms are all kept', async () => {
    editBody(session, 'a');
    session.setAttributes({ pinned: true });
    session.setAttributes({ colorId: 7 });
    await leaveEditor();
    expect(await phone.readAllNotes()).toMatchObject([
      { content: { body: 'a' }, pinned: true, colorId: 7 },
    ]);
  });
});

describe('a full disk', () => {
  beforeEach(async () => {
    phone.simulator.disk.store.setState({ isFull: true });
    editBody(session, 'milk');
    await jest.advanceTimersByTimeAsync(800);
  });

  test('shows as a failed save, with the text kept', () => {
    expect(session.state.saveStatus).toBe('failed');
    expect(session.draft.content.body).toBe('milk');
  });

  test('is retried even after the editor is left', async () => {
    await leaveEditor();
    phone.simulator.disk.store.setState({ isFull: false });
    await jest.advanceTimersByTimeAsync(2_000);

    expect(await readBodies()).toEqual(['milk']);
    expect(phone.services.editors.store.getState().hasFailedSave).toBe(false);
  });
});

describe('an empty new note is discarded', () => {
  test('when it holds only spaces', async () => {
    editBody(session, '  \n ');
    session.setAttributes({ pinned: true });
    await leaveEditor();
    expect(await phone.queryRows('SELECT id FROM notes')).toEqual([]);
  });

  test('when it is a list of one blank row', async () => {
    session = await phone.services.editors.openSession(randomUUID(), { type: 'checklist' });
    editItemText(session, getSessionItems(session)[0].id, ' ');
    await leaveEditor();
    expect(await readBodies()).toEqual([]);
  });

  test('when its saved text is erased again', async () => {
    editBody(session, 'milk');
    await jest.advanceTimersByTimeAsync(1_000);
    editBody(session, '');
    await leaveEditor();
    expect(await readBodies()).toEqual([]);
  });
});

describe('input', () => {
  test.each([
    [editTitle, 200, 'titleTooLong'],
    [editBody, 100_000, 'bodyTooLong'],
  ])('%p refuses more than %d characters and keeps what was there', (edit, limit, code) => {
    edit(session, 'a'.repeat(limit));
    const draftAtLimit = session.draft;

    expect(() => edit(session, 'a'.repeat(limit + 1))).toThrow(`${code} {"limit":${limit}}`);
    expect(session.draft).toBe(draftAtLimit);
  });

  test.each([
    ['emoji', 'a 👩‍👩‍👧 b', 'a 👩‍👩‍👧 b'],
    ['right-to-left text', 'a \u200fمرحبا b', 'a \u200fمرحبا b'],
    ['CRLF', 'a\r\nb\rc', 'a\nb\nc'],
    ['control characters', '\uFEFFa\0b\u0007c', 'ab\u0007c'],
    ['half an emoji', 'a\ud83db', 'a\uFFFDb'],
    ['SQL', `'); DROP TABLE notes; -- ?1`, `'); DROP TABLE notes; -- ?1`],
    ['JSON', '{"a": [1]}', '{"a": [1]}'],
  ])('%s survives a restart with the text around it', async (_name, typed, expected) => {
    editBody(session, typed);
    await leaveEditor();
    await phone.launchApp();
    expect(await readBodies()).toEqual([expected]);
  });
});

test('opening and leaving a note writes nothing', async () => {
  const noteId = await phone.addNote({ list: 'tea\nrice' });
  const statements = await phone.recordStatements(() => phone.visitNote(noteId, () => {}));
  expect(statements).toEqual([expect.stringMatching(/^SELECT/)]);
});
