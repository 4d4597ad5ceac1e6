import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_DISPLAY_NAME_LENGTH } from '@/domain/person';
import { Dialog } from '@/shared/ui/overlay/Dialog';
import { TextField } from '@/shared/ui/TextField';

import { useNameValidation } from '../hooks/useNameValidation';

interface RenameDialogProps {
  initialName: string;
  onClose: (displayName: string | null) => void;
}

export function RenameDialog({ initialName, onClose }: RenameDialogProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(initialName);
  const { error, submitName } = useNameValidation(text, onClose);

  return (
    <Dialog
      title={t('people.rename.action')}
      primaryAction={{ label: t('common.save'), onPress: submitName }}
      secondaryAction={{ label: t('common.cancel'), onPress: () => onClose(null) }}
      onDismiss={() => onClose(null)}
    >
      <TextField
        label={t('people.rename.label')}
        value={text}
        error={error}
        characterLimit={MAX_DISPLAY_NAME_LENGTH}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        submitBehavior="submit"
        onChangeText={setText}
        onSubmitEditing={submitName}
      />
    </Dialog>
  );
}
