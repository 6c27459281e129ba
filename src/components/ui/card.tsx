import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { RADIUS, SHADOW, SPACE } from '@/theme/metrics';
import { tintOf, type Palette, type Tone } from '@/theme/palette';
import { themedStyles, usePalette } from '@/theme/use-palette';

import { Inline } from './stacks';
import { Text } from './text';

export const cardSurface = (palette: Palette): ViewStyle => ({
  backgroundColor: palette.card,
  borderColor: palette.border,
  borderWidth: 1,
  borderRadius: RADIUS.card,
  boxShadow: SHADOW.card,
});

type Props = {
  children: ReactNode;
  /** A small capital heading, with `aside` at its right. */
  label?: string;
  aside?: ReactNode;
  tone?: Tone;
};

export function Card({ children, label, aside, tone }: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const toned = tone && { backgroundColor: tintOf(palette, tone), borderColor: palette[tone] };
  return (
    <View style={[styles.card, toned]}>
      {label !== undefined && (
        <Inline spread wrap>
          <Text variant="label" role="heading" aria-level={2} ink={tone}>
            {label}
          </Text>
          {aside}
        </Inline>
      )}
      {children}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { ...cardSurface(palette), padding: SPACE.md, gap: SPACE.ms },
}));
