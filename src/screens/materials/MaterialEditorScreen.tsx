import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';

import { CollapsibleCard } from '@/components/business/CollapsibleCard';
import { useSave } from '@/components/business/useSave';
import { EditorHeader } from '@/components/forms/EditorHeader';
import { FormAmountField } from '@/components/forms/FormFields';
import { useDiscardGuard } from '@/components/forms/useDiscardGuard';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card, RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { compareCostings, listPackUnitChangeEffects, type CostingComparison } from '@/domain/costing';
import { createMaterialUpdateChanges } from '@/domain/materials';
import { listPriceChanges } from '@/domain/priceHistory';
import type { Material, Payloads } from '@/domain/records';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import type { ScreenProps } from '@/navigation/routes';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { MissingRecordScreen } from '@/screens/items/MissingRecordScreen';
import { UsersGroup } from '@/screens/items/UsersGroup';
import { useUnitChangeConfirmation } from '@/screens/items/useUnitChangeConfirmation';
import { useServices, useStores } from '@/stores/StoresProvider';
import { useCosting } from '@/stores/useCosting';
import { useRecords } from '@/stores/useRecords';

import { ImpactSheet } from './ImpactSheet';
import { MaterialFields, UnitPriceCard } from './MaterialFields';
import {
  createMaterialSchema,
  getChangedMaterialFields,
  toMaterialFormValues,
  type MaterialForm,
} from './materialForm';
import { useMaterialDeletion } from './useMaterialDeletion';

export function MaterialEditorScreen({ route }: ScreenProps<'MaterialEditor'>) {
  const t = useText('materials');
  const { materialId, focus } = route.params ?? {};
  const { materials } = useRecords();
  const [material] = useState(materialId === undefined ? null : materials.get(materialId));
  if (material === undefined) return <MissingRecordScreen title={t('editor.editTitle')} />;
  return <MaterialEditor material={material} focus={focus} />;
}

interface MaterialEditorProps {
  /** As it was when the editor opened; null for a new material. */
  material: Material | null;
  focus: 'price' | 'conversions' | undefined;
}

