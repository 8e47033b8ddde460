import { z } from 'zod';

import { createDocumentStore } from '@/stores/documentStore';
import { createMemoryKeyValueStorage } from '@dev/standIns/memoryKeyValueStorage';

import { createDeviceStorage } from './deviceStorage';
import { createDocuments } from './documents';

const NOTE = { key: 'note', schema: z.string(), defaultValue: 'default' };
const NOTE_KEY = 'maksab/data/documents/note';

function openDocuments(entries: [string, string][] = []) {
  const storage = createMemoryKeyValueStorage(entries);
  const deviceStorage = createDeviceStorage(storage);
  return { storage, deviceStorage, documents: createDocuments(deviceStorage) };
}

it('reads the default of a document that was never written', async () => {
  expect(await openDocuments().documents.read(NOTE)).toBe('default');
});

it('applies concurrent updates one after the other', async () => {
  const { documents } = openDocuments();

  await Promise.all(['1', '2'].map((suffix) => documents.update(NOTE, (note) => note + suffix)));

  expect(await documents.read(NOTE)).toBe('default12');
});

it('does not overwrite a document that it cannot read', async () => {
  const { storage, documents } = openDocuments([[NOTE_KEY, 'broken']]);

  await expect(documents.update(NOTE, () => 'new')).rejects.toMatchObject({ code: 'invalidData' });

  expect(storage.entries.get(NOTE_KEY)).toBe('broken');
});

it('refuses a value that it could not read back', async () => {
  const { documents } = openDocuments();

  await expect(documents.update(NOTE, () => 5)).rejects.toMatchObject({ code: 'invalidData' });
});

it('refuses a value above the size limit', async () => {
  const { documents } = openDocuments();

  await expect(documents.update(NOTE, () => 'x'.repeat(170_000))).rejects.toMatchObject({
    code: 'writeFailed',
  });
});

it('runs only the migrations after the stored version, in order', async () => {
  const { documents } = openDocuments([[NOTE_KEY, '{"formatVersion":2,"value":"2"}']]);
  const migrations = [(old) => `${old}>2`, (old) => `${old}>3`, (old) => `${old}>4`];

  expect(await documents.read({ ...NOTE, migrations })).toBe('2>3>4');
});

it('refuses a newer format', async () => {
  const { documents } = openDocuments([[NOTE_KEY, '{"formatVersion":2,"value":"new"}']]);

  await expect(documents.read(NOTE)).rejects.toMatchObject({ code: 'newerFormat' });
});

it('resets a document store on erase', async () => {
  const { deviceStorage, documents } = openDocuments();
  const store = createDocumentStore(documents, NOTE);
  await store.getState().update(() => 'private');

  await deviceStorage.erase();

  expect([store.getState().value, await documents.read(NOTE)]).toEqual(['default', 'default']);
});

it('keeps a document that is marked isKeptOnErase', async () => {
  const { deviceStorage, documents } = openDocuments();
  const language = { ...NOTE, isKeptOnErase: true };
  await documents.update(language, () => 'ar');

  await deviceStorage.erase();

  expect(await documents.read(language)).toBe('ar');
});
