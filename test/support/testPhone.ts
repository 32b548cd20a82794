import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createNodeDriver } from './nodeDriver';
import { createSimulatedDevice, type Simulator } from '../../dev/simulator/simulator';
import { openDatabase } from '../../src/db/database';
import { readListPage } from '../../src/db/noteLists';
import { readNote, selectNotes } from '../../src/db/noteReads';
import { insertNote } from '../../src/db/noteWrites';
import { readPortableNotes } from '../../src/db/portableNotes';
import { buildContent } from '../../src/model/draft';
import { EMPTY_SEARCH_FILTER } from '../../src/model/filters';
import { getContentText } from '../../src/model/note';
import { parseSearchTerms } from '../../src/model/search';
import type { Device } from '../../src/ports/device';
import { createServices, type Services } from '../../src/services/services';

const phones: TestPhone[] = [];

/** The shipped services on a real encrypted SQLite file and a simulated phone. */
export class TestPhone {
  readonly directory = mkdtempSync(path.join(tmpdir(), 'tickfold-'));
  readonly databasePath = path.join(this.directory, 'tickfold.db');
  readonly reportedErrors: unknown[] = [];
  readonly device: Device;
  readonly simulator: Simulator;
  services: Services;
  clockOffsetMs = 0;

  constructor(options = {}) {
    const values = new Map();
    const storage = {
      getItem: (key) => values.get(key) ?? null,
      setItem: (key, value) => values.set(key, value),
    };
    const { device, simulator } = createSimulatedDevice({
      driver: createNodeDriver(this.databasePath),
      storage,
      ...options,
    });
    this.device = device;
    this.simulator = simulator;
    phones.push(this);
  }

  getTime = () => Date.now() + this.clockOffsetMs;

  setTime(time: string) {
    this.clockOffsetMs = new Date(time).getTime() - Date.now();
  }

  async launchApp() {
    await this.stopApp();
    const database = await openDatabase(this.device.databaseFile, this.getTime);
    this.services = await createServices(this.device, database, (error) =>
      this.reportedErrors.push(error),
    );
    return this;
  }

  async stopApp() {
    await this.services?.stopServices();
    this.services = undefined;
  }

  /** `list` is checklist text, one item per line. */
  async addNote({ title = '', body = '', list = undefined, ...fields } = {}) {
    const content = buildContent(
      list === undefined ? 'text' : 'checklist',
      list ?? body,
      randomUUID,
    );
    const note = await this.services.database.write((transaction) =>
      insertNote(transaction, {
        id: randomUUID(),
        title,
        content,
        locked: false,
        labelIds: [],
        ...fields,
      }),
    );
    return note.id;
  }

  /** Opens the note in an editor session, runs `edit`, and leaves. */
  async visitNote(noteId, edit) {
    const session = await this.services.editors.openSession(noteId);
    await edit(session);
    await session.autosaver.flushChanges();
    this.services.editors.releaseSession(session);
  }

  readNote(noteId) {
    return this.services.database.read((reader) => readNote(reader, noteId));
  }

  lockNote(noteId) {
    return this.visitNote(noteId, (session) => session.setLocked(true));
  }

  /** Returns the body or the item lines, decrypted if the note is locked. */
  async readText(noteId) {
    return getContentText(
      (await this.services.keyring.decryptDraft(await this.readNote(noteId))).content,
    );
  }

  async readPortableNotes() {
    const noteIds = (await this.readAllNotes()).map((note) => note.id);
    const notes = await this.services.database.read((reader) => readPortableNotes(reader, noteIds));
    return notes.sort((first, second) => first.id.localeCompare(second.id));
  }

  readAllNotes() {
    return this.services.database.read((reader) =>
      selectNotes(reader, 'WHERE NOT purged ORDER BY id'),
    );
  }

  async listTitles(query = {}) {
    const notes = await this.services.database.read((reader) =>
      readListPage(reader, { status: 'active', sort: 'edited', ...query }, 0, this.getTime()),
    );
    return notes.map((note) => note.title);
  }

  async searchNotes(query, filter = {}) {
    const criteria = {
      terms: parseSearchTerms(query),
      filter: { ...EMPTY_SEARCH_FILTER, ...filter },
    };
    return (await this.services.search.searchNotes(criteria)).results;
  }

  queryRows(sql, ...params) {
    return this.services.database.read((reader) => reader.query(sql, ...params));
  }

  /** Returns the SQL statements that `action` runs. */
  async recordStatements(action) {
    const statements = [];
    this.simulator.disk.onStatement = (sql) => statements.push(sql);
    await action();
    this.simulator.disk.onStatement = () => {};
    return statements;
  }
}

export function launchPhone(options = {}) {
  return new TestPhone(options).launchApp();
}

export async function disposePhones() {
  for (const phone of phones.splice(0)) {
    await phone.stopApp();
    rmSync(phone.directory, { recursive: true });
  }
}
