import { useState } from 'react';

import { useTierGate } from '@/components/business/useTierGate';
import { useIsLargeText } from '@/components/ui/accessibility';
import { Badge } from '@/components/ui/Badge';
import { TabHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import type { TabScreenProps } from '@/navigation/routes';
import { useCurrentMonthId, useRecords } from '@/stores/useRecords';

import { AllMonthsGate } from './AllMonthsGate';
import { ClosedMonth } from './ClosedMonth';
import { LockedMonth } from './LockedMonth';
import { MonthPickerSheet } from './MonthPickerSheet';
import { findDefaultMonthId, getMonthStatus } from './monthStatus';
import { OpenMonth } from './OpenMonth';
import { TrendCard } from './trend/TrendCard';

function SelectedMonth({ navigation, route }: TabScreenProps<'Months'>) {
  const t = useText('months');
  const format = useFormat();
  const isLargeText = useIsLargeText();
  const records = useRecords();
  const currentMonthId = useCurrentMonthId();
  const { hasAccess } = useTierGate();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isAccessible = (monthId: string) => hasAccess({ kind: 'month', monthId });
  const monthId = route.params?.monthId ?? findDefaultMonthId(records, currentMonthId, isAccessible);
  const status = getMonthStatus(records, monthId);
  const selectMonth = (selectedMonthId: string) => navigation.setParams({ monthId: selectedMonthId });

  function renderBody() {
    if (!isAccessible(monthId)) return <LockedMonth monthId={monthId} />;
    const trend = <TrendCard selectedMonthId={monthId} onSelect={selectMonth} />;
    if (status === 'closed') return <ClosedMonth monthId={monthId} trend={trend} />;
    return <OpenMonth monthId={monthId} trend={trend} onPickMonth={() => setIsPickerOpen(true)} />;
  }

  const header = (
    <TabHeader
      title={format.month(monthId, isLargeText ? 'short' : 'long')}
      onTitlePress={() => setIsPickerOpen(true)}
      actions={
        status !== 'empty' && (
          <Badge
            className="me-2 self-center"
            tone={status === 'closed' ? 'secondary' : 'warning'}
            icon={status === 'closed' ? 'lock-outline' : 'pencil-outline'}
            label={t(`status.${status}`)}
          />
        )
      }
    />
  );

  return (
    <Screen hasList header={header}>
      {/* The key scrolls to the top when the kind of content changes, and not between two closed months. */}
      <ScrollBody key={status}>{renderBody()}</ScrollBody>
      {isPickerOpen && (
        <MonthPickerSheet
          selectedMonthId={monthId}
          onSelect={selectMonth}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}

export function MonthsScreen(props: TabScreenProps<'Months'>) {
  const t = useText('shell');
  return (
    <AllMonthsGate header={<TabHeader title={t('tabs.Months')} />}>
      <SelectedMonth {...props} />
    </AllMonthsGate>
  );
}
