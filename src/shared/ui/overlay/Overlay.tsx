import { type ReactNode, useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';

import { useSnackbarController } from '../snackbar/snackbarContext';

import { useOverlayController } from './overlayContext';
import { OverlayPanel, type OverlayPanelProps } from './OverlayPanel';

/**
 * A portal: while mounted, it shows `children` in a modal panel inside `OverlayProvider`. They
 * receive the provider's contexts, which exclude navigation and the calling screen's own.
 */
export function Overlay(props: OverlayPanelProps): ReactNode {
  const { setLayer, removeLayer } = useOverlayController();
  const { hideSnackbar } = useSnackbarController();
  const id = useId();

  useLayoutEffect(() => {
    // Both would cover the panel.
    Keyboard.dismiss();
    hideSnackbar();
    return () => removeLayer(id);
  }, [hideSnackbar, id, removeLayer]);

  useLayoutEffect(() => {
    setLayer({ id, content: <OverlayPanel {...props} />, onDismiss: props.onDismiss });
  }, [id, props, setLayer]);

  return null;
}
