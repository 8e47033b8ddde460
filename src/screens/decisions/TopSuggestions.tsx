import { View } from 'react-native';

import { LockedFeature } from '@/components/business/LockedFeature';
import { MoneyText } from '@/components/business/MoneyText';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { isZero } from '@/domain/decimal';
import { getSuggestionId } from '@/domain/planning';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import { useOpenTab } from '@/navigation/useAppNavigation';
import { useFocusedValue } from '@/screens/planning/useFocusedValue';
import { useCosting } from '@/stores/useCosting';
import { useToday } from '@/stores/useRecords';

import { describeSuggestion, SUGGESTION_ICONS } from './suggestions/describeSuggestion';
import { ALL_SUGGESTIONS_REQUEST, useSuggestions } from './suggestions/useSuggestions';

const TOP_SUGGESTION_COUNT = 3;

export function TopSuggestions() {
  const t = useText('decisions');
  const tCommon = useText('common');
  const format = useFormat();
  const openTab = useOpenTab();
  const suggestions = useSuggestions(useFocusedValue(useCosting()), useFocusedValue(useToday()));
  if (!suggestions || suggestions.active.length === 0) return null;
  const openSuggestions = () => openTab('Decisions', { section: 'suggestions' });

  return (
    <View className="-mt-2">
      <View className="flex-row items-center justify-between gap-3">
        <Text role="heading" variant="heading" className="shrink">
          {t('suggestions.homeTitle')}
        </Text>
        <Button variant="plain" label={tCommon('seeAll')} onPress={openSuggestions} className="px-0" />
      </View>
      <View className="gap-3">
        <RowGroup>
          {suggestions.active.slice(0, TOP_SUGGESTION_COUNT).map((suggestion) => {
            const { name, summary } = describeSuggestion(suggestion, t, format);
            return (
              <Row
                key={getSuggestionId(suggestion)}
                icon={SUGGESTION_ICONS[suggestion.kind]}
                title={name}
                subtitle={summary}
                trailing={
                  isZero(suggestion.addedProfit) ? (
                    t('suggestions.endsLoss')
                  ) : (
                    <MoneyText amount={suggestion.addedProfit} isSigned />
                  )
                }
                onPress={openSuggestions}
              />
            );
          })}
        </RowGroup>
        {suggestions.lockedCount > 0 && <LockedFeature request={ALL_SUGGESTIONS_REQUEST} isCompact />}
      </View>
    </View>
  );
}
