import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  chooseReminder,
  getReminderStatus,
  resolveReminderAt,
  suggestPendingReminder,
} from '@/domain/draftReminder';
import { defineStyles, useStyles } from '@/shared/theme/useStyles';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { useAppSelector, useFormatters } from '@/store/hooks';
import { selectNotificationPermission } from '@/store/reminders/reminderSelectors';

import type { ItemForm } from '../../hooks/useItemForm';

const STATUS_STYLES = {
  noDueDate: { icon: 'notifications-outline', color: 'textMuted' },
  pending: { icon: 'notifications-outline', color: 'textMuted' },
  none: { icon: 'notifications-off-outline', color: 'textMuted' },
  returned: { icon: 'notifications-off-outline', color: 'textMuted' },
  blocked: { icon: 'notifications-off-outline', color: 'warning' },
  passed: { icon: 'alert-circle-outline', color: 'warning' },
  afterDueDate: { icon: 'alert-circle-outline', color: 'danger' },
} as const;

/** Says when the draft's reminder fires, or why it does not. */
export function ReminderSummary({
  form: { draft, context, updateDraft },
}: {
  form: ItemForm;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { formatDateTime, formatTime } = useFormatters();
  const isBlocked = useAppSelector(selectNotificationPermission) === 'denied';

  const reminderAt = resolveReminderAt(draft, context);
  const reminderStatus = getReminderStatus(draft, context);
  const status =
    isBlocked && ['noDueDate', 'pending'].includes(reminderStatus) ? 'blocked' : reminderStatus;
  const message = t(`itemForm.reminderStatus.${status}`, {
    dateTime: reminderAt === null ? '' : formatDateTime(new Date(reminderAt)),
  });
  const { icon, color } = STATUS_STYLES[status];
  const suggestion =
    status === 'passed' && !isBlocked ? suggestPendingReminder(draft, context) : null;

  if (suggestion === null) {
    return (
      <View style={styles.summary}>
        <Icon name={icon} size="sm" color={color} />
        <Text accessibilityLiveRegion="polite" variant="caption" color={color} style={styles.text}>
          {message}
        </Text>
      </View>
    );
  }

  const suggestionLabel =
    suggestion === 'day0'
      ? t('itemForm.remindOnDueDate')
      : t('itemForm.remindLaterToday', {
          time: formatTime({ hour: suggestion.getHours(), minute: suggestion.getMinutes() }),
        });
  return (
    <Touchable
      aria-label={suggestionLabel}
      accessibilityHint={message}
      onPress={() => updateDraft((current) => chooseReminder(current, suggestion))}
      style={styles.summary}
    >
      <Icon name={icon} size="sm" color={color} />
      <View style={styles.text}>
        <Text variant="caption" color={color}>
          {message}
        </Text>
        <Text variant="controlStrong" color="accent">
          {suggestionLabel}
        </Text>
      </View>
    </Touchable>
  );
}

const createStyles = defineStyles(({ sizes, spacing }) => ({
  summary: {
    flexGrow: 1,
    flexBasis: '60%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  text: { flex: 1 },
}));
