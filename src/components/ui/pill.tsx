import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '@/theme/metrics';
import { tintOf, type Tone } from '@/theme/palette';
import { usePalette } from '@/theme/use-palette';

import { Icon, type GlyphName } from './icon';
import { Text } from './text';

type Props = { label: string; tone?: Tone; icon?: GlyphName };

/** A small fact, not a control. */
export function Pill({ label, tone = 'secondary', icon }: Props): ReactElement {
  return (
    <View style={[styles.pill, { backgroundColor: tintOf(usePalette(), tone) }]}>
      {icon && <Icon name={icon} ink={tone} size={14} />}
      <Text variant="tag" ink={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
