import { useFormState } from 'react-hook-form';

import { useSave } from '@/components/business/useSave';
import { EditorHeader } from '@/components/forms/EditorHeader';
import { useDiscardGuard } from '@/components/forms/useDiscardGuard';
import { playOutcomeHaptic } from '@/components/ui/haptics';
import { useNumberPad } from '@/components/ui/numberPad/NumberPadProvider';
import { showToast } from '@/components/ui/Toast';
import { listYieldUnitChangeEffects, type NestingError } from '@/domain/costing';
import { useText } from '@/i18n/LocaleProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useStores } from '@/stores/StoresProvider';
import { useCosting } from '@/stores/useCosting';

import { useUnitChangeConfirmation } from '../useUnitChangeConfirmation';
import { createItemChanges } from './itemChanges';
import { itemSchema, type ItemForm, type ItemFormValues, type ItemValues } from './itemForm';

export interface EditorSession {
  itemId: string;
  isNew: boolean;
  sourceItemId?: string;
  initialValues: ItemFormValues;
}

interface ItemEditorHeaderProps {
  form: ItemForm;
  session: EditorSession;
  onNestingError: (error: NestingError | null) => void;
}

/** The editor's bar, which saves the form and guards it against leaving. */
export function ItemEditorHeader({ form, session, onNestingError }: ItemEditorHeaderProps) {
  const t = useText('items');
  const tCommon = useText('common');
  const navigation = useAppNavigation();
  const costing = useCosting();
  const { getCosting } = useStores();
  const save = useSave();
  const { closePad } = useNumberPad();
  const confirmUnitChange = useUnitChangeConfirmation();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const allowExit = useDiscardGuard(isDirty);
  const { itemId, isNew, sourceItemId, initialValues } = session;

  async function saveItem(edited: ItemValues) {
    closePad();
    const initial = isNew ? null : itemSchema.parse(initialValues);
    const { yieldUnit } = edited.fields;
    const hasNewYieldUnit = initial !== null && initial.fields.yieldUnit !== yieldUnit;
    const effects = hasNewYieldUnit ? listYieldUnitChangeEffects(costing, itemId, yieldUnit) : [];
    if (!(await confirmUnitChange(effects))) return;

    let nestingError: NestingError | null = null;
    const isSaved = await save((records) => {
      const result = createItemChanges(getCosting(records), { itemId, initial, edited, sourceItemId });
      if (result.ok) return result.value;
      nestingError = result.error;
      return [];
    });
    onNestingError(nestingError);
    if (nestingError) return showToast({ message: t('editor.notSaved'), outcome: 'error' });
    if (!isSaved) return;

    allowExit();
    if (isNew) {
      playOutcomeHaptic('success');
      navigation.replace('ItemDetail', { itemId });
    } else {
      showToast({ message: tCommon('saved') });
      navigation.goBack();
    }
  }

  return (
    <EditorHeader
      title={t(isNew ? 'editor.newTitle' : 'editor.editTitle')}
      onSave={form.handleSubmit(saveItem, () => playOutcomeHaptic('error'))}
      isSaving={isSubmitting}
    />
  );
}
