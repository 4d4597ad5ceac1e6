import { render, renderHook } from '@testing-library/react-native';
import type { ComponentType, PropsWithChildren, ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';

import { ServicesContext } from '@/services/useServices';
import { i18n } from '@/shared/i18n/i18n';
import { OverlayProvider } from '@/shared/ui/overlay/OverlayProvider';
import { SnackbarProvider } from '@/shared/ui/snackbar/SnackbarProvider';
import { createFakeServices, type FakeServices } from '@dev/fakes/createFakeServices';

import { runAndFlush, setUpUser } from './asyncUpdates';
import type { RenderedApp } from './renderApp';

/** Renders `element` with the providers that the UI kit needs, without a store or a navigator. */
export function renderUi(element: ReactElement): RenderedApp {
  const services = createFakeServices();
  const user = setUpUser();
  render(element, { wrapper: createWrapper(services) });
  return { services, user };
}

/** As `renderUi`, for a hook. `result` is the value of its first render. */
export function renderUiHook<Result>(
  useHook: () => Result,
  services = createFakeServices(),
): RenderedApp & { result: Result } {
  const user = setUpUser();
  const { result } = renderHook(useHook, { wrapper: createWrapper(services) });
  return { services, user, result: result.current };
}

/** Calls `open` with the hook's value. `result` settles when the overlay closes. */
export async function openOverlay<HookValue, Result>(
  useHook: () => HookValue,
  open: (hookValue: HookValue) => Promise<Result>,
  services = createFakeServices(),
): Promise<RenderedApp & { result: Promise<Result> | undefined }> {
  const { user, result: hookValue } = renderUiHook(useHook, services);
  let result: Promise<Result> | undefined;
  await runAndFlush(() => {
    result = open(hookValue);
  });
  return { services, user, result };
}

function createWrapper(services: FakeServices): ComponentType<PropsWithChildren> {
  return function UiProviders({ children }) {
    return (
      <ServicesContext value={services}>
        <I18nextProvider i18n={i18n}>
          <SnackbarProvider>
            <OverlayProvider>{children}</OverlayProvider>
          </SnackbarProvider>
        </I18nextProvider>
      </ServicesContext>
    );
  };
}
