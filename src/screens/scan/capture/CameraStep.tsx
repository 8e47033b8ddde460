import { useCallback, useEffect, useRef, useState } from 'react';
import { Pressable, View } from 'react-native';

import { Button, IconButton } from '@/components/ui/Button';
import { EmptyState, LoadingState } from '@/components/ui/EmptyState';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAndroidBack } from '@/components/ui/useAndroidBack';
import type { DocType } from '@/domain/scan';
import { useText } from '@/i18n/LocaleProvider';
import type { Photo, ViewfinderHandle } from '@/services/scan';
import { useServices } from '@/stores/StoresProvider';

import { usePhotoTask } from './usePhotoTask';

type CameraStatus = 'requesting' | 'denied' | 'starting' | 'ready' | 'unavailable';

const VIEWFINDER_STYLE = { backgroundColor: 'black' };

interface CameraStepProps {
  docType: DocType;
  onPhoto: (photo: Photo) => void;
  onBack: () => void;
}

function useCameraStatus() {
  const { camera, connectivity } = useServices();
  const [status, setStatus] = useState<CameraStatus>('requesting');

  useEffect(() => {
    camera.requestPermission().then(
      (isGranted) => setStatus(isGranted ? 'starting' : 'denied'),
      () => setStatus('unavailable'),
    );
  }, [camera]);

  // The owner may come back from the system settings with the permission granted.
  useEffect(() => {
    if (status !== 'denied') return;
    return connectivity.subscribeToForeground(async () => {
      if (await camera.hasPermission()) setStatus('starting');
    });
  }, [camera, connectivity, status]);

  const markReady = useCallback(() => setStatus('ready'), []);
  const markUnavailable = useCallback(() => setStatus('unavailable'), []);
  return { status, markReady, markUnavailable };
}

export function CameraStep({ docType, onPhoto, onBack }: CameraStepProps) {
  const t = useText('scan');
  const { camera, pickPhoto } = useServices();
  const { status, markReady, markUnavailable } = useCameraStatus();
  const { isBusy, runTask } = usePhotoTask();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const header = <Header title={t(`docTypes.${docType}.name`)} onBack={onBack} />;
  useAndroidBack(true, onBack);

  function acquirePhoto(getPhoto: () => Promise<Photo | null> | undefined) {
    runTask(async () => {
      const photo = await getPhoto();
      if (photo) onPhoto(photo);
    });
  }

  if (status === 'denied' || status === 'unavailable') {
    return (
      <Screen header={header}>
        <EmptyState
          icon="camera-off-outline"
          tone="warning"
          title={t(`camera.${status}.title`)}
          message={t(`camera.${status}.message`)}
          action={{ label: t('camera.gallery'), onPress: () => acquirePhoto(pickPhoto) }}
        >
          {status === 'denied' && (
            <Button
              variant="plain"
              label={t('camera.openSettings')}
              onPress={() => void camera.openSettings()}
            />
          )}
        </EmptyState>
      </Screen>
    );
  }

  const canShoot = status === 'ready' && !isBusy;
  const controls = (
    <View className="flex-row items-center justify-around pt-2">
      <IconButton
        icon="image-outline"
        accessibilityLabel={t('camera.gallery')}
        isDisabled={isBusy}
        onPress={() => acquirePhoto(pickPhoto)}
        className="h-14 w-14 bg-card"
      />
      <Pressable
        role="button"
        accessibilityLabel={t('camera.shoot')}
        disabled={!canShoot}
        onPress={() => {
          playSelectionHaptic();
          acquirePhoto(() => viewfinderRef.current?.takePhoto());
        }}
        className={`h-20 w-20 rounded-full border-4 border-primary p-1 active:opacity-60 ${canShoot ? 'opacity-100' : 'opacity-40'}`}
      >
        <View className="flex-1 rounded-full bg-primary" />
      </Pressable>
      <IconButton
        icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
        color={isTorchOn ? 'on-primary' : 'text'}
        accessibilityLabel={t(isTorchOn ? 'camera.torchOff' : 'camera.torchOn')}
        onPress={() => setIsTorchOn(!isTorchOn)}
        className={`h-14 w-14 ${isTorchOn ? 'bg-primary' : 'bg-card'}`}
      />
    </View>
  );
  return (
    <Screen hasList header={header} footer={controls}>
      <View className="mx-4 flex-1 overflow-hidden rounded-sheet" style={VIEWFINDER_STYLE}>
        {status === 'requesting' ? (
          <LoadingState />
        ) : (
          <camera.Viewfinder
            ref={viewfinderRef}
            isTorchOn={isTorchOn}
            onReady={markReady}
            onError={markUnavailable}
          />
        )}
      </View>
      <Text variant="caption" color="secondary" align="center" className="px-4 pt-3">
        {t('camera.hint')}
      </Text>
    </Screen>
  );
}
