import { useMemo, useState } from 'react';

import { LockedFeature } from '@/components/business/LockedFeature';
import { useTierGate } from '@/components/business/useTierGate';
import { RowGroup } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import type { Costing } from '@/domain/costing';
import { isZero } from '@/domain/decimal';
import { calculateBreakEven } from '@/domain/planning';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import type { ScreenProps } from '@/navigation/routes';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useCosting } from '@/stores/useCosting';
import { useCurrentMonthId } from '@/stores/useRecords';

import { BreakEvenFigures } from './BreakEvenFigures';
import { findMissingInput, MissingInputState } from './MissingInputState';
import { ScopeSheet } from './ScopeSheet';
import { useFocusedValue } from './useFocusedValue';

const ACCESS_REQUEST = { kind: 'feature', feature: 'breakEven' } as const;

function BreakEvenOutcome({ costing, itemId }: { costing: Costing; itemId: string | null }) {
  const t = useText('planning');
  const format = useFormat();
  const { navigate } = useAppNavigation();
  const monthId = useCurrentMonthId();
  const result = useMemo(() => calculateBreakEven(costing, monthId, itemId), [costing, monthId, itemId]);

  if (result.status === 'noCells') {
    const input = itemId === null ? findMissingInput(costing) : null;
    return (
      <MissingInputState input={input ?? 'prices'} icon="scale-balance" message={t('breakEven.noCells')} />
    );
  }
  if (result.status === 'noProfit') {
    const names = format.names([...new Set(result.lossCells.map((cell) => cell.item.name))]);
    const namesLosses = itemId === null && result.lossCells.length > 0;
    return (
      <EmptyState
        icon="scale-unbalanced"
        tone="loss"
        title={t('breakEven.impossible')}
        message={t(namesLosses ? 'breakEven.noProfitWithLosses' : 'breakEven.noProfit', {
          amount: format.moneyWithCurrency(result.averageProfit),
          names,
        })}
        action={{
          label: t('breakEven.reviewPrices'),
          onPress: () => (itemId === null ? navigate('PriceMatrix') : navigate('ItemDetail', { itemId })),
        }}
      />
    );
  }
  if (isZero(result.monthlyFixedCost)) {
    return (
      <MissingInputState input="fixedCosts" icon="scale-balance" message={t('breakEven.noFixedCosts')} />
    );
  }
  return <BreakEvenFigures breakEven={result} isWholeMix={itemId === null} />;
}

export function BreakEvenScreen({ route, navigation }: ScreenProps<'BreakEven'>) {
  const t = useText('planning');
  const costing = useFocusedValue(useCosting());
  const { hasAccess } = useTierGate();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // An item that another device deletes gives way to the whole mix.
  const item = costing.records.items.get(route.params?.itemId ?? '');
  const pricedItems = useMemo(() => [...new Set(costing.listCells().map((cell) => cell.item))], [costing]);
  const header = <Header title={t('breakEven.title')} />;

  if (!hasAccess(ACCESS_REQUEST)) {
    return (
      <Screen header={header}>
        <LockedFeature request={ACCESS_REQUEST} />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      {pricedItems.length > 0 && (
        <RowGroup>
          <Row
            icon="scale-balance"
            title={item?.name ?? t('breakEven.wholeMix')}
            subtitle={t('breakEven.scopeHint')}
            hasChevron
            onPress={() => setIsSheetOpen(true)}
          />
        </RowGroup>
      )}
      <BreakEvenOutcome costing={costing} itemId={item?.id ?? null} />
      {isSheetOpen && (
        <ScopeSheet
          title={t('breakEven.scopeTitle')}
          role="radio"
          options={pricedItems}
          allLabel={t('breakEven.wholeMix')}
          selectedIds={new Set(item ? [item.id] : [])}
          onSelect={(itemId) => {
            navigation.setParams({ itemId: itemId ?? undefined });
            setIsSheetOpen(false);
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
