import { View } from 'react-native';

import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { BusinessRecords } from '@/domain/records';
import { useText } from '@/i18n/LocaleProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';

interface SetupChecklistProps {
  records: BusinessRecords;
  hasExpectedSales: boolean;
}

/** Takes the projection's place until there are expected sales, and then lists only the open steps. */
export function SetupChecklist({ records, hasExpectedSales }: SetupChecklistProps) {
  const t = useText('shell');
  const navigation = useAppNavigation();
  const hasItemForSale = [...records.items.values()].some(
    (item) => item.kind !== 'recipe' || item.basePrice !== null,
  );
  const steps = [
    {
      name: 'material',
      icon: 'package-variant-closed',
      route: 'MaterialEditor',
      // A service business can sell without any supplies.
      isDone: records.materials.size > 0 || hasExpectedSales,
    },
    { name: 'item', icon: 'tag-outline', route: 'ItemEditor', isDone: hasItemForSale },
    {
      name: 'fixedCost',
      icon: 'calendar-sync-outline',
      route: 'FixedCostEditor',
      isDone: records.fixedCosts.size > 0,
    },
    { name: 'sales', icon: 'counter', route: 'ExpectedSales', isDone: hasExpectedSales },
  ] as const;
  const openSteps = steps.filter((step) => !step.isDone);
  if (openSteps.length === 0) return null;

  const doneCount = steps.length - openSteps.length;
  return (
    <>
      {!hasExpectedSales && (
        <View className="gap-1 rounded-[20px] bg-hero p-5">
          <Text role="heading" variant="title" color="on-hero">
            {t('home.checklist.title')}
          </Text>
          <Text color="on-hero">
            {t('home.checklist.progress', { done: doneCount, total: steps.length })}
          </Text>
          <View className="flex-row gap-1.5 pt-2">
            {steps.map((step, index) => (
              <View
                key={step.name}
                className={`h-1.5 flex-1 rounded-full bg-on-hero ${index < doneCount ? 'opacity-100' : 'opacity-25'}`}
              />
            ))}
          </View>
        </View>
      )}
      <RowGroup>
        {(hasExpectedSales ? openSteps : steps).map(({ name, icon, route, isDone }) =>
          isDone ? (
            <Row
              key={name}
              icon="check"
              tone="profit"
              title={t(`home.checklist.${name}`)}
              titleColor="secondary"
              subtitle={t('home.checklist.isDone')}
            />
          ) : (
            <Row
              key={name}
              icon={icon}
              title={t(`home.checklist.${name}`)}
              subtitle={t(`home.checklist.${name}Hint`)}
              hasChevron
              onPress={() => navigation.navigate(route)}
            />
          ),
        )}
      </RowGroup>
    </>
  );
}
