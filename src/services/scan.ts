import type { ComponentType, Ref } from 'react';

/** An image file in the app's cache, which the system can remove at any time. Sizes are in pixels. */
export interface Photo {
  uri: string;
  width: number;
  height: number;
}

/** Each edge as a fraction of the photo's width or height. */
export interface CropArea {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface ViewfinderHandle {
  takePhoto(): Promise<Photo>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  isTorchOn: boolean;
  onReady(): void;
  onError(): void;
}

export interface Camera {
  hasPermission(): Promise<boolean>;
  /** Shows the system's prompt if it still can, and resolves to whether the camera may be used. */
  requestPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
  /** Fills its parent with the camera's picture. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

/** Each method rejects if the photo's file is gone or damaged. */
export interface PhotoEditor {
  /** A quarter turn clockwise. */
  rotatePhoto(photo: Photo): Promise<Photo>;
  /** Also shrinks the result to the size that the server keeps. */
  cropPhoto(photo: Photo, area: CropArea): Promise<Photo>;
  /** Resolves to a JPEG without metadata, in base64. */
  encodePhoto(photo: Photo): Promise<string>;
}

export interface ScanServices {
  camera: Camera;
  photoEditor: PhotoEditor;
  /** Opens the gallery, and resolves to null if the owner picks nothing. */
  pickPhoto(): Promise<Photo | null>;
}
