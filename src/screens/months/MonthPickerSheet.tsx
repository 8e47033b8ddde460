import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { useTierGate } from '@/components/business/useTierGate';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { Pager } from '@/components/ui/Pager';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { addMonths, parseMonthId } from '@/domain/calendar';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import { useCurrentMonthId, useRecords } from '@/stores/useRecords';

import { getMonthStatus } from './monthStatus';

const EARLIEST_YEAR = 2000;
const STATUS_COLORS = { empty: 'secondary', started: 'warning', closed: 'primary' } as const;

interface MonthPickerSheetProps {
  selectedMonthId: string;
  onSelect: (monthId: string) => void;
  onClose: () => void;
}

export function MonthPickerSheet({ selectedMonthId, onSelect, onClose }: MonthPickerSheetProps) {
  const t = useText('months');
  const format = useFormat();
  const records = useRecords();
  const currentMonthId = useCurrentMonthId();
  const { hasAccess } = useTierGate();
  const [year, setYear] = useState(parseMonthId(selectedMonthId).year);
  const monthIds = Array.from({ length: 12 }, (_, index) => addMonths(`${year}-01`, index));

  function renderMonth(monthId: string) {
    const status = getMonthStatus(records, monthId);
    const isSelected = monthId === selectedMonthId;
    const isFuture = monthId > currentMonthId && status === 'empty';
    const statusText = t(hasAccess({ kind: 'month', monthId }) ? `status.${status}` : 'status.locked');
    return (
      <Pressable
        key={monthId}
        role="radio"
        aria-checked={isSelected}
        disabled={isFuture}
        onPress={() => {
          playSelectionHaptic();
          onSelect(monthId);
          onClose();
        }}
        className={`min-h-16 grow basis-[30%] items-center justify-center rounded-control border-2 px-1 active:opacity-60 ${isSelected ? 'border-primary bg-primary-tint' : 'border-transparent bg-background'} ${isFuture ? 'opacity-40' : 'opacity-100'}`}
      >
        <Text variant="control" weight="semibold" numberOfLines={1} adjustsFontSizeToFit>
          {format.monthName(monthId)}
        </Text>
        {!isFuture && (
          <Text variant="compact" color={STATUS_COLORS[status]} numberOfLines={1}>
            {statusText}
          </Text>
        )}
      </Pressable>
    );
  }

  return (
    <Sheet title={t('picker.title')} onClose={onClose}>
      <Pager
        page={{
          hasPrevious: year > EARLIEST_YEAR,
          hasNext: year < parseMonthId(currentMonthId).year,
          moveBy: (yearCount) => setYear(year + yearCount),
        }}
        label={t('picker.year', { year })}
        previousLabel={t('picker.previousYear')}
        nextLabel={t('picker.nextYear')}
      />
      <View role="radiogroup" accessibilityLabel={t('picker.title')} className="flex-row flex-wrap gap-2">
        {monthIds.map(renderMonth)}
      </View>
    </Sheet>
  );
}
