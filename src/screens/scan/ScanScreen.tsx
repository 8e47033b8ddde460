import { useState } from 'react';

import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import type { DocType } from '@/domain/scan';
import { useText } from '@/i18n/LocaleProvider';
import { AiBlockerNotice } from '@/screens/ai/AiBlockerNotice';
import { LoadStatus } from '@/screens/ai/LoadStatus';
import type { Photo } from '@/services/scan';
import { useAiBlocker, useLoadedDocument } from '@/stores/ai/useAi';
import { useStores } from '@/stores/StoresProvider';

import { CameraStep } from './capture/CameraStep';
import { CropStep } from './capture/CropStep';
import { DocTypeStep } from './capture/DocTypeStep';
import { ReadingStep } from './capture/ReadingStep';
import { ReviewStep } from './review/ReviewStep';

/** Shows the step that the scan has reached: document type, camera, crop, reading, review. */
export function ScanScreen() {
  const t = useText('scan');
  const { status, value, load } = useLoadedDocument(useStores().ai.scan.documentStore);
  const blocker = useAiBlocker('scans');
  const [docType, setDocType] = useState<DocType | null>(null);
  const [photo, setPhoto] = useState<Photo | null>(null);
  const { job } = value;
  const header = <Header title={t('title')} />;

  function resetCapture() {
    setDocType(null);
    setPhoto(null);
  }

  if (status !== 'ready') {
    return (
      <Screen header={header}>
        <LoadStatus hasFailed={status === 'failed'} onRetry={() => void load()} />
      </Screen>
    );
  }
  // A review needs no connection, subscription or quota.
  if (job?.draft)
    return <ReviewStep draft={job.draft} photo={job.photo} savedInvoices={value.savedInvoices} />;
  if (job) return <ReadingStep job={job} onRetake={setDocType} />;
  if (blocker) {
    return (
      <Screen header={header}>
        <AiBlockerNotice feature="scan" blocker={blocker} />
      </Screen>
    );
  }
  if (!docType) return <DocTypeStep onChoose={setDocType} />;
  if (!photo) return <CameraStep docType={docType} onPhoto={setPhoto} onBack={() => setDocType(null)} />;
  return <CropStep docType={docType} photo={photo} onPhotoChange={setPhoto} onSubmitted={resetCapture} />;
}
