/** Migration N is at index N - 1. A released migration is never edited: append a new one. */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;

  CREATE TABLE installation (id TEXT NOT NULL);
  INSERT INTO installation VALUES (lower(hex(randomblob(8))));

  -- The long columns come last, so that reading a card never walks their overflow pages.
  CREATE TABLE notes (
    id TEXT PRIMARY KEY NOT NULL,
    type TEXT NOT NULL,
    color_id INTEGER NOT NULL,
    pinned INTEGER NOT NULL,
    archived INTEGER NOT NULL,
    locked INTEGER NOT NULL,
    purged INTEGER NOT NULL,
    move_checked INTEGER NOT NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    edited_at INTEGER NOT NULL,
    deleted_at INTEGER,
    date TEXT,
    reminder TEXT,
    version_vector TEXT NOT NULL,
    text_revision TEXT NOT NULL,
    date_revision TEXT NOT NULL,
    sync_version INTEGER NOT NULL DEFAULT 0,
    dirty INTEGER NOT NULL DEFAULT 1,
    salt TEXT,
    title TEXT NOT NULL,
    title_key TEXT NOT NULL,
    preview TEXT NOT NULL,
    search_text TEXT NOT NULL,
    body TEXT NOT NULL,
    status TEXT GENERATED ALWAYS AS (
      CASE
        WHEN purged THEN 'purged'
        WHEN deleted_at IS NOT NULL THEN 'trashed'
        WHEN archived THEN 'archived'
        ELSE 'active'
      END
    )
  );
  CREATE INDEX notes_by_edited ON notes (status, pinned DESC, edited_at DESC, id, color_id);
  CREATE INDEX notes_by_created ON notes (status, pinned DESC, created_at DESC, id, color_id);
  CREATE INDEX notes_by_title ON notes (status, pinned DESC, title_key, id, color_id);
  CREATE INDEX notes_by_color
    ON notes (status, pinned DESC, (color_id + 11) % 12, edited_at DESC, id, color_id);
  CREATE INDEX notes_with_date ON notes (id, date) WHERE date IS NOT NULL;
  CREATE INDEX notes_with_reminder ON notes (id) WHERE reminder IS NOT NULL;
  CREATE INDEX notes_locked ON notes (id) WHERE locked = 1;
  CREATE INDEX notes_dirty ON notes (id) WHERE dirty = 1;

  CREATE TABLE items (
    note_id TEXT NOT NULL REFERENCES notes ON DELETE CASCADE,
    id TEXT NOT NULL,
    position INTEGER NOT NULL,
    checked INTEGER NOT NULL,
    text TEXT NOT NULL,
    PRIMARY KEY (note_id, id)
  ) WITHOUT ROWID;

  CREATE TABLE labels (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    name_key TEXT NOT NULL UNIQUE,
    created_at INTEGER NOT NULL
  );

  CREATE TABLE note_labels (
    note_id TEXT NOT NULL REFERENCES notes ON DELETE CASCADE,
    label_id TEXT NOT NULL REFERENCES labels ON DELETE CASCADE,
    PRIMARY KEY (note_id, label_id)
  ) WITHOUT ROWID;
  CREATE INDEX note_labels_by_label ON note_labels (label_id);

  CREATE TABLE calendar_links (
    note_id TEXT PRIMARY KEY NOT NULL REFERENCES notes ON DELETE CASCADE,
    link TEXT NOT NULL
  );

  CREATE TABLE reminder_acknowledgements (
    note_id TEXT PRIMARY KEY NOT NULL REFERENCES notes ON DELETE CASCADE,
    time INTEGER NOT NULL
  );

  CREATE TABLE sync_holds (note_id TEXT PRIMARY KEY NOT NULL, reason TEXT NOT NULL);

  CREATE TABLE versions (
    id INTEGER PRIMARY KEY,
    note_id TEXT NOT NULL REFERENCES notes ON DELETE CASCADE,
    edited_at INTEGER NOT NULL,
    draft TEXT NOT NULL
  );
  CREATE INDEX versions_by_note ON versions (note_id);

  CREATE TRIGGER keep_ten_versions AFTER INSERT ON versions BEGIN
    DELETE FROM versions WHERE id IN (
      SELECT id FROM versions WHERE note_id = new.note_id ORDER BY id DESC LIMIT -1 OFFSET 10
    );
  END;

  CREATE TRIGGER delete_private_versions AFTER UPDATE OF locked, purged ON notes
  WHEN new.locked OR new.purged BEGIN
    DELETE FROM versions WHERE note_id = new.id;
  END;
  `,
];
