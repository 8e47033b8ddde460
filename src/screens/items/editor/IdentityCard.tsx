import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Pressable, View } from 'react-native';

import { getItemIcon, listItemIcons } from '@/components/business/itemIcons';
import { FormTextField } from '@/components/forms/FormFields';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/Field';
import { Icon, IconCircle } from '@/components/ui/Icon';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { BusinessType, Item } from '@/domain/records';
import { useFormat } from '@/i18n/FormatProvider';
import { useLocale, useText } from '@/i18n/LocaleProvider';

import type { ItemForm } from './itemForm';

const KINDS_BY_BUSINESS_TYPE: Record<BusinessType, Item['kind'][]> = {
  food: ['product', 'recipe'],
  home: ['product', 'recipe'],
  service: ['service', 'recipe'],
};

interface IdentityCardProps {
  form: ItemForm;
  isNameFocused: boolean;
  /** The items whose use of this one rejected making it a service. */
  userNames: string[] | null;
  onKindChange: () => void;
}

/** The item's name, icon and kind. */
export function IdentityCard({ form, isNameFocused, userNames, onKindChange }: IdentityCardProps) {
  const t = useText('items');
  const tCommon = useText('common');
  const format = useFormat();
  const { businessType } = useLocale();
  const { field: kindField } = useController({ control: form.control, name: 'kind' });
  // An item keeps its kind on offer after the business changes its type.
  const [initialValues] = useState(() => ({ ...form.getValues() }));
  const kinds = [...new Set([...KINDS_BY_BUSINESS_TYPE[businessType], initialValues.kind])];

  function changeKind(kind: Item['kind']) {
    if (kind === kindField.value) return;
    kindField.onChange(kind);
    // Only a service has a job commission. Its fields return to their stored values when it is one again.
    for (const name of ['commissionPerJob', 'jobCommissionPct'] as const) {
      const text = kind === 'service' ? initialValues[name] : '';
      form.setValue(name, text, { shouldDirty: true });
      form.clearErrors(name);
    }
    onKindChange();
  }

  return (
    <Card>
      <View className="flex-row items-start gap-3">
        <FormTextField
          control={form.control}
          name="name"
          label={tCommon('name')}
          placeholder={t(
            kindField.value === 'recipe' ? 'editor.recipePlaceholder' : 'editor.namePlaceholder',
          )}
          autoFocus={isNameFocused}
          className="flex-1"
        />
        <IconPicker form={form} />
      </View>
      <SegmentedControl
        accessibilityLabel={t('editor.kind')}
        options={kinds.map((value) => ({
          value,
          label: value === 'recipe' ? tCommon('terms.recipe') : t(`kinds.${value}`),
        }))}
        value={kindField.value}
        onChange={changeKind}
      />
      {userNames && <FieldError message={t('nesting.serviceInUse', { names: format.names(userNames) })} />}
      {!userNames && kindField.value === 'recipe' && (
        <Text variant="footnote" color="secondary">
          {t('editor.recipeHint')}
        </Text>
      )}
    </Card>
  );
}

function IconPicker({ form: { control } }: { form: ItemForm }) {
  const t = useText('items');
  const { businessType } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const { field } = useController({ control, name: 'iconName' });
  const [name, kind] = useWatch({ control, name: ['name', 'kind'] });
  const currentIcon = getItemIcon({ name, kind, iconName: field.value }, businessType);

  return (
    <>
      <Pressable
        role="button"
        accessibilityLabel={t('editor.chooseIcon')}
        onPress={() => setIsOpen(true)}
        className="mt-6 active:opacity-60"
      >
        <IconCircle name={currentIcon} size={48} />
        <View className="absolute -bottom-1 -end-1 rounded-full bg-card p-0.5">
          <Icon name="pencil-circle" size={18} color="primary" />
        </View>
      </Pressable>
      {isOpen && (
        <Sheet title={t('editor.chooseIcon')} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" className="flex-row flex-wrap justify-center gap-2">
            {listItemIcons(businessType).map((icon, index) => (
              <Pressable
                key={icon}
                role="radio"
                aria-checked={icon === currentIcon}
                accessibilityLabel={t('editor.iconLabel', { number: index + 1 })}
                onPress={() => {
                  field.onChange(icon);
                  setIsOpen(false);
                }}
                className={`h-12 w-12 items-center justify-center rounded-full active:opacity-60 ${icon === currentIcon ? 'bg-primary' : 'bg-primary-tint'}`}
              >
                <Icon name={icon} size={26} color={icon === currentIcon ? 'on-primary' : 'primary'} />
              </Pressable>
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
