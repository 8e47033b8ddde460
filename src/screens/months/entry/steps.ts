import type { IconName } from '@/components/ui/Icon';

export const ENTRY_STEPS = ['units', 'income', 'purchases', 'review'] as const;
export type EntryStep = (typeof ENTRY_STEPS)[number];

export const STEP_ICONS: Record<EntryStep, IconName> = {
  units: 'counter',
  income: 'cash-multiple',
  purchases: 'cart-outline',
  review: 'clipboard-check-outline',
};
