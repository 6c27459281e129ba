import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SHADOW, SPACE, TOUCH_TARGET } from '@/theme/metrics';
import { themedStyles } from '@/theme/use-palette';

import { Text } from './text';
import { Touchable } from './touchable';

export type Option<T> = { value: T; label: string };

type Props<T> = {
  label: string;
  options: readonly Option<T>[];
  value: T;
  onChange: (value: T) => void;
};

export function Segments<T>({ label, options, value, onChange }: Props<T>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, chosen && styles.chosen]}>
              <Text variant="smallStrong" ink={chosen ? 'accent' : 'secondary'} center>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.card,
    backgroundColor: palette.inset,
  },
  target: { flexGrow: 1, minHeight: TOUCH_TARGET, padding: SPACE.xs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  chosen: { backgroundColor: palette.card, borderColor: palette.outline, boxShadow: SHADOW.card },
}));
