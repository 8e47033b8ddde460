import { useMemo } from 'react';

import { useSave } from '@/components/business/useSave';
import { Banner } from '@/components/ui/Banner';
import { RowGroup } from '@/components/ui/Card';
import { useDialog } from '@/components/ui/Dialog';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { addDays } from '@/domain/calendar';
import { ZERO } from '@/domain/decimal';
import {
  createCloseMonthChanges,
  createReopenMonthChanges,
  getMonthData,
  getMonthResult,
  type ClosingWarning,
} from '@/domain/months';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import { useOpenTab } from '@/navigation/useAppNavigation';
import { useServices, useStores } from '@/stores/StoresProvider';
import { useCosting } from '@/stores/useCosting';
import { useToday } from '@/stores/useRecords';

import { BreakdownCard } from '../result/BreakdownCard';
import { ExclusionSwitch } from '../result/ExclusionSwitch';
import { MaterialGapCard } from '../result/MaterialGapCard';
import { NetFigure } from '../result/NetFigure';
import { NextStepButton } from './StepParts';
import type { EntryStep } from './steps';

const WARNING_STEPS = {
  noSales: 'units',
  noIncome: 'income',
  incomeMismatch: 'income',
  noPurchases: 'purchases',
} as const;

interface ReviewStepProps {
  monthId: string;
  /** Null until the owner touches the switch. */
  exclusionChoice: boolean | null;
  onExclusionChange: (isExcluded: boolean) => void;
  onOpenStep: (step: EntryStep) => void;
}

export function ReviewStep({ monthId, exclusionChoice, onExclusionChange, onOpenStep }: ReviewStepProps) {
  const t = useText('months');
  const format = useFormat();
  const save = useSave();
  const openTab = useOpenTab();
  const { confirm } = useDialog();
  const { clock } = useServices();
  const { getCosting } = useStores();
  const costing = useCosting();
  const result = useMemo(() => getMonthResult(costing, monthId), [costing, monthId]);
  const month = format.monthName(monthId);
  // The units of a month that has days left would understate every projection, so it starts out excluded.
  const hasDaysLeft = addDays(useToday(), 1).slice(0, 7) <= monthId;
  const isExcludedFromBasis =
    exclusionChoice ?? getMonthData(costing.records, monthId).record?.isExcludedFromBasis ?? hasDaysLeft;

  function describeWarning(warning: ClosingWarning): string {
    if (warning.code !== 'incomeMismatch') return t(`review.warnings.${warning.code}`);
    const { name, income, expectedIncome } = warning.channel;
    return t('review.warnings.incomeMismatch', {
      name,
      income: format.money(income ?? ZERO),
      expected: format.money(expectedIncome),
    });
  }

  async function closeMonth() {
    const isConfirmed =
      result.warnings.length === 0 ||
      (await confirm({
        icon: 'alert-circle-outline',
        tone: 'warning',
        title: t('review.confirmTitle', { month }),
        message: result.warnings.map(describeWarning).join('\n'),
        confirmLabel: t('review.confirm'),
      }));
    if (!isConfirmed) return;
    const isSaved = await save(
      (records) =>
        createCloseMonthChanges(getCosting(records), monthId, { now: clock.now(), isExcludedFromBasis }),
      { message: t('review.closed', { month }) },
    );
    if (isSaved) openTab('Months', { monthId });
  }

  function applyTodaysTerms() {
    void save(createReopenMonthChanges(monthId, { usesTodaysTerms: true }), {
      message: t('review.todaysTermsApplied'),
      hasUndo: true,
    });
  }

  return (
    <>
      <ScrollBody>
        <NetFigure result={result} />
        {result.warnings.map((warning) => (
          <Banner
            key={warning.code === 'incomeMismatch' ? warning.channel.channelId : warning.code}
            tone="warning"
            message={describeWarning(warning)}
            action={{
              label: t(`review.check.${WARNING_STEPS[warning.code]}`),
              onPress: () => onOpenStep(WARNING_STEPS[warning.code]),
            }}
          />
        ))}
        {result.usesKeptTerms && (
          <Banner
            icon="history"
            message={t('review.keptTerms')}
            action={{ label: t('reopen.useTodaysTerms'), onPress: applyTodaysTerms }}
          />
        )}
        {hasDaysLeft && <Banner icon="calendar-clock-outline" message={t('review.notOver', { month })} />}
        <RowGroup>
          <ExclusionSwitch value={isExcludedFromBasis} onChange={onExclusionChange} />
        </RowGroup>
        <BreakdownCard result={result} />
        <MaterialGapCard result={result} />
      </ScrollBody>
      <NextStepButton label={t('review.close', { month })} onPress={() => void closeMonth()} />
    </>
  );
}
