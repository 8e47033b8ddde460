import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { LockedFeature } from '@/components/business/LockedFeature';
import { Button } from '@/components/ui/Button';
import { EmptyState, LoadingState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import type { Costing } from '@/domain/costing';
import { getSuggestionId, listUnfixableLosses } from '@/domain/planning';
import { useText } from '@/i18n/LocaleProvider';
import { IncompleteCostBanner } from '@/screens/planning/IncompleteCostBanner';
import { findMissingInput, MissingInputState } from '@/screens/planning/MissingInputState';

import { PlanningTiles } from '../PlanningLinks';
import type { SectionProps } from '../sectionProps';
import { DismissedSheet } from './DismissedSheet';
import { SuggestionCard } from './SuggestionCard';
import { UnfixableLosses } from './UnfixableLosses';
import { useActionGuard } from './useActionGuard';
import { ALL_SUGGESTIONS_REQUEST, useSuggestions } from './useSuggestions';

function NoSuggestions({ costing }: { costing: Costing }) {
  const t = useText('decisions');
  const input = findMissingInput(costing);
  if (input)
    return <MissingInputState input={input} icon="lightbulb-on-outline" message={t('suggestions.purpose')} />;
  return (
    <EmptyState
      icon="check-decagram-outline"
      title={t('suggestions.none')}
      message={t('suggestions.noneHint')}
    />
  );
}

export function SuggestionsSection({ costing, dayId }: SectionProps) {
  const t = useText('decisions');
  const suggestions = useSuggestions(costing, dayId);
  const unfixableLosses = useMemo(() => listUnfixableLosses(costing), [costing]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const guardAction = useActionGuard();
  if (!suggestions) return <LoadingState />;
  const { active, dismissed, lockedCount } = suggestions;
  const incompleteCount = costing.getProjection().incompletePricedItemCount;

  const header = (
    <View className="gap-3">
      <PlanningTiles />
      <UnfixableLosses losses={unfixableLosses} />
      <View className="-mt-3 min-h-11 flex-row items-center justify-between gap-x-3">
        <Text variant="caption" color="secondary" className="shrink">
          {active.length > 0 && t('suggestions.ranking')}
        </Text>
        {dismissed.length > 0 && (
          <Button
            variant="plain"
            label={t('suggestions.showDismissed', { total: dismissed.length })}
            onPress={() => setIsSheetOpen(true)}
            className="px-0"
          />
        )}
      </View>
    </View>
  );

  const footer = (
    <View className="gap-3">
      {lockedCount > 0 && <LockedFeature request={ALL_SUGGESTIONS_REQUEST} isCompact />}
      {incompleteCount > 0 && (
        <IncompleteCostBanner message={t('incompleteLeftOut', { total: incompleteCount })} />
      )}
    </View>
  );

  return (
    <>
      <List
        data={active}
        keyExtractor={getSuggestionId}
        renderItem={({ item }) => (
          <View className="pb-3">
            <SuggestionCard suggestion={item} guardAction={guardAction} />
          </View>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={lockedCount > 0 ? null : <NoSuggestions costing={costing} />}
        ListFooterComponent={footer}
      />
      {isSheetOpen && <DismissedSheet suggestions={dismissed} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
