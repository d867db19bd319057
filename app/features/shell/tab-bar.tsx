import type { MessageDescriptor } from '@lingui/core';
import { useLingui } from '@lingui/react/macro';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconSource } from '../../ui/icon';
import { Text } from '../../ui/text';
import { createThemedStyles, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useWatchlistPreload } from './use-watchlist-preload';

const MAX_LABEL_FONT_SCALE = 1.25;

export interface TabDefinition {
  /** The file's name in routes/(tabs). */
  routeName: string;
  label: MessageDescriptor;
  icon: IconSource;
}

/** Takes its height from its content: the default bar's fixed height clips Arabic labels. */
export function TabBar({
  tabs,
  state,
  navigation,
  insets,
}: BottomTabBarProps & { tabs: TabDefinition[] }): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const selectedRouteName = state.routes[state.index]?.name;
  useWatchlistPreload(navigation);

  function selectTab(routeName: string): void {
    const target = state.routes.find((route) => route.name === routeName)?.key;
    // `useScrollToTop` listens for this event.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (routeName !== selectedRouteName) navigation.navigate(routeName);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map(({ routeName, label, icon }) => {
        const isSelected = routeName === selectedRouteName;
        const color = isSelected ? 'brand' : 'muted';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectTab(routeName)}
            style={styles.tab}
          >
            <Icon source={icon} color={color} />
            <Text
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            >
              {t(label)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, alignItems: 'center', gap: SPACING.xxs, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
}));
