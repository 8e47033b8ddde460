import { z } from 'zod';

import { StorageError } from './storageError';

/** A UTF-16 code unit takes at most 3 bytes of UTF-8, so a value of this length stays under 512 KB. */
export const MAX_VALUE_LENGTH = 170_000;

export interface StorageFormat<Value> {
  schema: z.ZodType<Value>;
  /** `migrations[0]` converts version 1 to version 2, and so on. The current version is the length + 1. */
  migrations?: readonly ((oldValue: unknown) => unknown)[];
}

const envelopeSchema = z.object({ formatVersion: z.int().min(1), value: z.unknown() });

export function encodeValue<Value>(format: StorageFormat<Value>, value: Value): string {
  return JSON.stringify({ formatVersion: (format.migrations?.length ?? 0) + 1, value });
}

/** Migrates and validates the `text` stored under `key`. Whatever `text` is, it throws only a StorageError. */
export function decodeValue<Value>(format: StorageFormat<Value>, key: string, text: string): Value {
  const { schema, migrations = [] } = format;
  try {
    const { formatVersion, value } = envelopeSchema.parse(JSON.parse(text));
    if (formatVersion > migrations.length + 1) {
      throw new StorageError('newerFormat', `Key ${key} has unsupported formatVersion ${formatVersion}`);
    }
    return schema.parse(migrations.slice(formatVersion - 1).reduce((old, migrate) => migrate(old), value));
  } catch (cause) {
    if (cause instanceof StorageError) throw cause;
    throw new StorageError('invalidData', `Key ${key} holds an invalid value`, cause);
  }
}

/** Splits `text` into values of at most MAX_VALUE_LENGTH. */
export function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + MAX_VALUE_LENGTH;
    // Half of a surrogate pair does not survive the conversion to UTF-8.
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) end -= 1;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}
