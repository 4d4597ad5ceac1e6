import { registerRootComponent } from 'expo';
import { type ReactElement, use } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { App } from '@/app/App';

import { PreviewShell } from './preview/components/PreviewShell';
import { StartupError } from './preview/components/StartupError';
import { constrainViewportToBody } from './preview/emulation/constrainViewportToBody';
import { emulateTouchDrag } from './preview/emulation/emulateTouchDrag';
import { preserveDocumentTitle } from './preview/emulation/preserveDocumentTitle';
import { initializePreview } from './preview/initializePreview';

constrainViewportToBody();
emulateTouchDrag();
preserveDocumentTitle();

const servicesPromise = initializePreview(location.search);

function Preview(): ReactElement {
  const services = use(servicesPromise);

  return (
    <>
      <App services={services} />
      <PreviewShell services={services} />
    </>
  );
}

function Root(): ReactElement {
  return (
    <ErrorBoundary FallbackComponent={StartupError}>
      <Preview />
    </ErrorBoundary>
  );
}

registerRootComponent(Root);
