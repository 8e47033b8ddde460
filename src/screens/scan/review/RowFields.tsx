import { View } from 'react-native';

import { AmountField } from '@/components/forms/AmountField';
import { useFieldErrorText } from '@/components/forms/useFieldErrorText';
import { Field } from '@/components/ui/Field';
import { SwitchRow } from '@/components/ui/Row';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import type { DocType, DraftRow, RowField, RowReview } from '@/domain/scan';
import { PACK_UNITS } from '@/domain/units';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';

interface RowFieldsProps {
  docType: DocType;
  review: RowReview;
  onChange: (fields: Partial<DraftRow>) => void;
}

/** The inputs of one row. Each shows its error at once, since the text came from the scan. */
export function RowFields({ docType, review, onChange }: RowFieldsProps) {
  const t = useText('scan');
  const tCommon = useText('common');
  const format = useFormat();
  const getErrorText = useFieldErrorText();
  const { row, fieldErrors, packs } = review;

  function findErrorText(field: RowField): string | undefined {
    const error = fieldErrors[field];
    return error && getErrorText(error);
  }

  function getInputProps(field: Exclude<RowField, 'packUnit'>) {
    return {
      value: row[field],
      error: findErrorText(field),
      onChangeText: (text: string) => onChange({ [field]: text }),
    };
  }

  const nameField = row.action === 'create' && (
    <TextField label={tCommon('name')} {...getInputProps('name')} />
  );
  if (docType !== 'invoice') {
    return (
      <>
        {nameField}
        {docType === 'menu' ? (
          <AmountField label={t('fields.price')} suffix={format.currencyLabel} {...getInputProps('price')} />
        ) : (
          <AmountField label={t('fields.units')} {...getInputProps('quantity')} />
        )}
      </>
    );
  }

  const boughtPack = packs?.differentBought;
  return (
    <>
      {nameField}
      <View className="flex-row gap-3">
        <AmountField label={t('fields.packPrice')} className="flex-1" {...getInputProps('price')} />
        <AmountField label={t('fields.packSize')} className="flex-1" {...getInputProps('packSize')} />
      </View>
      <Field label={t('fields.packUnit')} error={findErrorText('packUnit')}>
        <SegmentedControl
          accessibilityLabel={t('fields.packUnit')}
          options={PACK_UNITS.map((unit) => ({ value: unit, label: tCommon(`units.${unit}`) }))}
          value={row.packUnit}
          onChange={(packUnit) => onChange({ packUnit })}
        />
      </Field>
      <View className="flex-row gap-3">
        <AmountField label={t('fields.packCount')} className="flex-1" {...getInputProps('quantity')} />
        <AmountField label={t('fields.lineTotal')} className="flex-1" {...getInputProps('lineTotal')} />
      </View>
      {row.action === 'update' && (
        <SwitchRow
          title={t('fields.updatesPrice')}
          subtitle={row.updatesPrice ? undefined : t('change.purchaseOnly')}
          value={row.updatesPrice}
          onChange={(updatesPrice) => onChange({ updatesPrice })}
          className="min-h-11 p-0"
        />
      )}
      {boughtPack && row.updatesPrice && (
        <SwitchRow
          title={t('fields.adoptsPackSize', { pack: format.quantity(boughtPack.value, boughtPack.unit) })}
          subtitle={row.adoptsPackSize ? undefined : t('fields.keepsPackSize')}
          value={row.adoptsPackSize}
          onChange={(adoptsPackSize) => onChange({ adoptsPackSize })}
          className="min-h-11 p-0"
        />
      )}
    </>
  );
}
