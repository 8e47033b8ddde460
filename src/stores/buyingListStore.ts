import { z } from 'zod';

import type { CoreStores } from './createStores';
import { createDocumentStore, type DocumentStore } from './documentStore';

const checkedLinesSchema = z.looseObject({
  /** The month that `materialIds` belong to; null before the first line is checked. */
  monthId: z.string().nullable(),
  materialIds: z.array(z.string()),
});

export type CheckedLines = z.infer<typeof checkedLinesSchema>;

/** Each month starts with no line checked. */
export function listCheckedMaterialIds(checkedLines: CheckedLines, monthId: string): string[] {
  return checkedLines.monthId === monthId ? checkedLines.materialIds : [];
}

export function toggleLine(checkedLines: CheckedLines, monthId: string, materialId: string): CheckedLines {
  const materialIds = new Set(listCheckedMaterialIds(checkedLines, monthId));
  if (!materialIds.delete(materialId)) materialIds.add(materialId);
  return { ...checkedLines, monthId, materialIds: [...materialIds] };
}

/** The buying-list lines that were checked on this device. They do not sync. */
export function createBuyingListStore({ documents }: CoreStores): DocumentStore<CheckedLines> {
  return createDocumentStore<CheckedLines>(documents, {
    key: 'buyingList',
    schema: checkedLinesSchema,
    defaultValue: { monthId: null, materialIds: [] },
    isKeptOnErase: false,
  });
}
