import { useMemo, type ReactNode } from 'react';

import { useSave } from '@/components/business/useSave';
import { useTierGate } from '@/components/business/useTierGate';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { useDialog } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Row';
import { createExcludeMonthChanges, createReopenMonthChanges, getMonthResult } from '@/domain/months';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useFocusedValue } from '@/screens/planning/useFocusedValue';
import { useCosting } from '@/stores/useCosting';
import { useCurrentMonthId } from '@/stores/useRecords';

import { findNextOpenMonthId } from './monthStatus';
import { BreakdownCard } from './result/BreakdownCard';
import { ExclusionSwitch } from './result/ExclusionSwitch';
import { LateEntriesNotice } from './result/LateEntriesNotice';
import { MaterialGapCard } from './result/MaterialGapCard';
import { NetFigure } from './result/NetFigure';
import { SalesRankingCards } from './result/SalesRankingCards';

export function ClosedMonth({ monthId, trend }: { monthId: string; trend: ReactNode }) {
  const t = useText('months');
  const format = useFormat();
  const navigation = useAppNavigation();
  const save = useSave();
  const { choose } = useDialog();
  const { requireAccess } = useTierGate();
  const costing = useFocusedValue(useCosting());
  const result = useMemo(() => getMonthResult(costing, monthId), [costing, monthId]);
  const nextMonthId = findNextOpenMonthId(costing.records, monthId, useCurrentMonthId());

  async function reopenMonth() {
    const terms = await choose({
      icon: 'lock-open-outline',
      title: t('reopen.title', { month: format.monthName(monthId) }),
      message: t('reopen.message'),
      actions: [
        { value: 'kept', label: t('reopen.keepTerms'), variant: 'primary' },
        { value: 'today', label: t('reopen.useTodaysTerms'), variant: 'tinted' },
      ],
    });
    if (terms && (await save(createReopenMonthChanges(monthId, { usesTodaysTerms: terms === 'today' })))) {
      navigation.navigate('MonthEntry', { monthId });
    }
  }

  function enterMonth(enteredMonthId: string) {
    if (requireAccess({ kind: 'month', monthId: enteredMonthId })) {
      navigation.navigate('MonthEntry', { monthId: enteredMonthId });
    }
  }

  return (
    <>
      <NetFigure result={result} />
      <LateEntriesNotice monthId={monthId} onReopen={() => void reopenMonth()} />
      {trend}
      {nextMonthId !== null && (
        <Button
          label={t('enterFigures', { month: format.monthName(nextMonthId) })}
          onPress={() => enterMonth(nextMonthId)}
        />
      )}
      <BreakdownCard result={result} />
      <MaterialGapCard result={result} />
      <SalesRankingCards result={result} />
      <RowGroup>
        <ExclusionSwitch
          value={result.isExcludedFromBasis}
          onChange={(isExcluded) => void save(createExcludeMonthChanges(monthId, isExcluded))}
        />
        <Row
          icon="lock-open-outline"
          title={t('reopen.action')}
          subtitle={
            result.closedAt ? t('reopen.closedOn', { date: format.date(result.closedAt) }) : undefined
          }
          hasChevron
          onPress={() => void reopenMonth()}
        />
      </RowGroup>
    </>
  );
}
