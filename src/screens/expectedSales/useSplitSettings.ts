import { useEffect, useState } from 'react';
import { z } from 'zod';

import { useWriteGuard } from '@/components/business/useSave';
import type { DocumentDefinition } from '@/storage/documents';
import { useStores } from '@/stores/StoresProvider';
import { useCosting } from '@/stores/useCosting';

import { calculateChannelShares } from './estimateTotals';

const splitSchema = z.looseObject({ shares: z.record(z.string(), z.string()), openDayCount: z.string() });

/** How an item's total becomes monthly units per channel. It is an entry aid, so it stays on this device. */
export type SplitSettings = z.infer<typeof splitSchema>;

const SPLIT_DOCUMENT: DocumentDefinition<SplitSettings> = {
  key: 'salesSplit',
  schema: splitSchema,
  defaultValue: { shares: {}, openDayCount: '30' },
};

/** The saved settings. Until shares are saved for exactly today's channels, they follow the expected units. */
export function useSplitSettings() {
  const { documents } = useStores();
  const guardWrite = useWriteGuard();
  const costing = useCosting();
  // Fixed when the screen opens, so that every total typed during this visit is split alike.
  const [derivedShares] = useState(() => calculateChannelShares(costing));
  const [settings, setSettings] = useState(SPLIT_DOCUMENT.defaultValue);

  useEffect(() => {
    // After a failed read the screen shows the defaults, and a later save reports the failure.
    documents.read(SPLIT_DOCUMENT).then(setSettings, () => setSettings(SPLIT_DOCUMENT.defaultValue));
  }, [documents]);

  function saveSplit(newSettings: SplitSettings): Promise<boolean> {
    return guardWrite(
      documents.update(SPLIT_DOCUMENT, (saved) => ({ ...saved, ...newSettings })).then(setSettings),
    );
  }

  const { channels } = costing;
  const hasCurrentShares =
    Object.keys(settings.shares).length === channels.length &&
    channels.every(({ id }) => id in settings.shares);
  return { split: { ...settings, shares: hasCurrentShares ? settings.shares : derivedShares }, saveSplit };
}
