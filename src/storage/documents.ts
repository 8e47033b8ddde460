import type { KeyValueStorage } from '@/services/keyValueStorage';

import { DATA_KEY_PREFIX, DEVICE_KEY_PREFIX, type DeviceStorage } from './deviceStorage';
import { StorageError } from './storageError';
import { decodeValue, encodeValue, MAX_VALUE_LENGTH, type StorageFormat } from './storageFormat';

export interface DocumentDefinition<Value> extends StorageFormat<Value> {
  key: string;
  /** The value of a document that was never written. It never replaces one that cannot be read. */
  defaultValue: Value;
  isKeptOnErase?: boolean;
}

/** Small JSON values that stay on this device. */
export interface Documents extends Pick<DeviceStorage, 'onErase'> {
  read<Value>(definition: DocumentDefinition<Value>): Promise<Value>;
  /** Writes the result of `getNewValue` and resolves to it. Rejects if the current value cannot be read. */
  update<Value>(definition: DocumentDefinition<Value>, getNewValue: (value: Value) => Value): Promise<Value>;
}

function getDocumentKey<Value>({ key, isKeptOnErase }: DocumentDefinition<Value>): string {
  return `${isKeptOnErase ? DEVICE_KEY_PREFIX : DATA_KEY_PREFIX}documents/${key}`;
}

async function readDocument<Value>(
  storage: KeyValueStorage,
  definition: DocumentDefinition<Value>,
): Promise<Value> {
  const key = getDocumentKey(definition);
  const text = await storage.getItem(key);
  return text === null ? definition.defaultValue : decodeValue(definition, key, text);
}

export function createDocuments(deviceStorage: DeviceStorage): Documents {
  return {
    onErase: deviceStorage.onErase,

    read: (definition) => deviceStorage.runExclusive((storage) => readDocument(storage, definition)),

    update: (definition, getNewValue) =>
      deviceStorage.runExclusive(async (storage) => {
        const key = getDocumentKey(definition);
        const value = getNewValue(await readDocument(storage, definition));
        const text = encodeValue(definition, value);
        if (text.length > MAX_VALUE_LENGTH) {
          throw new StorageError('writeFailed', `Key ${key} has length ${text.length} > ${MAX_VALUE_LENGTH}`);
        }
        // A value that fails its own schema would make the document unreadable from then on.
        decodeValue(definition, key, text);
        await storage.setItem(key, text);
        return value;
      }),
  };
}
