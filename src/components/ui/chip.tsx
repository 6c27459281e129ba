import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { RADIUS, SPACE, TOUCH_TARGET } from '@/theme/metrics';
import { themedStyles } from '@/theme/use-palette';

import { Icon, type GlyphName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type Props = {
  label: string;
  onPress: () => void;
  /** Given for one of several choices; left out for a chip that only does something. */
  selected?: boolean;
  icon?: GlyphName;
  /** Leaves room for a page's title beside it. */
  narrow?: boolean;
  /** What a screen reader says, when the label alone is too little. */
  spoken?: string;
};

export function Chip({ label, onPress, selected, icon, narrow, spoken }: Props): ReactElement {
  const styles = useStyles();
  const ink = selected ? 'onFilled' : 'text';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      aria-label={spoken ?? label}
      onPress={() => onPress()}
      style={[styles.target, narrow && styles.narrow]}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} ink={ink} size={16} />}
        <Text variant="smallStrong" ink={ink} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

type StripProps = { label: string; children: ReactNode; wrap?: boolean };

/** A line of chips that scrolls from edge to edge of its page, or wraps. */
export function ChipStrip({ label, children, wrap }: StripProps): ReactElement {
  const styles = useStyles();
  const chips = (
    <View role="group" aria-label={label} style={[styles.strip, wrap && styles.wrap]}>
      {children}
    </View>
  );
  if (wrap) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrolled}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: 250,
    justifyContent: 'center',
  },
  narrow: { maxWidth: 150 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    minHeight: 38,
    paddingHorizontal: SPACE.ms,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.inset,
  },
  selected: { backgroundColor: palette.filled, borderColor: palette.filled },
  label: { flexShrink: 1 },
  strip: { flexDirection: 'row', alignItems: 'center', columnGap: SPACE.sm },
  wrap: { flexWrap: 'wrap' },
  scroller: { flexGrow: 0, marginHorizontal: -SPACE.md },
  scrolled: { paddingHorizontal: SPACE.md },
}));
