import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';

import type { Appearance } from '@/domain/settings';
import { useServices } from '@/services/useServices';
import { useTheme } from '@/shared/theme/useTheme';

interface SystemUiSyncProps {
  appearance: Appearance;
}

/** Applies the theme to what the system draws, then hides the splash screen. */
export function SystemUiSync({ appearance }: SystemUiSyncProps): ReactNode {
  const { systemUi } = useServices();
  const { colors, colorScheme } = useTheme();

  useEffect(() => {
    systemUi.setAppearance(appearance);
  }, [appearance, systemUi]);

  useEffect(() => {
    systemUi.setRootBackgroundColor(colors.background);
  }, [colors.background, systemUi]);

  useEffect(() => {
    systemUi.hideSplashScreen();
  }, [systemUi]);

  return <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />;
}
