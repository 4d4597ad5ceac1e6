import { useState } from 'react';

import { parseDisplayName } from '@/domain/manualPerson';

import { formatNameError } from '../model/personText';

interface NameValidation {
  /** An excess length is reported while typing, and an empty name only after `submitName`. */
  error: string | undefined;
  submitName: () => void;
  resetError: () => void;
}

export function useNameValidation(
  text: string,
  onSubmit: (displayName: string) => void,
): NameValidation {
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const result = parseDisplayName(text);
  const isErrorVisible = !result.isValid && (hasSubmitted || result.error === 'tooLong');

  return {
    error: isErrorVisible ? formatNameError(result.error) : undefined,
    submitName() {
      setHasSubmitted(true);
      if (result.isValid) {
        onSubmit(result.displayName);
      }
    },
    resetError: () => setHasSubmitted(false),
  };
}
