import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE, TOUCH_TARGET } from '@/theme/metrics';
import { tintOf, type Tone } from '@/theme/palette';
import { usePalette } from '@/theme/use-palette';

import type { Action } from './button';
import { Icon, type GlyphName } from './icon';
import { Column, Inline } from './stacks';
import { Text } from './text';
import { Touchable } from './touchable';

const ICONS: Record<Tone, GlyphName> = {
  accent: 'information-outline',
  secondary: 'information-outline',
  good: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

export type BannerProps = {
  tone?: Tone;
  icon?: GlyphName;
  title?: string;
  text?: string;
  actions?: readonly Action[];
};

export function Banner(props: BannerProps): ReactElement {
  const { tone = 'accent', icon, title, text, actions = [] } = props;
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[
        styles.banner,
        { backgroundColor: tintOf(usePalette(), tone) },
        actions.length > 0 && styles.withActions,
      ]}
    >
      <Icon name={icon ?? ICONS[tone]} ink={tone} />
      <Column grow gap="none">
        {!!title && <Text variant="smallStrong">{title}</Text>}
        {!!text && (
          <Text variant="small" ink="text">
            {text}
          </Text>
        )}
        <Inline wrap style={styles.actions}>
          {actions.map(({ label, onPress }) => (
            <Touchable key={label} onPress={() => onPress()} style={styles.action}>
              <Text variant="smallStrong" ink={tone} style={styles.link}>
                {label}
              </Text>
            </Touchable>
          ))}
        </Inline>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: SPACE.sm, padding: SPACE.ms, borderRadius: RADIUS.card },
  withActions: { paddingBottom: 0 },
  actions: { columnGap: SPACE.lg, rowGap: 0 },
  action: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  link: { textDecorationLine: 'underline' },
});
