import { beforeEach, describe, expect, test } from '@jest/globals';

import { readLabelCounts, readLabels } from '../../src/db/labels';
import { EMPTY_FILTER } from '../../src/model/filters';
import { launchPhone } from '../support/testPhone';

let phone;
let labels;

async function readLabelNames() {
  return (await phone.services.database.read(readLabels)).map((label) => label.name);
}

beforeEach(async () => {
  phone = await launchPhone();
  labels = phone.services.labels;
});

describe('names', () => {
  test.each([
    ['École', 'école'],
    ['École', 'E\u0301cole '],
    ['Работа', 'РАБОТА'],
    ['Straße', 'STRASSE'],
    ['ΟΔΟΣ', 'οδος'],
    ['İş', 'iş'],
  ])('%s and %s are one label', async (name, variant) => {
    await labels.addLabel(name);
    await expect(labels.addLabel(variant)).rejects.toMatchObject({ code: 'nameTaken' });
  });

  test.each([
    ['  ', 'nameEmpty'],
    ['x'.repeat(41), 'nameTooLong'],
  ])('%j is refused', (name, code) =>
    expect(labels.addLabel(name)).rejects.toMatchObject({ code }),
  );

  test('a label can be renamed to another case of its own name', async () => {
    const { id } = await labels.addLabel('École');
    await labels.setLabelName(id, 'ÉCOLE');
    expect(await readLabelNames()).toEqual(['ÉCOLE']);
  });
});

describe('with labeled notes', () => {
  let work;
  let home;
  let noteIds;

  const listFiltered = (filter) =>
    phone.listTitles({ sort: 'title', filter: { ...EMPTY_FILTER, ...filter } });

  beforeEach(async () => {
    work = await labels.addLabel('Work');
    home = await labels.addLabel('Home');
    noteIds = [
      await phone.addNote({ title: 'both', labelIds: [work.id, home.id], colorId: 7 }),
      await phone.addNote({ title: 'work', labelIds: [work.id] }),
      await phone.addNote({ title: 'none' }),
    ];
  });

  test('several labels narrow together', async () => {
    expect(await listFiltered({ labelIds: [work.id, home.id] })).toEqual(['both']);
  });

  test('"no label" finds the unlabeled notes', async () => {
    expect(await listFiltered({ isUnlabeled: true })).toEqual(['none']);
  });

  test('counts leave out trashed notes', async () => {
    await phone.services.notes.trashNotes([noteIds[0]]);
    expect(await phone.services.database.read(readLabelCounts)).toEqual({ [work.id]: 1 });
  });

  test('a merge moves the notes to the remaining label', async () => {
    await labels.mergeLabels(work.id, home.id);
    expect(await readLabelNames()).toEqual(['Home']);
    expect(await listFiltered({ labelIds: [home.id] })).toEqual(['both', 'work']);
  });

  test('deleting leaves the notes, and undo labels them again', async () => {
    const undo = await labels.removeLabel(work);
    expect(await listFiltered({ isUnlabeled: true })).toEqual(['none', 'work']);

    await undo();
    expect(await listFiltered({ labelIds: [work.id] })).toEqual(['both', 'work']);
  });

  test('undoing a bulk assignment keeps the labels that notes already had', async () => {
    const undo = await labels.assignLabels(noteIds, { [home.id]: true, [work.id]: false });
    await undo();
    expect(await phone.services.database.read(readLabelCounts)).toEqual({
      [work.id]: 2,
      [home.id]: 1,
    });
  });

  test('undoing a bulk color gives each note its own color back', async () => {
    const undo = await phone.services.notes.setAttributes(noteIds, { colorId: 1 });
    await undo();
    expect(await listFiltered({ colorId: 7 })).toEqual(['both']);
  });

  test('color, label and pin leave the edited time alone', async () => {
    const { editedAt } = await phone.readNote(noteIds[2]);
    phone.clockOffsetMs = 60_000;
    await phone.services.notes.setAttributes(noteIds, { colorId: 1, pinned: true });
    await labels.assignLabels(noteIds, { [home.id]: true });
    expect((await phone.readNote(noteIds[2])).editedAt).toBe(editedAt);
  });

  test('a clone has the same labels', async () => {
    const clone = await phone.readNote(await phone.services.notes.cloneNote(noteIds[1]));
    expect(clone.labelIds).toEqual([work.id]);
  });
});
