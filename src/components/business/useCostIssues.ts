import type { CostIssue } from '@/domain/costing';
import { useText } from '@/i18n/LocaleProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';

/** Words the cause of an incomplete cost, and opens the editor in which it can be fixed. */
export function useCostIssues() {
  const t = useText('items');
  const navigation = useAppNavigation();
  return {
    describeIssue: ({ code, name }: Pick<CostIssue, 'code' | 'name'>): string =>
      t(`issues.${code}`, { name: name ?? '' }),

    openIssueFix({ code, itemId, row }: CostIssue): void {
      if (code === 'missingPrice' && row) {
        navigation.push('MaterialEditor', { materialId: row.refId, focus: 'price' });
      } else {
        navigation.push('ItemEditor', { itemId });
      }
    },
  };
}
