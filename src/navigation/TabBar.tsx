import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { CanvasGradient } from '../components/layout/CanvasGradient';
import { AppText } from '../components/primitives/AppText';
import { Icon, type IconName } from '../components/primitives/Icon';
import { Touchable } from '../components/primitives/Touchable';
import { Badge } from '../components/status/Badge';
import { useContentInsets } from '../hooks/useContentInsets';
import {
  CONTENT_COLUMN,
  createFloatingStyle,
  createThemedHook,
  RADIUS,
  SIZE,
} from '../theme';
import type { TabParamList } from './routes';

const SLIDE_DURATION_MS = 160;

/** iOS has no trait for the `tab` role, so VoiceOver would read plain text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const ICONS_BY_TAB: Record<keyof TabParamList, IconName> = {
  Capture: 'create-outline',
  Ask: 'chatbubble-outline',
  Tasks: 'checkmark-circle-outline',
  Clients: 'people-outline',
  Me: 'person-circle-outline',
};

export function TabBar({
  state,
  descriptors,
  navigation,
}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { paddingBottom } = useContentInsets();
  const tabWidthPercent = 100 / state.routes.length;
  const indicatorLeft = `${state.index * tabWidthPercent}%` as const;
  const indicatorStyle = useAnimatedStyle(() => ({
    left: withTiming(indicatorLeft, { duration: SLIDE_DURATION_MS }),
  }));

  function selectTab({ key, name }: { key: string; name: string }): void {
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View style={[styles.container, { paddingBottom }]}>
      <CanvasGradient opaqueEdge="bottom" />
      <View style={styles.capsule}>
        <View role="tablist" style={styles.tabs}>
          <Animated.View
            style={[
              styles.indicator,
              { width: `${tabWidthPercent}%` },
              indicatorStyle,
            ]}
          />
          {state.routes.map((route, index) => {
            const { tabBarBadge, tabBarAccessibilityLabel } =
              descriptors[route.key].options;
            const isSelected = index === state.index;
            const color = isSelected ? 'text' : 'textMuted';
            return (
              <Touchable
                key={route.key}
                testID={`tab-${route.name}`}
                role={TAB_ROLE}
                aria-selected={isSelected}
                aria-label={tabBarAccessibilityLabel ?? route.name}
                accessibilityShowsLargeContentViewer
                accessibilityLargeContentTitle={route.name}
                onPress={() => selectTab(route)}
                style={styles.tab}
              >
                <Icon
                  name={ICONS_BY_TAB[route.name as keyof TabParamList]}
                  size={22}
                  color={color}
                />
                <AppText variant="badge" color={color} allowFontScaling={false}>
                  {route.name}
                </AppText>
                {tabBarBadge !== undefined && (
                  <Badge
                    label={String(tabBarBadge)}
                    tone="primary"
                    style={styles.badge}
                  />
                )}
              </Touchable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedHook(palette =>
  StyleSheet.create({
    container: {
      position: 'absolute',
      left: 0,
      right: 0,
      bottom: 0,
      paddingHorizontal: 12,
    },
    capsule: {
      ...CONTENT_COLUMN,
      ...createFloatingStyle(palette),
      height: SIZE.tabBar,
      padding: 4,
      borderRadius: RADIUS.capsule,
    },
    tabs: { flex: 1, flexDirection: 'row' },
    indicator: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      borderRadius: RADIUS.capsule,
      backgroundColor: palette.selectedFill,
    },
    tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 1 },
    badge: {
      position: 'absolute',
      top: 1,
      left: '56%',
      paddingHorizontal: 5,
      paddingVertical: 1,
    },
  }),
);
