import { View } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { TabHeader } from '@/components/ui/Header';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { SyncStatusButton } from '@/screens/account/SyncStatusButton';
import { TrialBanner } from '@/screens/billing/TrialBanner';
import { TopSuggestions } from '@/screens/decisions/TopSuggestions';
import { useCosting } from '@/stores/useCosting';
import { useCurrentMonthId } from '@/stores/useRecords';

import { FlagCount } from './FlagCount';
import { ProjectionCard } from './ProjectionCard';
import { SectionLinks } from './SectionLinks';
import { SetupChecklist } from './SetupChecklist';

export function HomeScreen() {
  const t = useText('shell');
  const format = useFormat();
  const navigation = useAppNavigation();
  const monthId = useCurrentMonthId();
  const costing = useCosting();
  const { records } = costing;
  const projection = costing.getProjection();
  const { hasExpectedSales, lossItemCount, incompleteItemCount, unestimatedItemCount } = projection;

  const header = (
    <TabHeader
      overline={format.month(monthId)}
      title={records.business.name}
      actions={
        <>
          <SyncStatusButton />
          <IconButton
            icon="cog-outline"
            accessibilityLabel={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    />
  );

  return (
    <Screen header={header}>
      <TrialBanner />
      {hasExpectedSales && <ProjectionCard projection={projection} business={records.business} />}
      <SetupChecklist records={records} hasExpectedSales={hasExpectedSales} />
      {records.items.size > 0 && (
        <View className="flex-row flex-wrap gap-3">
          <FlagCount flag="loss" count={lossItemCount} />
          <FlagCount flag="incomplete" count={incompleteItemCount} />
        </View>
      )}
      {hasExpectedSales && unestimatedItemCount > 0 && (
        <RowGroup>
          <Row
            icon="counter"
            tone="warning"
            title={t('home.withoutSales', { count: unestimatedItemCount })}
            subtitle={t('home.withoutSalesHint')}
            hasChevron
            onPress={() => navigation.navigate('ExpectedSales')}
          />
        </RowGroup>
      )}
      <TopSuggestions />
      <SectionLinks />
    </Screen>
  );
}
