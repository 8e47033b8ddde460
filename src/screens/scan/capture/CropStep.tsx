import { useState } from 'react';
import { View } from 'react-native';

import { useWriteGuard } from '@/components/business/useSave';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAndroidBack } from '@/components/ui/useAndroidBack';
import type { DocType } from '@/domain/scan';
import { useText } from '@/i18n/LocaleProvider';
import type { Photo } from '@/services/scan';
import { useStores } from '@/stores/StoresProvider';

import { rotateArea, WHOLE_AREA } from './cropArea';
import { CropEditor } from './CropEditor';
import { usePhotoTask } from './usePhotoTask';

interface CropStepProps {
  docType: DocType;
  photo: Photo;
  /** Null to take another photo. */
  onPhotoChange: (photo: Photo | null) => void;
  onSubmitted: () => void;
}

export function CropStep({ docType, photo, onPhotoChange, onSubmitted }: CropStepProps) {
  const t = useText('scan');
  const { services, ai } = useStores();
  const guardWrite = useWriteGuard();
  const { isBusy, runTask } = usePhotoTask();
  const [area, setArea] = useState(WHOLE_AREA);
  const dropPhoto = () => onPhotoChange(null);
  useAndroidBack(true, dropPhoto);

  async function rotatePhoto() {
    onPhotoChange(await services.photoEditor.rotatePhoto(photo));
    setArea(rotateArea);
  }

  async function submitPhoto() {
    const croppedPhoto = await services.photoEditor.cropPhoto(photo, area);
    if (await guardWrite(ai.scan.startScan(docType, croppedPhoto))) onSubmitted();
  }

  const footer = (
    <>
      <View className="flex-row gap-2">
        <Button
          variant="neutral"
          icon="camera-retake-outline"
          label={t('crop.retake')}
          isDisabled={isBusy}
          onPress={dropPhoto}
          className="flex-1 px-2"
        />
        <Button
          variant="neutral"
          icon="rotate-right"
          label={t('crop.rotate')}
          isDisabled={isBusy}
          onPress={() => runTask(rotatePhoto)}
          className="flex-1 px-2"
        />
      </View>
      <Button label={t('crop.submit')} isLoading={isBusy} onPress={() => runTask(submitPhoto)} />
    </>
  );
  return (
    <Screen hasList header={<Header title={t('crop.title')} onBack={dropPhoto} />} footer={footer}>
      <CropEditor photo={photo} area={area} onAreaChange={setArea} />
      <Text variant="caption" color="secondary" align="center" className="px-4 pb-1">
        {t('crop.hint')}
      </Text>
    </Screen>
  );
}
