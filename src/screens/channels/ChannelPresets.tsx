import { useWatch } from 'react-hook-form';
import { Pressable, View } from 'react-native';

import { CHANNEL_ICONS } from '@/components/business/channelIcons';
import { Chips } from '@/components/ui/Chips';
import { Field } from '@/components/ui/Field';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { CHANNEL_KINDS } from '@/domain/costing';
import { useText } from '@/i18n/LocaleProvider';

import { MARK_DIRTY, type ChannelForm } from './channelForm';

const SALES_KINDS = CHANNEL_KINDS.filter((kind) => kind !== 'category');

// Presets give a name only. Rates and usage factors differ by business, so the owner enters them.
const CATEGORY_PRESET_GROUPS = [
  { group: 'size', presets: ['small', 'medium', 'large'] },
  { group: 'level', presets: ['basic', 'full', 'premium'] },
  { group: 'turnaround', presets: ['regular', 'sameDay', 'express'] },
] as const;

function setPresetName(form: ChannelForm, name: string): void {
  form.setValue('name', name, { ...MARK_DIRTY, shouldValidate: true });
}

/** Sets the channel's kind, and its name unless the owner has typed one. */
export function ChannelKindChoice({ form, isNew }: { form: ChannelForm; isNew: boolean }) {
  const t = useText('channels');
  const [selectedKind, name] = useWatch({ control: form.control, name: ['kind', 'name'] });
  const hasSelection = !isNew || name !== '';

  function selectKind(kind: (typeof SALES_KINDS)[number]) {
    playSelectionHaptic();
    form.setValue('kind', kind, MARK_DIRTY);
    const isPresetName = name === '' || SALES_KINDS.some((other) => t(`kinds.${other}`) === name);
    if (isPresetName) setPresetName(form, t(`kinds.${kind}`));
  }

  return (
    <Field label={t('editor.kind')}>
      <View role="radiogroup" accessibilityLabel={t('editor.kind')} className="flex-row flex-wrap gap-2">
        {SALES_KINDS.map((kind) => {
          const isSelected = hasSelection && kind === selectedKind;
          return (
            <Pressable
              key={kind}
              role="radio"
              aria-checked={isSelected}
              onPress={() => selectKind(kind)}
              className={`grow basis-[30%] items-center gap-1 rounded-control border-2 px-1 py-2 active:opacity-60 ${isSelected ? 'border-primary bg-primary-tint' : 'border-transparent bg-background'}`}
            >
              <Icon name={CHANNEL_ICONS[kind]} size={24} color={isSelected ? 'primary' : 'secondary'} />
              <Text
                variant="compact"
                weight="semibold"
                color={isSelected ? 'primary' : 'text'}
                align="center"
              >
                {t(`kinds.${kind}`)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </Field>
  );
}

export function CategoryPresets({ form }: { form: ChannelForm }) {
  const t = useText('channels');
  const name = useWatch({ control: form.control, name: 'name' });
  return CATEGORY_PRESET_GROUPS.map(({ group, presets }) => (
    <Field key={group} label={t(`presetGroups.${group}`)}>
      <Chips
        accessibilityLabel={t(`presetGroups.${group}`)}
        options={presets.map((preset) => ({ value: t(`presets.${preset}`), label: t(`presets.${preset}`) }))}
        value={name}
        onChange={(presetName) => setPresetName(form, presetName)}
      />
    </Field>
  ));
}
