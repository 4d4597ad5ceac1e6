import type { ReactNode } from 'react';

import { defineStyles, useStyles } from '@/shared/theme/useStyles';
import { SearchField } from '@/shared/ui/SearchField';

interface NameSearchFieldProps {
  label: string;
  value: string;
  onChangeText: (value: string) => void;
}

/** The search field that is pinned between a screen's header and its list. */
export function NameSearchField(props: NameSearchFieldProps): ReactNode {
  const styles = useStyles(createStyles);
  return <SearchField {...props} style={styles.field} />;
}

const createStyles = defineStyles(({ spacing }) => ({
  field: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
}));
