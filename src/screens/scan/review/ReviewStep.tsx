import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { useWriteGuard } from '@/components/business/useSave';
import { EditorHeader } from '@/components/forms/EditorHeader';
import { Button } from '@/components/ui/Button';
import { RowGroupSlice, SectionLabel } from '@/components/ui/Card';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import {
  findInvoiceRepeat,
  replaceDraftRow,
  reviewScan,
  type DraftRow,
  type SavedInvoice,
  type ScanDraft,
} from '@/domain/scan';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import { AllMonthsGate } from '@/screens/months/AllMonthsGate';
import type { Photo } from '@/services/scan';
import { useStores } from '@/stores/StoresProvider';
import { useCosting } from '@/stores/useCosting';

import { DestinationCard } from './DestinationCard';
import { PhotoPane } from './PhotoPane';
import { ReviewRow } from './ReviewRow';
import { ImpactLine, InvoiceWarnings } from './ReviewSummary';
import { RowSheet } from './RowSheet';
import { useReviewActions } from './useReviewActions';

interface ReviewStepProps {
  draft: ScanDraft;
  photo: Photo;
  savedInvoices: readonly SavedInvoice[];
}

export function ReviewStep(props: ReviewStepProps) {
  const t = useText('scan');
  return (
    <AllMonthsGate header={<EditorHeader title={t('review.title')} />}>
      <LoadedReview {...props} />
    </AllMonthsGate>
  );
}

function LoadedReview({ draft, photo, savedInvoices }: ReviewStepProps) {
  const t = useText('scan');
  const tCommon = useText('common');
  const format = useFormat();
  const costing = useCosting();
  const guardWrite = useWriteGuard();
  const { services, ai } = useStores();
  const [editedRow, setEditedRow] = useState<DraftRow | null>(null);
  const review = useMemo(() => reviewScan(costing, draft, services.clock.now()), [costing, draft, services]);
  const repeat = useMemo(
    () => findInvoiceRepeat(costing.records, draft, review, savedInvoices),
    [costing, draft, review, savedInvoices],
  );
  const { isSaving, saveScan, cancelScan } = useReviewActions(draft, review, repeat);
  const [firstUnchecked] = review.uncheckedRows;

  function changeDraft(fields: Partial<ScanDraft>) {
    void guardWrite(ai.scan.updateDraft((current) => ({ ...current, ...fields })));
  }

  async function commitRow(row: DraftRow) {
    if (await guardWrite(ai.scan.updateDraft((current) => replaceDraftRow(current, row)))) setEditedRow(null);
  }

  const header = (
    <>
      <EditorHeader title={t('review.title')} />
      <View className="px-4 pb-1">
        <PhotoPane photo={photo} />
      </View>
    </>
  );
  const listHeader = (
    <View className="gap-3 pb-2">
      <DestinationCard draft={draft} onChange={changeDraft} />
      {draft.invoice && !isSaving && <InvoiceWarnings draft={draft} repeat={repeat} />}
      <SectionLabel
        title={t('review.rowCount', { count: draft.rows.length })}
        detail={
          draft.docType === 'salesReport'
            ? t('fields.units')
            : t('review.impactColumn', { currency: format.currencyLabel })
        }
      />
    </View>
  );
  const footer = (
    <>
      {review.monthlyImpact && <ImpactLine impact={review.monthlyImpact} />}
      <View className="flex-row gap-2">
        <Button variant="neutral" label={tCommon('cancel')} onPress={() => void cancelScan()} />
        {firstUnchecked ? (
          <Button
            variant="tinted"
            label={t('review.checkRows', { count: review.uncheckedRows.length })}
            onPress={() => setEditedRow(firstUnchecked.row)}
            className="flex-1"
          />
        ) : (
          <Button
            label={tCommon('save')}
            isLoading={isSaving}
            onPress={() => void saveScan()}
            className="flex-1"
          />
        )}
      </View>
    </>
  );

  return (
    <Screen hasList header={header} footer={footer}>
      <List
        data={review.rows}
        keyExtractor={({ row }) => row.id}
        ListHeaderComponent={listHeader}
        renderItem={({ item, index }) => (
          <RowGroupSlice isFirst={index === 0} isLast={index === review.rows.length - 1}>
            <ReviewRow review={item} docType={draft.docType} onPress={() => setEditedRow(item.row)} />
          </RowGroupSlice>
        )}
      />
      {editedRow && (
        <RowSheet
          draft={draft}
          initialRow={editedRow}
          isDuplicate={review.rows.some(({ row, error }) => row.id === editedRow.id && error === 'duplicate')}
          photo={photo}
          onCommit={(row) => void commitRow(row)}
          onClose={() => setEditedRow(null)}
        />
      )}
    </Screen>
  );
}
