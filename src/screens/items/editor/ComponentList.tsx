import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { View } from 'react-native';

import { MoneyLine } from '@/components/business/MoneyLine';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/Field';
import { calculateBatchLines, type NestingError } from '@/domain/costing';
import { isZero, ONE } from '@/domain/decimal';
import { toDisplayQuantity } from '@/domain/units';
import { useFormat } from '@/i18n/FormatProvider';
import { useDirection, useText } from '@/i18n/LocaleProvider';
import { useServices } from '@/stores/StoresProvider';

import { ComponentPicker, type PickedComponent } from './ComponentPicker';
import { ComponentRow } from './ComponentRow';
import type { ItemForm } from './itemForm';
import { useItemDraft } from './useItemDraft';

type RowNestingError = Exclude<NestingError, { code: 'serviceInUse' }>;

interface ComponentListProps {
  form: ItemForm;
  itemId: string;
  nestingError: RowNestingError | null;
  onRowRemoved: () => void;
}

export function ComponentList({ form, itemId, nestingError, onRowRemoved }: ComponentListProps) {
  const t = useText('items');
  const format = useFormat();
  const direction = useDirection();
  const { createId } = useServices();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'rows' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function describeNestingError(error: RowNestingError): string {
    const path = error.path.map(format.isolate).join(direction === 'rtl' ? ' ← ' : ' → ');
    return error.code === 'cycle'
      ? t('nesting.cycle', { path })
      : t('nesting.tooDeep', { path, maxLevel: error.maxLevel });
  }

  function addRow({ unit, ...reference }: PickedComponent) {
    setIsPickerOpen(false);
    append(
      { componentId: createId(), ...reference, amount: { text: '', unit } },
      { focusName: `rows.${fields.length}.amount.text` },
    );
  }

  const nestingMessage = nestingError ? describeNestingError(nestingError) : undefined;
  // The offending row is absent when another device added it.
  const offendingIndex = fields.findIndex((row) => row.refId === nestingError?.refId);

  return (
    <>
      {fields.length > 0 && (
        <RowGroup>
          {fields.map((row, index) => (
            <ComponentRow
              key={row.id}
              form={form}
              itemId={itemId}
              index={index}
              row={row}
              nestingMessage={index === offendingIndex ? nestingMessage : undefined}
              onRemove={() => {
                remove(index);
                onRowRemoved();
              }}
            />
          ))}
        </RowGroup>
      )}
      {nestingMessage !== undefined && offendingIndex < 0 && <FieldError message={nestingMessage} />}
      <BatchTotals form={form} itemId={itemId} />
      <Button
        variant="dashed"
        icon="plus"
        label={t('editor.addComponent')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <ComponentPicker
          itemId={itemId}
          addedRefIds={fields.map((row) => row.refId)}
          onPick={addRow}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

/** The lines that lead from the rows to the batch's cost, when it is not simply their sum. */
function BatchTotals({ form, itemId }: { form: ItemForm; itemId: string }) {
  const t = useText('items');
  const tCommon = useText('common');
  const format = useFormat();
  const draft = useItemDraft(form, itemId);
  if (!draft || draft.cost.rows.length === 0) return null;

  const { recipe, cost, yieldUnit } = draft;
  const { wasteCost, roundingDifference } = calculateBatchLines(cost, format.currency);
  const hasWaste = !isZero(recipe.wastePct);
  const isBatch = !ONE.eq(recipe.batchYield);
  if (!hasWaste && !isBatch && isZero(roundingDifference)) return null;

  const { value, unit } = toDisplayQuantity(recipe.batchYield, yieldUnit);
  return (
    <View className="gap-1 px-4">
      {hasWaste && (
        <MoneyLine
          label={t('batch.wasteOf', { percent: format.percent(recipe.wastePct) })}
          amount={wasteCost}
          color="secondary"
        />
      )}
      {!isZero(roundingDifference) && (
        <MoneyLine label={tCommon('rounding')} amount={roundingDifference} color="secondary" />
      )}
      <MoneyLine
        isTotal
        label={isBatch ? t('batch.total', { quantity: format.quantity(value, unit) }) : t('tree.total')}
        amount={cost.batchCost}
        color={cost.isIncomplete ? 'loss' : 'text'}
      />
    </View>
  );
}
