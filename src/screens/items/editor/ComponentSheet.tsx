import { UnitControl } from '@/components/business/UnitControl';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Sheet } from '@/components/ui/Sheet';
import type { RowCost } from '@/domain/costing';
import type { PackUnit } from '@/domain/records';
import { useText } from '@/i18n/LocaleProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';

interface ComponentSheetProps {
  name: string;
  rowCost: RowCost;
  unit: PackUnit;
  onUnitChange: (unit: PackUnit) => void;
  onRemove: () => void;
  onClose: () => void;
}

/** A row's unit, its fault with the ways to fix it, and its removal. */
export function ComponentSheet({
  name,
  rowCost,
  unit,
  onUnitChange,
  onRemove,
  onClose,
}: ComponentSheetProps) {
  const t = useText('items');
  const tCommon = useText('common');
  const navigation = useAppNavigation();
  const { material, subItem, issueCode } = rowCost;
  const sourceUnit = material?.packUnit ?? subItem?.yieldUnit;

  function openEditor(focus?: 'conversions') {
    onClose();
    if (material) navigation.push('MaterialEditor', { materialId: material.id, focus });
    else if (subItem) navigation.push('ItemEditor', { itemId: subItem.id });
  }

  return (
    <Sheet title={name} onClose={onClose} footer={<Button label={tCommon('done')} onPress={onClose} />}>
      {(issueCode === 'missingReference' || issueCode === 'cycle') && (
        <Banner tone="loss" message={t(`rowFixes.${issueCode}`)} />
      )}
      {sourceUnit && (
        <Field label={t('editor.unit')}>
          <UnitControl accessibilityLabel={t('editor.unit')} value={unit} onChange={onUnitChange} />
        </Field>
      )}
      {issueCode === 'unitMismatch' && sourceUnit && (
        <Banner
          tone="loss"
          message={t(material ? 'rowFixes.packMismatch' : 'rowFixes.yieldMismatch', {
            sourceUnit: tCommon(`units.${sourceUnit}`),
            unit: tCommon(`units.${unit}`),
          })}
          action={
            material
              ? { label: t('rowFixes.addConversion'), onPress: () => openEditor('conversions') }
              : undefined
          }
        />
      )}
      {sourceUnit && (
        <Button
          variant="neutral"
          icon="pencil-outline"
          label={t('editor.editNamed', { name })}
          onPress={() => openEditor()}
        />
      )}
      <Button variant="danger" icon="trash-can-outline" label={t('editor.remove')} onPress={onRemove} />
    </Sheet>
  );
}
