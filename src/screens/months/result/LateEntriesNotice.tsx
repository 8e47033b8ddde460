import { useMemo } from 'react';

import { Banner } from '@/components/ui/Banner';
import { listLateEntries, type LateEntry } from '@/domain/months';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import { useFocusedValue } from '@/screens/planning/useFocusedValue';
import { useRecords } from '@/stores/useRecords';

const MAX_LISTED_COUNT = 4;

/** Flags the lines that changed after the month was closed, which its figures do not count. */
export function LateEntriesNotice({ monthId, onReopen }: { monthId: string; onReopen: () => void }) {
  const t = useText('months');
  const format = useFormat();
  const records = useFocusedValue(useRecords());
  const entries = useMemo(() => listLateEntries(records, monthId), [records, monthId]);
  if (entries.length === 0) return null;

  function describeEntry(entry: LateEntry): string {
    const formatValue = entry.kind === 'sale' ? format.number : format.money;
    const values = { before: formatValue(entry.closedValue), after: formatValue(entry.currentValue) };
    switch (entry.kind) {
      case 'sale':
        return t('late.sale', { ...values, item: entry.itemName, channel: entry.channelName });
      case 'income':
        return t('late.income', { ...values, channel: entry.channelName });
      case 'purchase':
        return entry.materialName === null
          ? t('late.otherPurchases', values)
          : t('late.purchase', { ...values, material: entry.materialName });
    }
  }

  return (
    <Banner
      tone="warning"
      icon="clock-alert-outline"
      title={t('late.title', { count: entries.length })}
      message={[...entries.slice(0, MAX_LISTED_COUNT).map(describeEntry), t('late.message')].join('\n')}
      action={{ label: t('late.reopen'), onPress: onReopen }}
    />
  );
}
