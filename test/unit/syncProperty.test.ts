import { expect, test } from '@jest/globals';
import fc from 'fast-check';

import { editBody } from '../../src/services/editor/commands';
import { MemoryCloud } from '../support/memoryCloud';
import { launchPhone } from '../support/testPhone';

const CLOCK_OFFSETS_MS = [0, 3_600_000, -86_400_000];

const step = fc.record({
  phoneIndex: fc.nat(2),
  action: fc.constantFrom(
    'edit',
    'edit',
    'edit',
    'color',
    'trash',
    'restore',
    'purge',
    'sync',
    'sync',
    'sync',
    'sync',
  ),
  noteIndex: fc.nat(5),
  fault: fc.constantFrom(
    'none',
    'none',
    'offline',
    'lostReply',
    'crash',
    'editDuringSync',
    'otherPhoneSyncs',
  ),
  faultIndex: fc.nat(3),
});

/** Three phones on one account, with a record of what their users did. */
class SyncWorld {
  readonly cloud = new MemoryCloud();
  readonly phones = [];
  readonly interceptors = new Map();
  /** Each edit appends a unique word, so every word must survive unless a user purged it. */
  expectedWords = new Set();
  changes = [];

  async connectPhones() {
    for (const clockOffsetMs of CLOCK_OFFSETS_MS) {
      const cloud = this.cloud.connectPhone((call, name) =>
        (this.interceptors.get(phone) ?? call)(call, name),
      );
      const phone = Object.assign(await launchPhone({ loadCloud: async () => cloud }), {
        clockOffsetMs,
      });
      await phone.services.syncSetup.connectSync('backup password');
      this.phones.push(phone);
    }
  }

  async resetNotes() {
    this.cloud.documents.clear();
    this.expectedWords = new Set();
    this.changes = [];
    for (const phone of this.phones) await phone.queryRows('DELETE FROM notes');
    for (const id of ['first', 'second']) await this.phones[0].addNote({ id, body: 'start' });
    for (const phone of this.phones) await phone.services.sync.syncNow();
  }

  async changeNote(phone, action, noteIndex) {
    // Sorting by text keeps a run independent of the random ids of conflicted copies.
    const notes = (await phone.readAllNotes())
      .filter((note) => action !== 'edit' || note.deletedAt === null)
      .sort((first, second) =>
        (first.title + first.content.body).localeCompare(second.title + second.content.body),
      );
    const note = notes[noteIndex % notes.length];
    if (!note) return;

    const { notes: service } = phone.services;
    const word = `word${this.changes.length}`;
    if (action === 'edit') {
      await phone.visitNote(note.id, (session) =>
        editBody(session, `${session.draft.content.body} ${word}`),
      );
      this.expectedWords.add(word);
    } else if (action === 'purge') {
      await service.deletePermanently([note.id]);
      note.content.body.split(' ').forEach((purgedWord) => this.expectedWords.delete(purgedWord));
    } else {
      const patches = {
        color: { colorId: noteIndex },
        trash: { deletedAt: phone.getTime() },
        restore: { deletedAt: null },
      };
      await service.setAttributes([note.id], patches[action]);
    }
    this.changes.push(await phone.readNote(note.id));
  }

  async syncWithFault({ phoneIndex, fault, faultIndex, noteIndex }) {
    const phone = this.phones[phoneIndex];
    let callCount = 0;
    let statementCount = 0;

    this.interceptors.set(phone, async (call, name) => {
      const isFaultyCall = callCount++ === faultIndex;
      if (fault === 'offline' && callCount > faultIndex) throw new Error('offline');
      if (fault === 'editDuringSync' && isFaultyCall)
        await this.changeNote(phone, 'edit', noteIndex);
      if (fault === 'otherPhoneSyncs' && name === 'writeDocuments')
        await this.phones[(phoneIndex + 1) % 3].services.sync.syncNow();

      const result = call();
      if (fault === 'lostReply' && name === 'writeDocuments') throw new Error('reply lost');
      return result;
    });
    phone.simulator.disk.onStatement = (sql) => {
      if (fault === 'crash' && sql !== 'ROLLBACK' && statementCount++ > faultIndex * 10 + noteIndex)
        throw new Error('crash');
    };

    await Promise.allSettled([phone.services.sync.syncNow()]);
    this.interceptors.delete(phone);
    phone.simulator.disk.onStatement = () => {};
    if (fault === 'crash') await phone.launchApp();
  }

  /** Returns the deletes that were made with every other change to their note in view. */
  listUnracedDeletes() {
    const hasSeen = (change, other) =>
      Object.entries(other.versionVector).every(([id, count]) => change.versionVector[id] >= count);
    return this.changes.filter(
      (change) =>
        change.deletedAt !== null &&
        this.changes.every((other) => other.id !== change.id || hasSeen(change, other)),
    );
  }
}

test('three faulty phones lose no text, undo no unraced delete, and converge', async () => {
  const world = new SyncWorld();
  await world.connectPhones();

  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 5, maxLength: 30, size: 'max' }),
      async (steps) => {
        await world.resetNotes();
        for (const current of steps) {
          if (current.action === 'sync') await world.syncWithFault(current);
          else
            await world.changeNote(
              world.phones[current.phoneIndex],
              current.action,
              current.noteIndex,
            );
        }
        for (const phone of [...world.phones, ...world.phones]) await phone.services.sync.syncNow();

        const [notes, ...otherPhonesNotes] = await Promise.all(
          world.phones.map((phone) => phone.readPortableNotes()),
        );
        expect(otherPhonesNotes).toEqual([notes, notes]);
        expect(notes.flatMap((note) => note.content.body.split(' '))).toEqual(
          expect.arrayContaining([...world.expectedWords]),
        );
        for (const { id } of world.listUnracedDeletes())
          expect((await world.phones[0].readNote(id)).deletedAt).not.toBeNull();
      },
    ),
    { numRuns: Number(process.env.PROPERTY_RUNS ?? 150) },
  );
}, 900_000);
