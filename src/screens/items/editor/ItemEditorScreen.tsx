import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { LockedFeature } from '@/components/business/LockedFeature';
import { useTierGate } from '@/components/business/useTierGate';
import { Banner } from '@/components/ui/Banner';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import type { NestingError } from '@/domain/costing';
import { removeInvisibleCharacters } from '@/domain/digits';
import { useText } from '@/i18n/LocaleProvider';
import type { ScreenProps } from '@/navigation/routes';
import { useServices } from '@/stores/StoresProvider';
import { useCosting } from '@/stores/useCosting';
import { useRecords } from '@/stores/useRecords';

import { MissingRecordScreen } from '../MissingRecordScreen';
import { ADD_ITEM_REQUEST } from '../useItemActions';
import { BatchCard } from './BatchCard';
import { ComponentList } from './ComponentList';
import { IdentityCard } from './IdentityCard';
import { ItemEditorHeader, type EditorSession } from './ItemEditorHeader';
import { createEmptyItemValues, itemSchema, toItemFormValues } from './itemForm';
import { LiveCostCard } from './LiveCostCard';
import { JobCommissionCard, PriceCard } from './PriceCard';

export function ItemEditorScreen({ route }: ScreenProps<'ItemEditor'>) {
  const t = useText('items');
  const costing = useCosting();
  const { createId } = useServices();
  const { hasAccess } = useTierGate();
  const { itemId, sourceItemId, focus } = route.params ?? {};

  const [session] = useState((): EditorSession | null => {
    const { business, items } = costing.records;
    const storedId = itemId ?? sourceItemId;
    if (storedId === undefined) {
      return { itemId: createId(), isNew: true, initialValues: createEmptyItemValues(business) };
    }
    const item = items.get(storedId);
    if (!item) return null;
    const values = toItemFormValues(item, costing.itemCosts.graph.listComponents(storedId), business);
    if (itemId !== undefined) return { itemId, isNew: false, initialValues: values };
    const rows = values.rows.map((row) => ({ ...row, componentId: createId() }));
    const name = removeInvisibleCharacters(t('editor.copyName', { name: item.name }));
    return { itemId: createId(), isNew: true, sourceItemId, initialValues: { ...values, name, rows } };
  });
  // A form that has opened stays open, even if a sync then reaches the limit.
  const [wasAllowed] = useState(() => itemId !== undefined || hasAccess(ADD_ITEM_REQUEST));

  if (!session) return <MissingRecordScreen title={t('editor.editTitle')} />;
  if (!wasAllowed && !hasAccess(ADD_ITEM_REQUEST)) {
    return (
      <Screen header={<Header title={t('editor.newTitle')} />}>
        <LockedFeature request={ADD_ITEM_REQUEST} />
      </Screen>
    );
  }
  return <ItemEditor session={session} isPriceFocused={focus === 'price'} />;
}

// This component reads no form value or form state, so a keystroke renders only the parts that do.
function ItemEditor({ session, isPriceFocused }: { session: EditorSession; isPriceFocused: boolean }) {
  const t = useText('items');
  const { itemId, isNew, initialValues } = session;
  const form = useForm({ resolver: zodResolver(itemSchema), defaultValues: initialValues });
  const [nestingError, setNestingError] = useState<NestingError | null>(null);
  const isDeleted = useRecords().deletedItems.has(itemId);
  const clearNestingError = () => setNestingError(null);

  return (
    <Screen header={<ItemEditorHeader form={form} session={session} onNestingError={setNestingError} />}>
      {isDeleted && <Banner tone="warning" message={t('editor.deletedElsewhere')} />}
      <IdentityCard
        form={form}
        isNameFocused={isNew}
        userNames={nestingError?.code === 'serviceInUse' ? nestingError.userNames : null}
        onKindChange={clearNestingError}
      />
      <LiveCostCard form={form} itemId={itemId} />
      <ComponentList
        form={form}
        itemId={itemId}
        nestingError={nestingError?.code === 'serviceInUse' ? null : nestingError}
        onRowRemoved={clearNestingError}
      />
      <JobCommissionCard form={form} />
      <PriceCard form={form} itemId={itemId} autoFocus={isPriceFocused} />
      <BatchCard form={form} />
    </Screen>
  );
}
