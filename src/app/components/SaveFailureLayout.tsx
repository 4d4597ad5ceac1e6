import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppSelector } from '@/store/hooks';
import { selectHasSaveFailed } from '@/store/selectors';

import { SaveFailureBanner } from './SaveFailureBanner';

/** Shows the banner above `children` until a save succeeds. It takes over the top safe area. */
export function SaveFailureLayout({ children }: PropsWithChildren): ReactNode {
  const hasSaveFailed = useAppSelector(selectHasSaveFailed);
  const insets = useSafeAreaInsets();
  const contentInsets = useMemo(
    () => (hasSaveFailed ? { ...insets, top: 0 } : insets),
    [hasSaveFailed, insets],
  );

  return (
    <>
      {hasSaveFailed && <SaveFailureBanner />}
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
    </>
  );
}
