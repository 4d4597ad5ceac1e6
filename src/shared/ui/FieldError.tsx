import type { ReactNode } from 'react';

import { Text } from './Text';

interface FieldErrorProps {
  message: string | undefined;
}

export function FieldError({ message }: FieldErrorProps): ReactNode {
  if (message === undefined) {
    return null;
  }
  return (
    <Text role="alert" variant="label" color="danger">
      {message}
    </Text>
  );
}
