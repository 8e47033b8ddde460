import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useSave } from '@/components/business/useSave';
import { useTierGate } from '@/components/business/useTierGate';
import { EditorHeader } from '@/components/forms/EditorHeader';
import { FormAmountField, FormTextField } from '@/components/forms/FormFields';
import { getChangedFields } from '@/components/forms/getChangedFields';
import { useDiscardGuard } from '@/components/forms/useDiscardGuard';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { createChannelSetupChanges } from '@/domain/costing';
import { toBig } from '@/domain/decimal';
import type { Channel, Payloads } from '@/domain/records';
import { useText } from '@/i18n/LocaleProvider';
import type { ScreenProps } from '@/navigation/routes';
import { useServices } from '@/stores/StoresProvider';
import { useRecords } from '@/stores/useRecords';

import { ChannelFeeFields } from './ChannelFeeFields';
import { channelSchema, createChannelFormValues, type ChannelFormOutput } from './channelForm';
import { CategoryPresets, ChannelKindChoice } from './ChannelPresets';
import { ChannelPriceSetup } from './ChannelPriceSetup';
import { ChannelProfitPreview } from './ChannelProfitPreview';
import { useDeleteChannel } from './useDeleteChannel';
import { useSellableItems } from './useSellableItems';

function toPayload({ name, kind, fees }: ChannelFormOutput): Payloads['channel'] {
  return { name, kind, ...fees };
}

export function ChannelEditorScreen({ navigation, route }: ScreenProps<'ChannelEditor'>) {
  const t = useText('channels');
  const tCommon = useText('common');
  const tItems = useText('items');
  const save = useSave();
  const deleteChannel = useDeleteChannel();
  const { requireAccess } = useTierGate();
  const { createId } = useServices();
  const { business, channels } = useRecords();
  const sellableItems = useSellableItems();
  const [channel] = useState(channels.get(route.params?.channelId ?? ''));
  const [defaultValues] = useState(() => createChannelFormValues(channel, business));
  const form = useForm({ resolver: zodResolver(channelSchema), defaultValues });
  const { control, formState } = form;
  const allowExit = useDiscardGuard(formState.isDirty);
  const isService = business.type === 'service';
  // A factor that was set as a service business stays editable after the type changes, since it still counts.
  const hasUsageFactor = isService || !toBig(defaultValues.fees.usageFactor).eq(1);

  function closeEditor() {
    allowExit();
    navigation.goBack();
  }

  async function createChannel(values: ChannelFormOutput): Promise<boolean> {
    if (!requireAccess({ kind: 'addChannels', count: 1 })) return false;
    const channelId = createId();
    const { sourceChannelId, increasePct } = values;
    const offeredItemIds = new Set(sellableItems.map((item) => item.id));
    for (const itemId of values.excludedItemIds) offeredItemIds.delete(itemId);
    return save(
      (records) => [
        { action: 'put', type: 'channel', id: channelId, payload: toPayload(values) },
        ...createChannelSetupChanges(records, { channelId, offeredItemIds, sourceChannelId, increasePct }),
      ],
      { message: tCommon('saved') },
    );
  }

  async function updateChannel(id: string, values: ChannelFormOutput): Promise<boolean> {
    const fields = getChangedFields(toPayload(channelSchema.parse(defaultValues)), toPayload(values));
    // An update would bring back a channel that another device has deleted, even with no fields.
    if (Object.keys(fields).length === 0) return true;
    return save([{ action: 'update', type: 'channel', id, fields }], { message: tCommon('saved') });
  }

  const submitForm = form.handleSubmit(async (values) => {
    if (await (channel ? updateChannel(channel.id, values) : createChannel(values))) closeEditor();
  });

  async function handleDelete(deletedChannel: Channel) {
    if (await deleteChannel(deletedChannel)) closeEditor();
  }

  return (
    <Screen
      header={
        <EditorHeader
          title={t(channel ? 'editor.editTitle' : 'editor.newTitle')}
          onSave={submitForm}
          isSaving={formState.isSubmitting}
        />
      }
    >
      {channel && !channels.has(channel.id) && (
        <Banner tone="warning" message={tItems('editor.deletedElsewhere')} />
      )}
      <Card>
        {!isService && <ChannelKindChoice form={form} isNew={!channel} />}
        {isService && !channel && <CategoryPresets form={form} />}
        <FormTextField control={control} name="name" label={tCommon('name')} />
        {hasUsageFactor && (
          <FormAmountField
            control={control}
            name="fees.usageFactor"
            label={t('editor.usageFactor')}
            hint={t('editor.usageFactorHint')}
          />
        )}
      </Card>
      <ChannelFeeFields form={form} />
      {!channel && sellableItems.length > 0 && <ChannelPriceSetup form={form} items={sellableItems} />}
      <ChannelProfitPreview form={form} channelId={channel?.id} />
      {channel && (
        <Button
          variant="danger"
          icon="trash-can-outline"
          label={t('delete.action')}
          onPress={() => void handleDelete(channel)}
        />
      )}
    </Screen>
  );
}
