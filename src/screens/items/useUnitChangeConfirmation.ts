import { useDialog } from '@/components/ui/Dialog';
import type { UnitChangeEffect } from '@/domain/costing';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';

const MAX_NAME_COUNT = 8;

/** Returns a function that lists the items that a new pack unit or yield unit affects, and asks to go on. */
export function useUnitChangeConfirmation(): (effects: UnitChangeEffect[]) => Promise<boolean> {
  const t = useText('items');
  const format = useFormat();
  const { confirm } = useDialog();

  function describeEffects(effects: UnitChangeEffect[], willMismatch: boolean): string[] {
    const names = effects
      .filter((effect) => effect.willMismatch === willMismatch)
      .map(({ item }) => item.name);
    if (names.length === 0) return [];
    const key = willMismatch ? 'unitChange.mismatched' : 'unitChange.recalculated';
    return [t(key, { names: format.names(names, MAX_NAME_COUNT) })];
  }

  return async (effects) =>
    effects.length === 0 ||
    confirm({
      icon: 'scale-unbalanced',
      tone: 'warning',
      title: t('unitChange.title'),
      message: [...describeEffects(effects, true), ...describeEffects(effects, false)].join('\n\n'),
      confirmLabel: t('unitChange.confirm'),
    });
}
