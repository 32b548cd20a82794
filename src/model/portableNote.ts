import { z } from 'zod';

import {
  MAX_BODY_LENGTH,
  MAX_ITEM_COUNT,
  MAX_ITEM_LENGTH,
  MAX_NAME_LENGTH,
  MAX_TITLE_LENGTH,
} from './limits';
import { COLOR_KEYS, type Note, REPEAT_RULES } from './note';
import { normalizeText } from './text';

/** A note as backups and sync carry it: with label names, and with nothing that is local to a phone. */
export type PortableNote = Omit<Note, 'labelIds'> & { labels: string[] };

// Keeps every date formattable, and its day four digits long.
const timeSchema = z.int().min(Date.UTC(1000, 0)).max(Date.UTC(9999, 0));
const revisionSchema = z.string().regex(/^[\w-]+:\d+$/);
const idSchema = z.string().regex(/^[\w-]{1,64}$/);

function buildTextSchema(maxLength: number): z.ZodType<string> {
  return z.string().max(maxLength).overwrite(normalizeText);
}

export const nameSchema = z
  .string()
  .overwrite(normalizeText)
  .refine((name) => [...name].length <= MAX_NAME_LENGTH);

/** The bounds stop a crafted header from freezing the app, or from weakening the key. */
export const passwordParamsSchema = z.object({
  salt: z.base64().length(24),
  rounds: z.int().min(100_000).max(5_000_000),
});

const itemsSchema = z
  .array(z.object({ id: idSchema, text: buildTextSchema(MAX_ITEM_LENGTH), checked: z.boolean() }))
  .max(MAX_ITEM_COUNT)
  .refine((items) => new Set(items.map((item) => item.id)).size === items.length);

export const plainContentSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('text'), body: buildTextSchema(MAX_BODY_LENGTH) }),
  z.object({ type: z.literal('checklist'), items: itemsSchema }),
]);

/** Also the allow-list for outgoing notes, since parsing drops every other field. */
export const portableNoteSchema: z.ZodType<PortableNote> = z.object({
  id: idSchema,
  title: buildTextSchema(MAX_TITLE_LENGTH),
  content: z.discriminatedUnion('type', [
    ...plainContentSchema.options,
    z.object({
      type: z.literal('encrypted'),
      noteType: z.enum(['text', 'checklist']),
      salt: passwordParamsSchema.shape.salt,
      ciphertext: z.string(),
    }),
  ]),
  locked: z.boolean(),
  colorId: z
    .int()
    .min(0)
    .max(COLOR_KEYS.length - 1),
  pinned: z.boolean(),
  archived: z.boolean(),
  moveChecked: z.boolean(),
  labels: z.array(nameSchema.trim().min(1)),
  date: z
    .discriminatedUnion('allDay', [
      z.object({ allDay: z.literal(true), day: z.iso.date() }),
      z.object({ allDay: z.literal(false), startAt: timeSchema, endAt: timeSchema }),
    ])
    .nullable(),
  reminder: z.object({ fireAt: timeSchema, repeat: z.enum(REPEAT_RULES) }).nullable(),
  createdAt: timeSchema,
  updatedAt: timeSchema,
  editedAt: timeSchema,
  deletedAt: timeSchema.nullable(),
  purged: z.boolean(),
  versionVector: z.record(idSchema, z.int().min(0)),
  textRevision: revisionSchema,
  dateRevision: revisionSchema,
});

/** Returns null if the text is not JSON, or does not match the schema. */
export function parseJson<Value>(text: string, schema: z.ZodType<Value>): Value | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
