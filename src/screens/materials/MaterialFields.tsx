import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { IncludesVatSwitch } from '@/components/business/IncludesVatSwitch';
import { MoneyFigure } from '@/components/business/MoneyText';
import { UnitControl } from '@/components/business/UnitControl';
import { FormAmountField, FormTextField } from '@/components/forms/FormFields';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { getSign, ZERO } from '@/domain/decimal';
import { calculateDisplayPrice, calculatePriceChangePct } from '@/domain/materials';
import type { Material } from '@/domain/records';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import { useBusiness } from '@/stores/useRecords';

import { createPriceSchema, packSchema, type MaterialForm } from './materialForm';

const MARK_DIRTY = { shouldDirty: true };

interface MaterialFieldsProps {
  form: MaterialForm;
  initialFocus?: 'name' | 'size' | 'price';
}

/** A material's name, pack and price, for a card or a sheet. */
export function MaterialFields({ form, initialFocus }: MaterialFieldsProps) {
  const t = useText('materials');
  const tCommon = useText('common');
  const format = useFormat();
  const { control, setValue } = form;
  const [isCarton, unit, includesVat] = useWatch({
    control,
    name: ['pack.isCarton', 'pack.unit', 'price.includesVat'],
  });

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={tCommon('name')}
        placeholder={t('editor.namePlaceholder')}
        autoFocus={initialFocus === 'name'}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus(isCarton ? 'pack.count' : 'pack.size')}
      />
      <View className="flex-row gap-3">
        {isCarton && (
          <FormAmountField
            autoFocus
            control={control}
            name="pack.count"
            label={t('editor.packCount')}
            className="flex-1"
          />
        )}
        <FormAmountField
          control={control}
          name="pack.size"
          label={t('editor.packSize')}
          suffix={tCommon(`units.${unit}`)}
          autoFocus={initialFocus === 'size'}
          className="flex-1"
        />
      </View>
      <UnitControl
        accessibilityLabel={t('editor.packUnit')}
        value={unit}
        onChange={(value) => setValue('pack.unit', value, MARK_DIRTY)}
      />
      <FormAmountField
        control={control}
        name="price.text"
        label={t(isCarton ? 'editor.cartonPrice' : 'editor.packPrice')}
        suffix={format.currencyLabel}
        autoFocus={initialFocus === 'price'}
      />
      <IncludesVatSwitch
        value={includesVat}
        onChange={(value) => setValue('price.includesVat', value, MARK_DIRTY)}
      />
      <SwitchRow
        className="p-0"
        title={t('editor.carton')}
        subtitle={t('editor.cartonHint')}
        value={isCarton}
        onChange={(value) => setValue('pack.isCarton', value, MARK_DIRTY)}
      />
    </>
  );
}

/** The live price per kg, L or piece, and its change from that of the stored `material`. */
export function UnitPriceCard({
  form: { control },
  material,
}: {
  form: MaterialForm;
  material: Material | null;
}) {
  const t = useText('materials');
  const format = useFormat();
  const { vatRate } = useBusiness();
  const [packInput, priceInput] = useWatch({ control, name: ['pack', 'price'] });
  const pack = packSchema.safeParse(packInput).data;
  const packPrice = createPriceSchema(vatRate).safeParse(priceInput).data;
  if (material && packPrice === null) return <Banner tone="loss" message={t('editor.missingPrice')} />;

  const price = pack && packPrice ? calculateDisplayPrice({ ...pack, packPrice }) : null;
  if (!pack || !packPrice || !price) return null;
  const changePct = material && calculatePriceChangePct(material, { ...pack, packPrice });
  const changeSign = changePct ? getSign(changePct) : 0;

  return (
    <Card className="gap-0 bg-primary-tint py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="caption" color="primary">
          {t(`pricePer.${price.unit}`)}
        </Text>
        {changePct && changeSign !== 0 && (
          <Badge
            tone={changeSign > 0 ? 'loss' : 'profit'}
            icon={changeSign > 0 ? 'trending-up' : 'trending-down'}
            label={t(changeSign > 0 ? 'editor.up' : 'editor.down', {
              percent: format.percent(changePct.abs()),
            })}
          />
        )}
      </View>
      <MoneyFigure testID="unit-price" amount={price.amount} variant="title" color="primary" />
      <Text variant="caption" color="primary">
        {t(ZERO.eq(vatRate) ? 'editor.summary' : 'editor.summaryWithoutVat', {
          price: format.money(packPrice),
          pack: format.quantity(pack.packSize, pack.packUnit),
        })}
      </Text>
    </Card>
  );
}
