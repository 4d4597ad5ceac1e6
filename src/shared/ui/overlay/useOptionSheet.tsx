import { useCallback } from 'react';

import { OptionSheet, type OptionSheetRequest } from './OptionSheet';
import { useOverlay } from './useOverlay';

type PickOption = <Value extends string>(
  request: OptionSheetRequest<Value>,
) => Promise<Value | null>;

/** Returns the stable `pickOption` function, which resolves to null on dismissal. */
export function useOptionSheet(): PickOption {
  const showOverlay = useOverlay();

  return useCallback<PickOption>(
    (request) => showOverlay((close) => <OptionSheet {...request} onClose={close} />),
    [showOverlay],
  );
}
