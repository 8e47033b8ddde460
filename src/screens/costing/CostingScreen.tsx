import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { TabHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useAndroidBack } from '@/components/ui/useAndroidBack';
import type { ItemSortKey } from '@/domain/costing';
import { useText } from '@/i18n/LocaleProvider';
import type { CostingSection, TabScreenProps } from '@/navigation/routes';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { ChannelsSection } from '@/screens/channels/ChannelsSection';
import { FixedCostsSection } from '@/screens/fixedCosts/FixedCostsSection';
import { ItemsSection } from '@/screens/items/list/ItemsSection';
import { MaterialsSection } from '@/screens/materials/MaterialsSection';

export function CostingScreen({ route, navigation: tabNavigation }: TabScreenProps<'Costing'>) {
  const t = useText('items');
  const tCommon = useText('common');
  const tShell = useText('shell');
  const navigation = useAppNavigation();
  const section = route.params?.section ?? 'items';
  // The query is null while the search field is closed.
  const [query, setQuery] = useState<string | null>(null);
  const [sortKey, setSortKey] = useState<ItemSortKey>('profit');
  const isSearchable = section === 'items' || section === 'materials';
  const isSearching = isSearchable && query !== null;
  useAndroidBack(useIsFocused() && isSearching, () => setQuery(null));

  const sections: { value: CostingSection; label: string }[] = [
    { value: 'items', label: tCommon('terms.items') },
    { value: 'materials', label: tCommon('terms.materials') },
    { value: 'channels', label: tCommon('terms.channels') },
    { value: 'fixedCosts', label: t('tab.fixed') },
  ];

  const header = (
    <>
      <TabHeader
        title={tShell('tabs.Costing')}
        actions={
          <>
            {isSearchable && (
              <IconButton
                icon={isSearching ? 'magnify-close' : 'magnify'}
                accessibilityLabel={isSearching ? t('tab.closeSearch') : tCommon('search')}
                onPress={() => setQuery(isSearching ? null : '')}
              />
            )}
            <IconButton
              icon="counter"
              accessibilityLabel={tShell('home.links.expectedSales')}
              onPress={() => navigation.navigate('ExpectedSales')}
            />
            <IconButton
              icon="table-large"
              accessibilityLabel={tShell('home.links.priceMatrix')}
              onPress={() => navigation.navigate('PriceMatrix')}
            />
          </>
        }
      />
      <View className="gap-2 px-4 pb-1">
        <SegmentedControl
          accessibilityLabel={t('tab.sections')}
          options={sections}
          value={section}
          onChange={(value) => tabNavigation.setParams({ section: value })}
        />
        {isSearching && <SearchField autoFocus value={query} onChangeText={setQuery} />}
      </View>
    </>
  );

  return (
    <Screen hasList header={header}>
      {section === 'items' && (
        <ItemsSection query={query ?? ''} sortKey={sortKey} onSortKeyChange={setSortKey} />
      )}
      {section === 'materials' && <MaterialsSection query={query ?? ''} />}
      {section === 'channels' && <ChannelsSection />}
      {section === 'fixedCosts' && <FixedCostsSection />}
    </Screen>
  );
}
