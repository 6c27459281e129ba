import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN, RADIUS, SHADOW, SPACE, TAB_BAR_HEIGHT } from '@/theme/metrics';
import { themedStyles } from '@/theme/use-palette';

import { cardSurface } from './card';
import { Icon, type GlyphName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

export type TabLook = { label: string; icon: GlyphName; activeIcon: GlyphName };

/** How far the bar floats above the bottom of the screen. */
export const useTabBarBottom = (): number => Math.max(useSafeAreaInsets().bottom, SPACE.ms);

type Props = BottomTabBarProps & { tabs: Record<string, TabLook> };

export function TabBar({ state, navigation, tabs }: Props): ReactElement {
  const styles = useStyles();
  const activeName = state.routes[state.index]?.name;
  return (
    <View style={[styles.place, { bottom: useTabBarBottom() }]}>
      <View role="tablist" style={styles.bar}>
        {Object.entries(tabs).map(([name, { label, icon, activeIcon }]) => {
          const active = name === activeName;
          const ink = active ? 'accent' : 'secondary';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={label}
              aria-selected={active}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={[styles.pill, active && styles.activePill]}>
                <Icon name={active ? activeIcon : icon} ink={ink} size={22} />
              </View>
              <Text variant="tag" ink={ink} numberOfLines={1} maxFontSizeMultiplier={1.15}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  place: { position: 'absolute', left: SPACE.md, right: SPACE.md, pointerEvents: 'box-none' },
  bar: {
    ...cardSurface(palette),
    ...COLUMN,
    flexDirection: 'row',
    height: TAB_BAR_HEIGHT,
    borderRadius: RADIUS.bar,
    borderColor: palette.floatingEdge,
    boxShadow: SHADOW.floating,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  pill: {
    width: 44,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    overflow: 'hidden',
  },
  activePill: { backgroundColor: palette.accentTint },
}));
