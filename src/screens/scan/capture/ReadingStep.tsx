import { useEffect } from 'react';
import { ActivityIndicator, Image, View } from 'react-native';
import { useStore } from 'zustand';

import { useWriteGuard } from '@/components/business/useSave';
import { useAnnouncement } from '@/components/ui/accessibility';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { DocType } from '@/domain/scan';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import type { ScanJob } from '@/stores/ai/scanStore';
import { useStores } from '@/stores/StoresProvider';
import { useTheme } from '@/theme/ThemeProvider';

const THUMBNAIL_STYLE = { width: 180, height: 220, borderRadius: 16 };

interface ReadingStepProps {
  job: ScanJob;
  onRetake: (docType: DocType) => void;
}

function UploadBar({ fraction }: { fraction: number }) {
  const t = useText('scan');
  const format = useFormat();
  const percentage = Math.round(fraction * 100);
  return (
    <View
      role="progressbar"
      accessibilityLabel={t('reading.uploading')}
      aria-valuenow={percentage}
      aria-valuemin={0}
      aria-valuemax={100}
      className="w-56 gap-2"
    >
      <View className="h-2 overflow-hidden rounded-full bg-track">
        <View className="h-2 rounded-full bg-primary" style={{ width: `${percentage}%` }} />
      </View>
      <Text variant="caption" color="secondary" align="center">
        {format.percent(percentage)}
      </Text>
    </View>
  );
}

/** The upload, the wait for the rows, and a failure of either. */
export function ReadingStep({ job, onRetake }: ReadingStepProps) {
  const t = useText('scan');
  const tAssistant = useText('assistant');
  const tCommon = useText('common');
  const { colors } = useTheme();
  const guardWrite = useWriteGuard();
  const { progressStore, retryScan, endScan } = useStores().ai.scan;
  const progress = useStore(progressStore);
  const header = <Header title={t(`docTypes.${job.docType}.name`)} />;
  const cancel = { label: tCommon('cancel'), onPress: () => void guardWrite(endScan()) };
  const progressTitle = t(progress.phase === 'uploading' ? 'reading.uploading' : 'reading.title');
  const title =
    progress.phase === 'failed' ? tAssistant(`failures.${progress.failure}.title`) : progressTitle;
  useAnnouncement(title);

  // A job that nothing is running was interrupted by a restart.
  useEffect(() => {
    if (progressStore.getState().phase === 'idle') void retryScan();
  }, [progressStore, retryScan]);

  function retakePhoto() {
    onRetake(job.docType);
    void guardWrite(endScan());
  }

  if (progress.phase === 'failed') {
    const { failure } = progress;
    const retry = { label: tCommon('retry'), onPress: () => void guardWrite(retryScan()) };
    const retake = { label: t('reading.retake'), onPress: retakePhoto };
    const isPhotoAtFault = failure === 'unreadable' || failure === 'photo';
    return (
      <Screen header={header}>
        <EmptyState
          icon={isPhotoAtFault ? 'image-broken-variant' : 'cloud-alert-outline'}
          tone="warning"
          title={title}
          message={tAssistant(`failures.${failure}.message`)}
          action={isPhotoAtFault ? retake : retry}
        >
          <Button variant="plain" {...(isPhotoAtFault ? retry : cancel)} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen header={header} footer={<Button variant="neutral" {...cancel} />}>
      <View className="grow items-center justify-center gap-4 px-4">
        <Image
          source={{ uri: job.photo.uri }}
          accessibilityLabel={t('photo.label')}
          style={THUMBNAIL_STYLE}
        />
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {progress.phase === 'uploading' ? (
          <UploadBar fraction={progress.fraction} />
        ) : (
          <>
            <ActivityIndicator color={colors.primary} />
            <Text color="secondary" align="center">
              {t('reading.message')}
            </Text>
          </>
        )}
      </View>
    </Screen>
  );
}