function MaterialEditor({ material, focus }: MaterialEditorProps) {
  const t = useText('materials');
  const tCommon = useText('common');
  const tItems = useText('items');
  const navigation = useAppNavigation();
  const costing = useCosting();
  const save = useSave();
  const deleteMaterial = useMaterialDeletion();
  const confirmUnitChange = useUnitChangeConfirmation();
  const { clock, createId } = useServices();
  const { recordStore, getCosting } = useStores();
  const { business, deletedMaterials } = costing.records;
  const schema = useMemo(() => createMaterialSchema(business.vatRate), [business.vatRate]);
  const [initialValues] = useState(() => toMaterialFormValues(material, business));
  const form = useForm({ resolver: zodResolver(schema), defaultValues: initialValues });
  const { isDirty, isSubmitting } = form.formState;
  const allowExit = useDiscardGuard(isDirty);
  // One id per form, so that a second tap on Save cannot add the material twice.
  const [newMaterialId] = useState(() => createId());
  const [comparison, setComparison] = useState<CostingComparison | null>(null);

  function closeEditor() {
    allowExit();
    navigation.goBack();
  }

  async function createMaterial(payload: Payloads['material']) {
    const message = t('editor.added', { name: payload.name });
    if (await save([{ action: 'put', type: 'material', id: newMaterialId, payload }], { message }))
      closeEditor();
  }

  async function updateMaterial({ id: materialId }: Material, edited: Payloads['material']) {
    const fields = getChangedMaterialFields(schema.parse(initialValues), edited);
    const updated = { ...edited, ...costing.records.materials.get(materialId), ...fields };
    if (!(await confirmUnitChange(listPackUnitChangeEffects(costing, materialId, updated)))) return;

    let costingBefore = costing;
    const isSaved = await save((records) => {
      costingBefore = getCosting(records);
      return createMaterialUpdateChanges(records, {
        materialId,
        fields,
        historyId: createId(),
        now: clock.now(),
      });
    });
    const { records } = recordStore.getState();
    if (!isSaved || !records) return;

    const result = compareCostings(costingBefore, getCosting(records));
    // A first price completes costs rather than moving them, so it needs a report only for a new loss.
    const isFirstPrice = costingBefore.records.materials.get(materialId)?.packPrice === null;
    if (result.movedItems.length > 0 && (!isFirstPrice || result.newLossCells.length > 0)) {
      allowExit();
      setComparison(result);
    } else {
      showToast({ message: tCommon('saved') });
      closeEditor();
    }
  }

  const submitForm = form.handleSubmit((payload) =>
    material ? updateMaterial(material, payload) : createMaterial(payload),
  );
  const storedFocus = focus === 'price' ? focus : undefined;

  return (
    <Screen
      header={
        <EditorHeader
          title={t(material ? 'editor.editTitle' : 'editor.newTitle')}
          onSave={submitForm}
          isSaving={isSubmitting}
        />
      }
    >
      {material && deletedMaterials.has(material.id) && (
        <Banner tone="warning" message={tItems('editor.deletedElsewhere')} />
      )}
      <Card>
        <MaterialFields form={form} initialFocus={material ? storedFocus : 'name'} />
      </Card>
      <UnitPriceCard form={form} material={material} />
      <ConversionsCard form={form} isRequested={focus === 'conversions'} />
      {material && (
        <>
          <PriceHistoryLink material={material} />
          <UsersGroup refType="material" refId={material.id} />
          <Button
            variant="danger"
            icon="trash-can-outline"
            label={tCommon('delete')}
            onPress={async () => {
              if (await deleteMaterial(material)) closeEditor();
            }}
          />
        </>
      )}
      {comparison && (
        <ImpactSheet
          comparison={comparison}
          onOpenItem={(params) => {
            setComparison(null);
            navigation.replace('ItemDetail', params);
          }}
          onClose={() => {
            setComparison(null);
            closeEditor();
          }}
        />
      )}
    </Screen>
  );
}

const FACTOR_NAMES = ['gramsPerMl', 'gramsPerPiece'] as const;

function ConversionsCard({ form: { control }, isRequested }: { form: MaterialForm; isRequested: boolean }) {
  const t = useText('materials');
  const tCommon = useText('common');
  const factors = useWatch({ control, name: FACTOR_NAMES });
  const { errors } = useFormState({ control, name: FACTOR_NAMES });
  return (
    <CollapsibleCard
      icon="swap-horizontal"
      title={t('conversions.title')}
      summary={t('conversions.summary')}
      isNeeded={
        isRequested || factors.some((text) => text !== '') || FACTOR_NAMES.some((name) => errors[name])
      }
    >
      <Text variant="caption" color="secondary">
        {t('conversions.message')}
      </Text>
      {FACTOR_NAMES.map((name) => (
        <FormAmountField
          key={name}
          control={control}
          name={name}
          label={t(`conversions.${name}`)}
          suffix={tCommon('units.g')}
          hint={t(`conversions.${name}Hint`)}
        />
      ))}
    </CollapsibleCard>
  );
}

function PriceHistoryLink({ material }: { material: Material }) {
  const t = useText('materials');
  const format = useFormat();
  const navigation = useAppNavigation();
  const records = useRecords();
  const lastChange = useMemo(() => listPriceChanges(records, material).at(-1), [records, material]);
  return (
    <RowGroup>
      <Row
        icon="chart-line"
        title={t('history.title')}
        subtitle={
          lastChange
            ? t('history.lastChange', { date: format.date(lastChange.entry.changedAt) })
            : t('history.none')
        }
        hasChevron
        onPress={() => navigation.navigate('PriceHistory', { materialId: material.id })}
      />
    </RowGroup>
  );
}
