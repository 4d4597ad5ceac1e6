import { createContext, type ReactNode, useContext } from 'react';

export interface OverlayLayer {
  id: string;
  content: ReactNode;
  /** Undefined while the user may not dismiss the layer. */
  onDismiss: (() => void) | undefined;
}

/** Returns a `Sheet` or a `Dialog`, which calls `close` with its result, or null on dismissal. */
type RenderOverlay<Result> = (close: (result: Result | null) => void) => ReactNode;

export interface OverlayController {
  /** Adds `layer` on top, or replaces the layer that has the same id. */
  setLayer: (layer: OverlayLayer) => void;
  removeLayer: (id: string) => void;
  dismissAll: () => void;
  showOverlay: <Result>(renderOverlay: RenderOverlay<Result>) => Promise<Result | null>;
}

export const OverlayContext = createContext<OverlayController | null>(null);

export function useOverlayController(): OverlayController {
  const controller = useContext(OverlayContext);
  if (controller === null) {
    throw new Error('useOverlayController was called outside OverlayProvider');
  }
  return controller;
}
