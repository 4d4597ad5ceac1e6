import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { getIconFieldStyle } from '@/shared/theme/surface';
import { defineStyles, useStyles } from '@/shared/theme/useStyles';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

interface SearchFieldProps {
  /** The accessible name and the placeholder. */
  label: string;
  value: string;
  onChangeText: (value: string) => void;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({
  label,
  value,
  onChangeText,
  autoFocus,
  style,
}: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.field, style]}>
      <Icon name="search-outline" color="textMuted" />
      <TextInput
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {value !== '' && (
        <IconButton
          icon="close-circle-outline"
          label={t('ui.clearSearch')}
          variant="plain"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const createStyles = defineStyles((theme) => ({
  field: getIconFieldStyle(theme),
}));
