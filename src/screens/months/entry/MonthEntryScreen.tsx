import { useEffect, useState } from 'react';

import { LockedFeature } from '@/components/business/LockedFeature';
import { useSave } from '@/components/business/useSave';
import { useTierGate } from '@/components/business/useTierGate';
import { EditorHeader } from '@/components/forms/EditorHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { createPrefillIncomeChanges } from '@/domain/months';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import type { ScreenProps } from '@/navigation/routes';
import { useOpenTab } from '@/navigation/useAppNavigation';
import { useRecords } from '@/stores/useRecords';

import { AllMonthsGate } from '../AllMonthsGate';
import { getMonthStatus } from '../monthStatus';
import { IncomeStep } from './IncomeStep';
import { PurchasesStep } from './PurchasesStep';
import { ReviewStep } from './ReviewStep';
import { NextStepButton, StepTabs } from './StepParts';
import type { EntryStep } from './steps';
import { UnitsStep } from './UnitsStep';

const NEXT_STEPS = { units: 'income', income: 'purchases', purchases: 'review' } as const;

function EntrySteps({ monthId, initialStep }: { monthId: string; initialStep: EntryStep }) {
  const t = useText('months');
  const save = useSave();
  const [step, setStep] = useState(initialStep);
  const [exclusionChoice, setExclusionChoice] = useState<boolean | null>(null);
  const request = { kind: 'month', monthId } as const;
  const hasAccess = useTierGate().hasAccess(request);
  // Clearing an earlier month's only figure, to type it again, must not lock the free tier out of it.
  const [wasAllowed] = useState(hasAccess);
  const isAllowed = wasAllowed || hasAccess;

  // Only stored income counts, so the prefilled amounts are stored by whichever way the owner gets past them.
  useEffect(() => {
    if (!isAllowed || step === 'units' || step === 'income') return;
    void save((records) => createPrefillIncomeChanges(records, monthId));
  }, [isAllowed, step, monthId, save]);

  if (!isAllowed) return <LockedFeature request={request} />;
  return (
    <>
      <StepTabs step={step} onSelect={setStep} />
      {step === 'units' && <UnitsStep monthId={monthId} />}
      {step === 'income' && <IncomeStep monthId={monthId} />}
      {step === 'purchases' && <PurchasesStep monthId={monthId} />}
      {step === 'review' && (
        <ReviewStep
          monthId={monthId}
          exclusionChoice={exclusionChoice}
          onExclusionChange={setExclusionChoice}
          onOpenStep={setStep}
        />
      )}
      {step !== 'review' && (
        <NextStepButton label={t(`${step}.next`)} onPress={() => setStep(NEXT_STEPS[step])} />
      )}
    </>
  );
}

export function MonthEntryScreen({ route }: ScreenProps<'MonthEntry'>) {
  const { monthId, step = 'units' } = route.params;
  const t = useText('months');
  const format = useFormat();
  const openTab = useOpenTab();
  const records = useRecords();
  const header = <EditorHeader title={format.month(monthId)} />;

  function renderBody() {
    // Another device can close the month while it is being entered here.
    if (getMonthStatus(records, monthId) === 'closed') {
      return (
        <EmptyState
          icon="lock-check-outline"
          title={t('review.closed', { month: format.monthName(monthId) })}
          action={{ label: t('review.seeResult'), onPress: () => openTab('Months', { monthId }) }}
        />
      );
    }
    return <EntrySteps key={monthId} monthId={monthId} initialStep={step} />;
  }

  return (
    <AllMonthsGate header={header}>
      <Screen hasList header={header}>
        {renderBody()}
      </Screen>
    </AllMonthsGate>
  );
}
