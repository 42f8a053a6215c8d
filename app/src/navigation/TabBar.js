import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Compass from 'lucide-react-native/icons/compass';
import House from 'lucide-react-native/icons/house';
import { useEffect, useState } from 'react';
import { Animated, Platform, View } from 'react-native';

import { AppText } from '../components/AppText';
import { GradientView } from '../components/GradientView';
import { Touchable } from '../components/Touchable';
import { createStylesHook } from '../theme/createStylesHook';
import { useReducedMotion } from '../theme/useReducedMotion';
import { useTheme } from '../theme/useTheme';

const ICONS_BY_ROUTE_NAME = {
  Home: House,
  Explore: Compass,
  Series: CalendarCheck,
  Progress: ChartLine,
};

// VoiceOver announces "tab, 1 of 4" only inside a `tabbar`, a role that Android rejects.
const TAB_BAR_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  const [barWidth, setBarWidth] = useState(0);

  function selectTab(route) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) {
      navigation.navigate(route.name);
    }
  }

  return (
    <View
      accessibilityRole={TAB_BAR_ROLE}
      // View flattening would otherwise mount the tabs as siblings of the bar.
      collapsable={false}
      onLayout={(event) => setBarWidth(event.nativeEvent.layout.width)}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          name={route.name}
          isSelected={index === state.index}
          onPress={() => selectTab(route)}
        />
      ))}
      {barWidth > 0 && (
        <TabIndicator selectedIndex={state.index} tabWidth={barWidth / state.routes.length} />
      )}
    </View>
  );
}

function Tab({ name, isSelected, onPress }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const Icon = ICONS_BY_ROUTE_NAME[name];
  const color = isSelected ? 'primary' : 'textSecondary';

  return (
    <Touchable
      accessibilityRole="tab"
      accessibilityLabel={name}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon size={24} color={colors[color]} strokeWidth={isSelected ? 2.4 : 2} />
      <AppText variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.4}>
        {name}
      </AppText>
    </Touchable>
  );
}

function TabIndicator({ selectedIndex, tabWidth }) {
  const { duration } = useTheme();
  const styles = useStyles();
  const durationMs = useReducedMotion() ? 0 : duration.tabChange;
  const offset = selectedIndex * tabWidth;
  const [translateX] = useState(() => new Animated.Value(offset));

  useEffect(() => {
    const animation = Animated.timing(translateX, {
      toValue: offset,
      duration: durationMs,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [durationMs, offset, translateX]);

  return (
    <Animated.View style={[styles.indicatorSlot, { width: tabWidth, transform: [{ translateX }] }]}>
      <GradientView gradient="decorativeGradient" style={styles.indicator} />
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors, spacing }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.md, paddingBottom: spacing.sm },
  indicatorSlot: {
    position: 'absolute',
    top: -1,
    left: 0,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  indicator: { width: 36, height: 4, borderRadius: 2 },
}));
