import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { RADIUS, SPACE, TOUCH_TARGET } from '@/theme/metrics';
import { themedStyles, usePalette } from '@/theme/use-palette';

import { Icon, type GlyphName } from './icon';
import { Text, type Ink } from './text';
import { Touchable } from './touchable';

const INKS = {
  filled: 'onFilled',
  good: 'onFilled',
  tinted: 'accent',
  outline: 'text',
  danger: 'danger',
  plain: 'accent',
} as const satisfies Record<string, Ink>;

export type ButtonLook = keyof typeof INKS;

/** A labelled thing to do, as banners, empty states and pages take it. */
export type Action = { label: string; onPress: () => void; icon?: GlyphName };

type Props = Action & {
  look?: ButtonLook;
  busy?: boolean;
  disabled?: boolean;
  tall?: boolean;
  /** Shares a wrapping row with its neighbours. */
  grow?: boolean;
  /** What a screen reader says, when the label alone is too little. */
  spoken?: string;
};

export function Button(props: Props): ReactElement {
  const { label, onPress, icon, look = 'filled', busy, disabled, tall, grow, spoken } = props;
  const styles = useStyles();
  const palette = usePalette();
  const ink = INKS[look];
  return (
    <Touchable
      aria-label={spoken ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, styles[look], tall && styles.tall, grow && styles.grow]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[ink]} />
      ) : (
        icon && <Icon name={icon} ink={ink} />
      )}
      <Text variant="strong" ink={ink} center style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

type IconButtonProps = { icon: GlyphName; label: string; onPress: () => void; ink?: Ink };

export function IconButton({ icon, label, onPress, ink = 'text' }: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.round}>
      <Icon name={icon} ink={ink} size={24} />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.md,
  },
  label: { flexShrink: 1 },
  tall: { minHeight: 56, borderRadius: RADIUS.card },
  grow: { flexGrow: 1 },
  filled: { backgroundColor: palette.filled },
  good: { backgroundColor: palette.good },
  tinted: { backgroundColor: palette.accentTint },
  outline: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.outline },
  danger: { backgroundColor: palette.dangerTint },
  plain: {},
  round: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
}));
