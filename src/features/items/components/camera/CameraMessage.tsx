import type { ReactNode } from 'react';

import { useRootNavigation } from '@/shared/navigation/routes';
import type { LabeledAction } from '@/shared/ui/Button';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Header } from '@/shared/ui/Header';
import { Screen } from '@/shared/ui/Screen';

interface CameraMessageProps {
  title: string;
  message: string;
  action: LabeledAction;
}

/** Replaces the viewfinder when the camera is denied or fails to start. */
export function CameraMessage(props: CameraMessageProps): ReactNode {
  const navigation = useRootNavigation();

  return (
    <Screen>
      <Header onClose={() => navigation.goBack()} />
      <EmptyState icon="camera-outline" {...props} />
    </Screen>
  );
}
