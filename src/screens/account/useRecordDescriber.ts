import { useStore } from 'zustand';

import type { IconName } from '@/components/ui/Icon';
import type { BusinessRecords, RecordType } from '@/domain/records';
import type { account } from '@/i18n/en/account';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import { isJsonEqual, type Payload, type RecordIdentity } from '@/storage/storedRecord';
import { useStores } from '@/stores/StoresProvider';

const TYPE_ICONS: Record<RecordType, IconName> = {
  business: 'storefront-outline',
  material: 'package-variant-closed',
  priceHistory: 'history',
  item: 'tag-outline',
  component: 'scale',
  channel: 'store-outline',
  channelPrice: 'cash',
  salesEstimate: 'chart-line',
  fixedCost: 'calendar-sync-outline',
  monthRecord: 'calendar-check-outline',
  channelIncome: 'cash-register',
  saleLine: 'counter',
  purchaseLine: 'cart-outline',
  aiConsent: 'shield-account-outline',
  suggestionDismissal: 'lightbulb-outline',
};

type FieldName = keyof typeof account.fields;
type ValueName = keyof typeof account.values;

const FIELD_KINDS: Record<FieldName, 'text' | 'money' | 'number' | 'percent' | 'unit' | 'choice' | 'switch'> =
  {
    name: 'text',
    currency: 'text',
    packPrice: 'money',
    basePrice: 'money',
    price: 'money',
    amount: 'money',
    fixedFee: 'money',
    packagingCost: 'money',
    commissionPerJob: 'money',
    incomeTotal: 'money',
    purchasesTotal: 'money',
    packSize: 'number',
    gramsPerMl: 'number',
    gramsPerPiece: 'number',
    batchYield: 'number',
    quantity: 'number',
    usageFactor: 'number',
    unitCount: 'number',
    units: 'number',
    packs: 'number',
    vatRate: 'percent',
    wastePct: 'percent',
    commissionPct: 'percent',
    jobCommissionPct: 'percent',
    packUnit: 'unit',
    yieldUnit: 'unit',
    unit: 'unit',
    period: 'choice',
    status: 'choice',
    commissionBase: 'choice',
    vatIncludedInPrice: 'switch',
    archived: 'switch',
    isOffered: 'switch',
    isExcludedFromBasis: 'switch',
    granted: 'switch',
  };

export interface FieldDifference {
  label: string;
  lostValue: string;
  currentValue: string;
}

function isKnownType(type: string): type is RecordType {
  return type in TYPE_ICONS;
}

function findName(records: BusinessRecords | null, id: unknown): string | undefined {
  if (!records || typeof id !== 'string') return undefined;
  const { items, materials, channels, deletedItems, deletedMaterials, deletedChannels } = records;
  const tables = [items, materials, channels, deletedItems, deletedMaterials, deletedChannels];
  return tables.find((table) => table.has(id))?.get(id)?.name;
}

/** Puts a record of any type, and the differences between two of its versions, into the owner's words. */
export function useRecordDescriber() {
  const t = useText('account');
  const tCommon = useText('common');
  const format = useFormat();
  const records = useStore(useStores().recordStore, (state) => state.records);

  function describeRecord({ type, payload }: RecordIdentity) {
    const monthId = payload.monthId ?? payload.month;
    const names = [
      payload.name,
      ...[payload.itemId, payload.refId, payload.materialId, payload.channelId].map((id) =>
        findName(records, id),
      ),
      typeof monthId === 'string' && format.month(monthId),
    ].filter((name) => typeof name === 'string');
    const typeName = t(`recordTypes.${isKnownType(type) ? type : 'unknown'}`);
    return {
      icon: isKnownType(type) ? TYPE_ICONS[type] : ('file-outline' as const),
      title: names.length > 0 ? format.details(names.map(format.isolate)) : typeName,
      typeName,
    };
  }

  function formatValue(fieldName: FieldName, value: unknown): string {
    if (value === null || value === undefined) return t('values.empty');
    const text = String(value);
    switch (FIELD_KINDS[fieldName]) {
      case 'text':
        return format.isolate(text);
      case 'money':
        return format.money(text);
      case 'number':
        return format.number(text, 6);
      case 'percent':
        return format.percent(text, 2);
      case 'unit':
        return tCommon(`units.${text}` as 'units.g');
      case 'choice':
        return t(`values.${text as ValueName}`);
      case 'switch':
        return t(value ? 'values.yes' : 'values.no');
    }
  }

  function listDifferences(lost: Payload, current: Payload): FieldDifference[] {
    return (Object.keys(FIELD_KINDS) as FieldName[])
      .filter((fieldName) => !isJsonEqual(lost[fieldName], current[fieldName]))
      .map((fieldName) => ({
        label: t(`fields.${fieldName}`),
        lostValue: formatValue(fieldName, lost[fieldName]),
        currentValue: formatValue(fieldName, current[fieldName]),
      }));
  }

  return { describeRecord, listDifferences };
}
