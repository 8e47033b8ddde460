import { Camera, CameraView } from 'expo-camera';
import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { CropArea, Photo, ScanServices, ViewfinderProps } from '../scan';

const MAX_SIDE_PIXELS = 2048;
const EDIT_QUALITY = 0.95;
const UPLOAD_QUALITY = 0.8;

function Viewfinder({ ref, isTorchOn, onReady, onError }: ViewfinderProps) {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!cameraRef.current) throw new Error('takePhoto was called while the camera is not mounted.');
      const { uri, width, height } = await cameraRef.current.takePictureAsync({ quality: EDIT_QUALITY });
      return { uri, width, height };
    },
  }));
  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

/** Saves the edited image as a JPEG, and frees its bitmaps without waiting for garbage collection. */
async function saveImage(context: ImageManipulatorContext, compress: number, base64 = false) {
  const image = await context.renderAsync();
  try {
    return await image.saveAsync({ format: SaveFormat.JPEG, compress, base64 });
  } finally {
    image.release();
    context.release();
  }
}

async function savePhoto(context: ImageManipulatorContext): Promise<Photo> {
  const { uri, width, height } = await saveImage(context, EDIT_QUALITY);
  return { uri, width, height };
}

function cropPhoto(photo: Photo, area: CropArea): Promise<Photo> {
  const originX = Math.floor(area.left * photo.width);
  const originY = Math.floor(area.top * photo.height);
  const width = Math.floor(area.right * photo.width) - originX;
  const height = Math.floor(area.bottom * photo.height) - originY;
  const context = ImageManipulator.manipulate(photo.uri).crop({ originX, originY, width, height });
  if (Math.max(width, height) > MAX_SIDE_PIXELS) {
    context.resize(width > height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
  }
  return savePhoto(context);
}

async function encodePhoto(photo: Photo): Promise<string> {
  const { base64 } = await saveImage(ImageManipulator.manipulate(photo.uri), UPLOAD_QUALITY, true);
  if (!base64) throw new Error(`The image manipulator returned no base64 for ${photo.uri}.`);
  return base64;
}

async function pickPhoto(): Promise<Photo | null> {
  const asset = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
  // The picker may report a size of 0, so the size comes from the decoded, upright image.
  return asset ? savePhoto(ImageManipulator.manipulate(asset.uri)) : null;
}

export function createPhoneScanServices(): ScanServices {
  return {
    camera: {
      hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
      requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
      openSettings,
      Viewfinder,
    },
    photoEditor: {
      rotatePhoto: (photo) => savePhoto(ImageManipulator.manipulate(photo.uri).rotate(90)),
      cropPhoto,
      encodePhoto,
    },
    pickPhoto,
  };
}
