import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { useDiscardConfirmation } from '@/components/forms/useDiscardGuard';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { createRowReviewer, matchRow, type DraftRow, type ScanDraft } from '@/domain/scan';
import { useText } from '@/i18n/LocaleProvider';
import type { Photo } from '@/services/scan';
import { useServices } from '@/stores/StoresProvider';
import { useCosting } from '@/stores/useCosting';

import { MatchSheet } from './MatchSheet';
import { PhotoPane } from './PhotoPane';
import { RowFields } from './RowFields';
import { useChangeText } from './useChangeText';

interface RowSheetProps {
  draft: ScanDraft;
  initialRow: DraftRow;
  /** An earlier row goes to the same record. */
  isDuplicate: boolean;
  photo: Photo;
  onCommit: (row: DraftRow) => void;
  onClose: () => void;
}

/** A skipped row opens as it was before it was skipped. */
function includeRow(row: DraftRow): DraftRow {
  return row.action === 'skip' ? { ...row, action: row.recordId === null ? 'create' : 'update' } : row;
}

export function RowSheet({ draft, initialRow, isDuplicate, photo, onCommit, onClose }: RowSheetProps) {
  const t = useText('scan');
  const costing = useCosting();
  const { clock } = useServices();
  const confirmDiscard = useDiscardConfirmation();
  const [editedRow, setEditedRow] = useState<DraftRow | null>(null);
  const [isMatchSheetOpen, setIsMatchSheetOpen] = useState(false);
  const row = editedRow ?? includeRow(initialRow);
  const reviewRow = useMemo(() => createRowReviewer(costing, draft, clock.now()), [costing, draft, clock]);
  const review = reviewRow(row);
  const changeText = useChangeText(review, draft.docType);
  const error = review.error ?? (isDuplicate && !editedRow ? 'duplicate' : null);
  const newRecordLabel = t(draft.docType === 'invoice' ? 'match.newMaterial' : 'match.newItem');

  async function requestClose() {
    if (!editedRow || (await confirmDiscard())) onClose();
  }

  function chooseMatch(recordId: string | null) {
    setEditedRow(matchRow(costing.records, draft, row, recordId));
    setIsMatchSheetOpen(false);
  }

  const footer = (
    <View className="flex-row gap-2">
      <Button variant="neutral" label={t('row.skip')} onPress={() => onCommit({ ...row, action: 'skip' })} />
      <Button
        label={t('row.confirm')}
        isDisabled={error !== null}
        onPress={() => onCommit({ ...row, isConfirmed: true })}
        className="flex-1"
      />
    </View>
  );
  return (
    <Sheet title={initialRow.name || t('row.unnamed')} onClose={() => void requestClose()} footer={footer}>
      <PhotoPane photo={photo} />
      {error && error !== 'invalidValue' && <Banner tone="loss" message={t(`issues.${error}.message`)} />}
      {review.warnings.map((warning) => (
        <Banner key={warning} tone="warning" message={t(`issues.${warning}.message`)} />
      ))}
      <Row
        icon={row.action === 'create' ? 'plus' : 'link-variant'}
        title={row.action === 'create' ? newRecordLabel : (review.recordName ?? t('match.choose'))}
        subtitle={changeText ?? undefined}
        trailing={
          <Text weight="semibold" color="primary">
            {t('match.change')}
          </Text>
        }
        onPress={() => setIsMatchSheetOpen(true)}
        className="rounded-card bg-background px-3"
      />
      <RowFields
        docType={draft.docType}
        review={review}
        onChange={(fields) => setEditedRow({ ...row, ...fields })}
      />
      {isMatchSheetOpen && (
        <MatchSheet
          docType={draft.docType}
          row={row}
          onChoose={chooseMatch}
          onClose={() => setIsMatchSheetOpen(false)}
        />
      )}
    </Sheet>
  );
}
