import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { useServices } from '@/services/useServices';
import { ThemeProvider } from '@/shared/theme/ThemeProvider';
import { FONT_ASSETS } from '@/shared/theme/typography';
import { ICON_FONT_ASSETS } from '@/shared/ui/Icon';
import { OverlayProvider } from '@/shared/ui/overlay/OverlayProvider';
import { SnackbarProvider } from '@/shared/ui/snackbar/SnackbarProvider';
import { useAppSelector } from '@/store/hooks';
import { selectLoadStatus, selectSettings } from '@/store/selectors';

import { SaveFailureLayout } from './components/SaveFailureLayout';
import { SystemUiSync } from './components/SystemUiSync';
import { AppNavigation } from './navigation/AppNavigation';
import { CrashScreen } from './screens/CrashScreen';
import { LoadFailedScreen } from './screens/LoadFailedScreen';

/** Renders nothing, which keeps the splash screen visible, until the fonts and data have loaded. */
export function AppShell(): ReactNode {
  const { crashReporter } = useServices();
  const loadStatus = useAppSelector(selectLoadStatus);
  const appearance = useAppSelector((state) => selectSettings(state).appearance);
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...ICON_FONT_ASSETS });
  // After a font error, text falls back to the system font.
  const areFontsPending = !areFontsLoaded && fontError === null;

  if (areFontsPending || loadStatus === 'loading') {
    return null;
  }
  return (
    <ThemeProvider appearance={appearance}>
      <SystemUiSync appearance={appearance} />
      <ErrorBoundary
        FallbackComponent={CrashScreen}
        onError={(error) => crashReporter.reportError(error)}
      >
        <SnackbarProvider>
          <OverlayProvider>
            {loadStatus === 'loaded' ? (
              <SaveFailureLayout>
                <AppNavigation />
              </SaveFailureLayout>
            ) : (
              <LoadFailedScreen />
            )}
          </OverlayProvider>
        </SnackbarProvider>
      </ErrorBoundary>
    </ThemeProvider>
  );
}
