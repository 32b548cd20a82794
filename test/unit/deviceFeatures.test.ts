import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import fc from 'fast-check';

import { buildFileName } from '../../src/model/printDocument';
import { splicePhrase } from '../../src/model/text';
import { Dictation } from '../../src/services/dictation';
import { editBody } from '../../src/services/editor/commands';
import { LIGHT_PALETTE } from '../../src/theme/palette';
import { launchPhone } from '../support/testPhone';
import { waitUntil } from '../support/waitUntil';

let phone;
let noteId;

beforeEach(async () => {
  phone = await launchPhone();
  noteId = await phone.addNote({ title: 'Plan', body: 'start', pinned: true });
});

async function lockWithNewPin() {
  await phone.services.lock.setPin('246810');
  await phone.lockNote(noteId);
}

describe('export', () => {
  test.each([
    ['../../etc/passwd', 'etc passwd.txt'],
    ['50% off? <b>#1</b>', '50 off b 1 b.txt'],
    ['قائمة 🍋', 'قائمة 🍋.txt'],
    ['CON', 'Tickfold CON.txt'],
    ['...', 'Tickfold.txt'],
  ])('the title %j gives the file name %j', (title, expected) =>
    expect(buildFileName(title, 'txt')).toBe(expected),
  );

  test('any title gives a short name with no separator or control character', () => {
    fc.assert(
      fc.property(
        fc.string({
          unit: fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: 'binary-ascii' })),
          maxLength: 60,
          size: 'max',
        }),
        (title) => {
          const fileName = buildFileName(title, 'pdf');
          expect(fileName).toMatch(/^[^\p{C}/\\:*?"<>|.%#]+\.pdf$/u);
          expect(Buffer.byteLength(fileName)).toBeLessThan(255);
        },
      ),
    );
  });

  test('an exported file is removed at the next launch', async () => {
    const remove = jest.fn();
    Object.assign(phone.device, {
      files: { put: async (name) => `file:///${name}`, remove },
      output: { shareFile: async () => {} },
    });
    await phone.services.exporter.exportText(await phone.readNote(noteId));
    expect(remove).not.toHaveBeenCalled();

    await phone.launchApp();
    phone.services.startBackgroundWork();
    await waitUntil(() => expect(remove).toHaveBeenCalledWith('file:///Plan.txt'));
  });
});

describe('dictation', () => {
  test.each([
    ['buy|today', 'milk', 'buy milk today'],
    ['buy |.', 'milk', 'buy milk.'],
    ['买|和', '牛奶', '买牛奶和'],
  ])('at %j, the phrase %j gives %j', (text, phrase, expected) => {
    const start = text.indexOf('|');
    expect(splicePhrase(text, { start, end: start + 1 }, phrase).text).toBe(expected);
  });

  test('an interruption keeps what was heard', async () => {
    const insertPhrase = jest.fn();
    await new Dictation(phone.services, insertPhrase).startListening('en-GB', true);
    phone.simulator.speech.sendResult('half a', false);
    phone.simulator.speech.sendResult(' half a thought', false);
    phone.simulator.speech.sendError('interrupted');
    expect(insertPhrase.mock.calls).toEqual([['half a thought']]);
  });

  test.each([
    [true, 'listening'],
    [false, 'needsConnection'],
  ])('offline, with hasOnDeviceModel %s, the status is %s', async (hasOnDeviceModel, expected) => {
    phone.simulator.speech.store.setState({ hasOnDeviceModel });
    const dictation = new Dictation(phone.services, jest.fn());
    await dictation.startListening('en-GB', false);
    expect(dictation.store.getState().status).toBe(expected);
  });
});

describe('the widget', () => {
  const readRowTexts = async () =>
    (await phone.services.widgets.getContent('1')).rows.map((row) => row.text);

  test('lists the pinned notes until it is bound, and names no locked one', async () => {
    await phone.addNote({ title: 'Unpinned' });
    await lockWithNewPin();
    expect(await readRowTexts()).toEqual(['Locked']);
  });

  test('says so when its note is deleted', async () => {
    await phone.services.widgets.bindWidget('1', { mode: 'note', noteId });
    await phone.services.notes.trashNotes([noteId]);
    expect(await readRowTexts()).toEqual(['This note was deleted.']);
  });

  test('does not take a note that was requested long ago', async () => {
    await phone.services.widgets.requestWidgetForNote(noteId);
    phone.clockOffsetMs = 600_000;
    await phone.services.widgets.registerAddedWidget('1');
    expect((await phone.services.widgets.getContent('1')).heading).toBe('Pinned notes');
  });
});

describe('the floating note', () => {
  const getWindow = () => phone.simulator.android.store.getState().floatingWindow;
  const floatNote = (locked = false) =>
    phone.services.floating.floatNote({ noteId, locked }, LIGHT_PALETTE);

  beforeEach(() => phone.simulator.permissions.store.setState({ overlay: 'granted' }));

  test('follows edits', async () => {
    await floatNote();
    await phone.visitNote(noteId, (session) => editBody(session, 'edited'));
    await waitUntil(() => expect(getWindow().text).toBe('edited'));
  });

  test.each([
    ['locked', lockWithNewPin],
    ['deleted', () => phone.services.notes.trashNotes([noteId])],
  ])('closes when its note is %s', async (_name, action) => {
    await floatNote();
    await action();
    await waitUntil(() => expect(getWindow()).toBeNull());
  });

  test('of a locked note gets the lock timeout when the user leaves the app', async () => {
    await lockWithNewPin();
    await phone.services.changeSettings({ lockTimeoutSec: 60 });
    await floatNote(true);
    phone.simulator.system.setActivity('background');
    await waitUntil(() =>
      expect(getWindow()).toMatchObject({ text: 'start', closeAfterMs: 60_000 }),
    );
  });
});
