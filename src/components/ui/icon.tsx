import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/theme/metrics';
import { tintOf, type Tone } from '@/theme/palette';
import { usePalette } from '@/theme/use-palette';

import type { Ink } from './text';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const ICON_FONT = MaterialCommunityIcons.font;

type Props = { name: IconName; size?: number; ink?: Ink };

/** Icons are decoration: the control around one carries the words. */
export function Icon({ name, size = 20, ink = 'secondary' }: Props): ReactElement {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={usePalette()[ink]} />;
}

type SquareProps = { name: IconName; tone?: Tone; size?: number };

export function IconSquare({ name, tone = 'accent', size = 40 }: SquareProps): ReactElement {
  const backgroundColor = tintOf(usePalette(), tone);
  return (
    <View style={[styles.square, { backgroundColor, width: size, height: size }]}>
      <Icon name={name} ink={tone} size={size * 0.55} />
    </View>
  );
}

const styles = StyleSheet.create({
  square: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.md },
});
