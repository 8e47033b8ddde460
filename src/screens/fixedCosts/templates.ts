import type { IconName } from '@/components/ui/Icon';
import type { FixedCostPeriod } from '@/domain/fixedCosts';
import type { BusinessType } from '@/domain/records';

const CALCULATORS = ['depreciation', 'endOfService'] as const;
export type Calculator = (typeof CALCULATORS)[number];

export const TEMPLATES = {
  ownerPay: { icon: 'account-outline', period: 'monthly' },
  depreciation: { icon: 'trending-down', period: 'monthly' },
  endOfService: { icon: 'hand-coin-outline', period: 'monthly' },
  licences: { icon: 'certificate-outline', period: 'yearly' },
  workPermits: { icon: 'card-account-details-outline', period: 'biennial' },
  insurance: { icon: 'shield-check-outline', period: 'yearly' },
  maintenance: { icon: 'wrench-outline', period: 'semiannual' },
  marketing: { icon: 'bullhorn-outline', period: 'monthly' },
  utilities: { icon: 'lightning-bolt-outline', period: 'monthly' },
  subscriptions: { icon: 'cellphone-cog', period: 'monthly' },
  staffHousing: { icon: 'home-account', period: 'monthly' },
} as const satisfies Record<string, { icon: IconName; period: FixedCostPeriod }>;

export type TemplateKey = keyof typeof TEMPLATES;

const ALL_TEMPLATE_KEYS = Object.keys(TEMPLATES) as TemplateKey[];

export const TEMPLATE_KEYS_BY_BUSINESS_TYPE: Record<BusinessType, readonly TemplateKey[]> = {
  food: ALL_TEMPLATE_KEYS,
  service: ALL_TEMPLATE_KEYS,
  home: ['ownerPay', 'depreciation', 'utilities', 'licences', 'marketing', 'maintenance', 'subscriptions'],
};

export function listCalculators(businessType: BusinessType): Calculator[] {
  return CALCULATORS.filter((calculator) =>
    TEMPLATE_KEYS_BY_BUSINESS_TYPE[businessType].includes(calculator),
  );
}

export function findCalculator(templateKey: TemplateKey | undefined): Calculator | null {
  return CALCULATORS.find((calculator) => calculator === templateKey) ?? null;
}
