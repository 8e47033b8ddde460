import { memo } from 'react';

import { LockedFeature } from '@/components/business/LockedFeature';
import { useTierGate } from '@/components/business/useTierGate';
import { TabHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { PaidFeature } from '@/domain/tiers';
import { useText } from '@/i18n/LocaleProvider';
import type { DecisionSection, TabScreenProps } from '@/navigation/routes';
import { useFocusedValue } from '@/screens/planning/useFocusedValue';
import { useCosting } from '@/stores/useCosting';
import { useToday } from '@/stores/useRecords';

import { BuyingListSection } from './buyingList/BuyingListSection';
import { DemandSection } from './demand/DemandSection';
import { PlanningIconButtons } from './PlanningLinks';
import { RadarSection } from './radar/RadarSection';
import { SuggestionsSection } from './suggestions/SuggestionsSection';

const SECTIONS: DecisionSection[] = ['suggestions', 'demand', 'radar', 'buyingList'];

// Memoized, so that a save on another screen renders no section while this tab is hidden.
const SECTION_COMPONENTS = {
  suggestions: memo(SuggestionsSection),
  demand: memo(DemandSection),
  radar: memo(RadarSection),
  buyingList: memo(BuyingListSection),
};

const PAID_FEATURES: Partial<Record<DecisionSection, PaidFeature>> = {
  demand: 'quadrants',
  radar: 'radar',
  buyingList: 'buyingList',
};

export function DecisionsScreen({ route, navigation }: TabScreenProps<'Decisions'>) {
  const t = useText('decisions');
  const costing = useFocusedValue(useCosting());
  const dayId = useFocusedValue(useToday());
  const { hasAccess } = useTierGate();
  const section = route.params?.section ?? 'suggestions';
  const feature = PAID_FEATURES[section];
  const Section = SECTION_COMPONENTS[section];

  const header = (
    <>
      <TabHeader title={t('title')} actions={section !== 'suggestions' && <PlanningIconButtons />} />
      <SegmentedControl
        accessibilityLabel={t('title')}
        options={SECTIONS.map((value) => ({ value, label: t(`sections.${value}`) }))}
        value={section}
        onChange={(value) => navigation.setParams({ section: value })}
        className="mx-4 mb-1"
      />
    </>
  );

  return (
    <Screen header={header} hasList>
      {feature && !hasAccess({ kind: 'feature', feature }) ? (
        <ScrollBody>
          <LockedFeature request={{ kind: 'feature', feature }} />
        </ScrollBody>
      ) : (
        <Section costing={costing} dayId={dayId} />
      )}
    </Screen>
  );
}
