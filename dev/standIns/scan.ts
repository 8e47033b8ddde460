import { useEffect, useImperativeHandle } from 'react';

import type { KeyValueStorage } from '@/services/keyValueStorage';
import type { Photo, ScanServices, ViewfinderProps } from '@/services/scan';

const PHOTO: Photo = { uri: 'file:///cache/photo.jpg', width: 1200, height: 1600 };

function Viewfinder({ ref, onReady }: ViewfinderProps) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => PHOTO }));
  useEffect(() => onReady(), [onReady]);
  return null;
}

/** A camera, gallery and photo editor for tests, which have no pixels. */
export function createScanStandIns(_storage?: KeyValueStorage): ScanServices {
  return {
    camera: {
      hasPermission: async () => true,
      requestPermission: async () => true,
      openSettings: async () => {},
      Viewfinder,
    },
    photoEditor: {
      rotatePhoto: async (photo) => ({ ...photo, width: photo.height, height: photo.width }),
      cropPhoto: async (photo) => photo,
      encodePhoto: async (photo) => btoa(photo.uri),
    },
    pickPhoto: async () => PHOTO,
  };
}
