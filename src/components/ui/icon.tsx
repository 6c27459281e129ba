import createIconSet from '@expo/vector-icons/createIconSet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/theme/metrics';
import { tintOf, type Tone } from '@/theme/palette';
import { usePalette } from '@/theme/use-palette';

import glyphs from '../../../assets/fonts/icons.json';
import type { Ink } from './text';

/** For another of the Material Community icons, write its name in quotes and `npm run fonts`. */
export type GlyphName = keyof typeof glyphs;

const Glyph = createIconSet(glyphs, 'icons', require('../../../assets/fonts/icons.ttf'));

export const ICON_FONT = Glyph.font;

type Props = { name: GlyphName; size?: number; ink?: Ink };

/** Icons are decoration: the control around one carries the words. */
export function Icon({ name, size = 20, ink = 'secondary' }: Props): ReactElement {
  return <Glyph aria-hidden name={name} size={size} color={usePalette()[ink]} />;
}

type SquareProps = { name: GlyphName; tone?: Tone; size?: number };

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
