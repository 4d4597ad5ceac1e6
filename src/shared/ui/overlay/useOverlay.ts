import { type OverlayController, useOverlayController } from './overlayContext';

/** Returns the stable `showOverlay` function, which mounts an overlay until it calls `close`. */
export function useOverlay(): OverlayController['showOverlay'] {
  return useOverlayController().showOverlay;
}
