import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { defineStyles, useStyles } from '@/shared/theme/useStyles';
import { BottomBar } from '@/shared/ui/BottomBar';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

// A label is one word in a third of the width, so it cannot wrap.
const MAX_LABEL_SIZE_MULTIPLIER = 1.75;

const TABS = [
  { routeName: 'Home', labelKey: 'ui.tabs.home', icon: 'swap-vertical-outline' },
  { routeName: 'People', labelKey: 'ui.tabs.people', icon: 'people-outline' },
  { routeName: 'Settings', labelKey: 'ui.tabs.settings', icon: 'settings-outline' },
] as const;

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const selectedRouteName = state.routeNames[state.index];

  return (
    <BottomBar role="tablist" style={styles.tabs}>
      {TABS.map(({ routeName, labelKey, icon }) => {
        const isSelected = routeName === selectedRouteName;
        const color = isSelected ? 'accent' : 'textMuted';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-label={t(labelKey)}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            <Icon name={icon} size="lg" color={color} />
            <Text
              variant="badge"
              color={color}
              isCentered
              maxFontSizeMultiplier={MAX_LABEL_SIZE_MULTIPLIER}
            >
              {t(labelKey)}
            </Text>
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]} />
          </Touchable>
        );
      })}
    </BottomBar>
  );
}

const createStyles = defineStyles(({ colors, radii, sizes, spacing }) => ({
  tabs: { flexDirection: 'row' },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  indicator: { width: sizes.tabIndicator, height: sizes.tabIndicator, borderRadius: radii.pill },
  selectedIndicator: { backgroundColor: colors.accent },
}));
