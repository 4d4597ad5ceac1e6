import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

export function StartupError({ error }: FallbackProps): ReactElement {
  return (
    <div className="startup-error" role="alert">
      <h1>The preview could not start</h1>
      <pre>{String(error)}</pre>
    </div>
  );
}
