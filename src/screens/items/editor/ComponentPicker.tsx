import { zodResolver } from '@hookform/resolvers/zod';
import { useDeferredValue, useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { getItemIcon, MATERIAL_ICON } from '@/components/business/itemIcons';
import { useSave } from '@/components/business/useSave';
import { useDiscardConfirmation } from '@/components/forms/useDiscardGuard';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { Row } from '@/components/ui/Row';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import type { Reference } from '@/domain/costing';
import type { BaseUnit, Item, Material } from '@/domain/records';
import { filterByQuery, sortByName } from '@/domain/search';
import { getBaseUnit } from '@/domain/units';
import { useFormat } from '@/i18n/FormatProvider';
import { useLocale, useText } from '@/i18n/LocaleProvider';
import { MaterialFields, UnitPriceCard } from '@/screens/materials/MaterialFields';
import { createMaterialSchema, toMaterialFormValues } from '@/screens/materials/materialForm';
import { useServices } from '@/stores/StoresProvider';
import { useRecords } from '@/stores/useRecords';

export type PickedComponent = Reference & { unit: BaseUnit };

interface ComponentPickerProps {
  itemId: string;
  addedRefIds: string[];
  onPick: (component: PickedComponent) => void;
  onClose: () => void;
}

function toPickedComponent(candidate: Material | Item): PickedComponent {
  return 'packUnit' in candidate
    ? { refType: 'material', refId: candidate.id, unit: getBaseUnit(candidate.packUnit) }
    : { refType: 'item', refId: candidate.id, unit: candidate.yieldUnit };
}

/** Searches materials and recipes, and creates a material in the same sheet. */
export function ComponentPicker({ itemId, addedRefIds, onPick, onClose }: ComponentPickerProps) {
  const t = useText('items');
  const tMaterials = useText('materials');
  const save = useSave();
  const confirmDiscard = useDiscardConfirmation();
  const { createId } = useServices();
  const { business, materials, items } = useRecords();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);

  const candidates = useMemo(() => {
    const subItems = [...items.values()].filter((item) => item.id !== itemId && !item.archived);
    const getName = ({ name }: Material | Item) => name;
    return [
      ...sortByName([...materials.values(), ...subItems.filter(({ kind }) => kind === 'recipe')], getName),
      ...sortByName(
        subItems.filter(({ kind }) => kind === 'product'),
        getName,
      ),
    ];
  }, [materials, items, itemId]);
  const matches = useMemo(
    () => filterByQuery(candidates, deferredQuery, ({ name }) => name),
    [candidates, deferredQuery],
  );

  const [isCreating, setIsCreating] = useState(candidates.every(({ id }) => addedRefIds.includes(id)));
  const form = useForm({
    resolver: zodResolver(createMaterialSchema(business.vatRate)),
    defaultValues: toMaterialFormValues(null, business),
  });
  const { isDirty, isSubmitting } = form.formState;
  const newName = query.trim();

  function startCreating() {
    form.reset({ ...toMaterialFormValues(null, business), name: newName });
    setIsCreating(true);
  }

  const createMaterial = form.handleSubmit(async (payload) => {
    const id = createId();
    const isSaved = await save([{ action: 'put', type: 'material', id, payload }]);
    if (isSaved) onPick(toPickedComponent({ id, ...payload }));
  });

  async function closePicker() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      title={isCreating ? tMaterials('editor.newTitle') : t('editor.addComponent')}
      hasList={!isCreating}
      onClose={closePicker}
      footer={
        isCreating && <Button label={t('picker.create')} onPress={createMaterial} isLoading={isSubmitting} />
      }
    >
      {isCreating ? (
        <>
          <MaterialFields form={form} initialFocus={newName === '' ? 'name' : 'size'} />
          <UnitPriceCard form={form} material={null} />
        </>
      ) : (
        <>
          <View className="px-4 pt-1">
            <SearchField value={query} onChangeText={setQuery} placeholder={t('picker.search')} />
          </View>
          <List
            data={matches}
            keyExtractor={({ id }) => id}
            keyboardDismissMode="on-drag"
            ListHeaderComponent={
              <Row
                className="px-0 py-2"
                icon="plus"
                title={
                  newName === '' ? tMaterials('editor.newTitle') : t('picker.createNamed', { name: newName })
                }
                titleColor="primary"
                onPress={startCreating}
              />
            }
            renderItem={({ item: candidate }) => (
              <CandidateRow
                candidate={candidate}
                isAdded={addedRefIds.includes(candidate.id)}
                onPress={() => onPick(toPickedComponent(candidate))}
              />
            )}
          />
        </>
      )}
    </Sheet>
  );
}

interface CandidateRowProps {
  candidate: Material | Item;
  isAdded: boolean;
  onPress: () => void;
}

function CandidateRow({ candidate, isAdded, onPress }: CandidateRowProps) {
  const t = useText('items');
  const tCommon = useText('common');
  const tMaterials = useText('materials');
  const format = useFormat();
  const { businessType } = useLocale();
  const isMaterial = 'packUnit' in candidate;

  function describeCandidate(): string {
    if (!isMaterial) return candidate.kind === 'recipe' ? tCommon('terms.recipe') : t('kinds.product');
    if (candidate.packPrice === null) return tMaterials('list.noPrice');
    const pack = format.quantity(candidate.packSize, candidate.packUnit);
    return t('editor.packPrice', { price: format.money(candidate.packPrice), pack });
  }

  return (
    <Row
      className="px-0 py-2"
      icon={isMaterial ? MATERIAL_ICON : getItemIcon(candidate, businessType)}
      tone={isMaterial ? 'secondary' : 'primary'}
      title={candidate.name}
      subtitle={describeCandidate()}
      trailing={isAdded ? <Badge tone="primary" icon="check" label={t('picker.added')} /> : undefined}
      onPress={onPress}
    />
  );
}
