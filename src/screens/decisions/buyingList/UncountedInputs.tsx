import { RowGroup, SectionLabel } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import type { BuyingList } from '@/domain/planning';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';

/** What the buying list could not count, each with the way to fix it. */
export function UncountedInputs({ list }: { list: BuyingList }) {
  const t = useText('decisions');
  const format = useFormat();
  const { navigate } = useAppNavigation();
  const gaps = [
    {
      title: t('buying.unpriced'),
      names: list.unpricedMaterials.map((material) => material.name),
      onPress: () => navigate('MaterialEditor', { materialId: list.unpricedMaterials[0]?.id }),
    },
    {
      title: t('buying.incomplete'),
      names: list.incompleteItems.map(({ item }) => item.name),
      onPress: () => navigate('FlaggedItems', { flag: 'incomplete' }),
    },
    {
      title: t('buying.unestimated'),
      names: list.unestimatedItems.map(({ item }) => item.name),
      onPress: () => navigate('ExpectedSales'),
    },
  ].filter(({ names }) => names.length > 0);
  if (gaps.length === 0) return null;

  return (
    <>
      <SectionLabel title={t('buying.uncounted')} />
      <RowGroup>
        {gaps.map(({ title, names, onPress }) => (
          <Row
            key={title}
            icon="alert-outline"
            tone="warning"
            title={title}
            subtitle={format.names(names)}
            hasChevron
            onPress={onPress}
          />
        ))}
      </RowGroup>
    </>
  );
}
