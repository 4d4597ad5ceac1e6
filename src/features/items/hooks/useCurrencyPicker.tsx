import { useOverlay } from '@/shared/ui/overlay/useOverlay';

import {
  CurrencySheet,
  type CurrencyChoice,
  type CurrencyRequest,
} from '../components/CurrencySheet';

type PickCurrency = (request: CurrencyRequest) => Promise<CurrencyChoice | null>;

/** Returns the `pickCurrency` function, which resolves to null on dismissal. */
export function useCurrencyPicker(): PickCurrency {
  const showOverlay = useOverlay();

  return (request) => showOverlay((close) => <CurrencySheet {...request} onClose={close} />);
}
