import { z } from 'zod';

import { DIGIT_STYLES } from '@/i18n/digits';
import type { Documents } from '@/storage/documents';
import { ACCENTS } from '@/theme/tokens';

import { createDocumentStore, type DocumentStore } from './documentStore';

const settingsSchema = z.looseObject({
  /** Null until the owner chooses one on this device. */
  language: z.enum(['ar', 'en']).nullable(),
  digitStyle: z.enum(DIGIT_STYLES),
  theme: z.enum(['system', 'light', 'dark']),
  accent: z.enum(ACCENTS),
});

export type Settings = z.infer<typeof settingsSchema>;

/** Preferences of this device. They do not sync, and they outlive an erase of the business. */
export function createSettingsStore(documents: Documents): DocumentStore<Settings> {
  return createDocumentStore<Settings>(documents, {
    key: 'settings',
    schema: settingsSchema,
    defaultValue: { language: null, digitStyle: 'latin', theme: 'system', accent: 'teal' },
    isKeptOnErase: true,
  });
}
