import type { ComponentType, Ref } from 'react';

import type { PermissionStatus } from './permissionStatus';

export interface ViewfinderHandle {
  /** Resolves to the URI of a temporary file. Rejects before `onReady`. */
  takePicture(): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  isFlashEnabled: boolean;
  onReady: () => void;
  onMountError: () => void;
}

export interface Camera {
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** The live image of the back camera. It fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
