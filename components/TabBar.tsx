import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CountBadge, formatBadgeCount } from '@/components/CountBadge';
import { Icon, type IconName } from '@/components/Icon';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import { RADIUS, SIZE } from '@/constants/spacing';
import { COLUMN_FONT_SCALE_LIMIT } from '@/constants/typography';
import { useColors } from '@/hooks/useColors';

const TABS: readonly { routeName: string; label: string; icon: IconName }[] = [
  { routeName: 'index', label: 'Home', icon: 'home' },
  { routeName: 'needs-you', label: 'Needs You', icon: 'bell' },
  { routeName: 'campaigns', label: 'Campaigns', icon: 'layers' },
  { routeName: 'settings', label: 'Settings', icon: 'settings' },
];

type TabBarProps = BottomTabBarProps & { needsYouCount: number };

export function TabBar({ state, emitter, navigateToTab, insets, needsYouCount }: TabBarProps): ReactElement {
  const colors = useColors();
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: insets.bottom, backgroundColor: colors.page, borderColor: colors.border }]}
    >
      {TABS.map(({ routeName, label, icon }) => {
        const route = state.routes.find(({ name }) => name === routeName);
        if (!route) return null;
        const isActive = route === state.routes[state.index];
        const badgeCount = routeName === 'needs-you' ? needsYouCount : 0;
        return (
          <Pressable
            key={routeName}
            role="tab"
            aria-label={badgeCount > 0 ? `${label}, ${formatBadgeCount(badgeCount)}` : label}
            aria-selected={isActive}
            onPress={() => {
              emitter.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              if (!isActive) navigateToTab(route.key);
            }}
            style={styles.tab}
          >
            <View style={[styles.pill, { backgroundColor: isActive ? colors.selected : colors.page }]}>
              <Icon name={icon} size={21} color={isActive ? 'accentText' : 'textTertiary'} />
            </View>
            <Text
              variant="smallLabel"
              color={isActive ? 'text' : 'textTertiary'}
              numberOfLines={1}
              maxFontSizeMultiplier={COLUMN_FONT_SCALE_LIMIT}
            >
              {label}
            </Text>
            {badgeCount > 0 && (
              <View style={styles.badge}>
                <CountBadge count={badgeCount} isSmall />
              </View>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, minHeight: SIZE.tabBar, alignItems: 'center', justifyContent: 'center', gap: 2 },
  pill: { width: 50, height: 30, borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
  badge: { position: 'absolute', top: 3, left: '50%', right: 0, paddingLeft: 4, flexDirection: 'row' },
});
