import { type PropsWithChildren, type ReactNode, useMemo, useState } from 'react';

import { Snackbar } from './Snackbar';
import { SnackbarContext, type SnackbarController, type SnackbarRequest } from './snackbarContext';

interface VisibleSnackbar {
  /** Differs from that of the replaced snackbar, to restart the timeout and the announcement. */
  key: number;
  request: SnackbarRequest;
}

export function SnackbarProvider({ children }: PropsWithChildren): ReactNode {
  const [snackbar, setSnackbar] = useState<VisibleSnackbar | null>(null);
  const [bottomOffset, setBottomOffset] = useState(0);

  const controller = useMemo<SnackbarController>(
    () => ({
      showSnackbar(request) {
        setSnackbar((previous) => ({ key: (previous?.key ?? 0) + 1, request }));
      },
      hideSnackbar() {
        setSnackbar(null);
      },
      addOffset(height) {
        setBottomOffset((offset) => offset + height);
        return () => setBottomOffset((offset) => offset - height);
      },
    }),
    [],
  );

  return (
    <SnackbarContext value={controller}>
      {children}
      {snackbar && (
        <Snackbar
          key={snackbar.key}
          {...snackbar.request}
          bottomOffset={bottomOffset}
          onHide={controller.hideSnackbar}
        />
      )}
    </SnackbarContext>
  );
}
