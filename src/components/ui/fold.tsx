import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE, TOUCH_TARGET } from '@/theme/metrics';

import { Icon } from './icon';
import { Column } from './stacks';
import { Text } from './text';
import { Touchable } from './touchable';

type Props = {
  label: string;
  children: ReactNode;
  startOpen?: boolean;
  /** Holds it open, as while a field inside has an error. */
  held?: boolean;
};

/** Details that most people skip. */
export function Fold({ label, children, startOpen = false, held = false }: Props): ReactElement {
  const [open, setOpen] = useState(startOpen);
  if (held && !open) setOpen(true);
  return (
    <Column gap="sm">
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.handle}>
        <Text variant="smallStrong" ink="accent" style={styles.label}>
          {label}
        </Text>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} ink="accent" />
      </Touchable>
      {open && <Column gap="md">{children}</Column>}
    </Column>
  );
}

const styles = StyleSheet.create({
  handle: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, minHeight: TOUCH_TARGET },
  label: { flexShrink: 1 },
});
