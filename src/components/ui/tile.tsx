import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACE } from '@/theme/metrics';
import { EVEN_DIGITS } from '@/theme/type-scale';
import { themedStyles } from '@/theme/use-palette';

import { cardSurface } from './card';
import { Icon } from './icon';
import { Inline } from './stacks';
import { Text, type Ink } from './text';
import { Touchable } from './touchable';

type Props = {
  label: string;
  value: string;
  note?: string;
  ink?: Ink;
  /** Stands on the page as a card of its own, not inside one. */
  raised?: boolean;
  onPress?: () => void;
};

/** One labelled figure. */
export function Tile({ label, value, note, ink, raised, onPress }: Props): ReactElement {
  const styles = useStyles();
  const style = [styles.tile, raised ? styles.raised : styles.inset];
  const content = (
    <>
      <Text variant="label">{label}</Text>
      <Inline spread gap="none">
        <Text variant="section" ink={ink} style={styles.value}>
          {value}
        </Text>
        {onPress && <Icon name="chevron-right" />}
      </Inline>
      {note !== undefined && <Text variant="small">{note}</Text>}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={style}>
      {content}
    </View>
  );
}

/** Tiles side by side, wrapping when they no longer fit. */
export function Tiles({ children }: { children: ReactNode }): ReactElement {
  return (
    <Inline wrap align="stretch">
      {children}
    </Inline>
  );
}

const useStyles = themedStyles((palette) => ({
  tile: { flexGrow: 1, flexBasis: 96, minWidth: 96, gap: 2 },
  inset: { padding: SPACE.ms, borderRadius: RADIUS.md, backgroundColor: palette.inset },
  raised: { ...cardSurface(palette), padding: SPACE.md },
  value: { ...EVEN_DIGITS, flexShrink: 1 },
}));
