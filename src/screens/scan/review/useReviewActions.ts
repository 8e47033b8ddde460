import { useState } from 'react';

import { useSave, useWriteGuard } from '@/components/business/useSave';
import { useTierGate } from '@/components/business/useTierGate';
import { useDialog } from '@/components/ui/Dialog';
import {
  checkInvoiceTotal,
  createSavedInvoice,
  isMonthClosed,
  reviewScan,
  type InvoiceRepeat,
  type ScanDraft,
  type ScanReview,
} from '@/domain/scan';
import { useText } from '@/i18n/LocaleProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useStores } from '@/stores/StoresProvider';
import { useRecords } from '@/stores/useRecords';

/** The two ways in which a review ends. */
export function useReviewActions(draft: ScanDraft, review: ScanReview, repeat: InvoiceRepeat | null) {
  const t = useText('scan');
  const navigation = useAppNavigation();
  const records = useRecords();
  const { ai, services, getCosting } = useStores();
  const { choose, confirm } = useDialog();
  const { requireAccess } = useTierGate();
  const save = useSave();
  const guardWrite = useWriteGuard();
  const [isSaving, setIsSaving] = useState(false);

  function requireTier(): boolean {
    const writesMonth = draft.docType !== 'menu' && !isMonthClosed(records, draft.monthId);
    if (writesMonth && !requireAccess({ kind: 'month', monthId: draft.monthId })) return false;
    return review.newItemCount === 0 || requireAccess({ kind: 'addItems', count: review.newItemCount });
  }

  async function confirmWarnings(): Promise<boolean> {
    const confirmLabel = t('warnings.saveAnyway');
    if (
      repeat &&
      !(await confirm({ title: t('warnings.repeat'), message: t('warnings.repeatEffect'), confirmLabel }))
    ) {
      return false;
    }
    if (checkInvoiceTotal(draft, records.business).status !== 'different') return true;
    return confirm({ title: t('warnings.total'), message: t('warnings.totalEffect'), confirmLabel });
  }

  async function saveScan(): Promise<void> {
    if (review.blocker) {
      await choose({ title: t('blockers.title'), message: t(`blockers.${review.blocker}`), actions: [] });
      return;
    }
    if (!requireTier() || !(await confirmWarnings())) return;

    setIsSaving(true);
    const now = services.clock.now();
    const isSaved = await save(
      (currentRecords) => {
        // A sync can have changed the records while a dialog was open.
        const { blocker, changes } = reviewScan(getCosting(currentRecords), draft, now);
        if (blocker) throw new Error(`The scan cannot be saved: ${blocker}`);
        return changes;
      },
      { message: t(`docTypes.${draft.docType}.saved`), hasUndo: true },
    );
    if (isSaved && (await guardWrite(ai.scan.endScan(createSavedInvoice(draft, review, now)))))
      navigation.goBack();
    else setIsSaving(false);
  }

  async function cancelScan(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });
    if (isConfirmed && (await guardWrite(ai.scan.endScan()))) navigation.goBack();
  }

  return { isSaving, saveScan, cancelScan };
}
