import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DocumentDefinition, Documents } from '@/storage/documents';

export interface DocumentState<Value> {
  status: 'loading' | 'ready' | 'failed';
  /** The definition's `defaultValue` until `status` is 'ready'. */
  value: Value;
  /** Never rejects: a failure sets `status`. Call it again to retry. */
  load(): Promise<void>;
  /** Changes `value` after the write, and rejects if the write fails. */
  update(getNewValue: (value: Value) => Value): Promise<void>;
}

export type DocumentStore<Value> = StoreApi<DocumentState<Value>>;

/** A store that mirrors one document, and returns to `defaultValue` when an erase removes it. */
export function createDocumentStore<Value>(
  documents: Documents,
  definition: DocumentDefinition<Value>,
): DocumentStore<Value> {
  const store = createStore<DocumentState<Value>>((set) => ({
    status: 'loading',
    value: definition.defaultValue,
    async load() {
      try {
        set({ status: 'ready', value: await documents.read(definition) });
      } catch {
        set({ status: 'failed' });
      }
    },
    async update(getNewValue) {
      set({ status: 'ready', value: await documents.update(definition, getNewValue) });
    },
  }));

  if (!definition.isKeptOnErase) {
    documents.onErase(() => store.setState({ status: 'ready', value: definition.defaultValue }));
  }
  return store;
}
