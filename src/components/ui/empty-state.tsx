import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { SPACE } from '@/theme/metrics';
import type { Tone } from '@/theme/palette';
import { usePalette } from '@/theme/use-palette';

import { Button, type Action } from './button';
import { IconSquare, type GlyphName } from './icon';
import { Column } from './stacks';
import { Text } from './text';

type Props = { icon: GlyphName; tone?: Tone; title: string; text: string; action?: Action };

export function EmptyState({ icon, tone, title, text, action }: Props): ReactElement {
  return (
    <Column gap="ms" style={styles.state}>
      <IconSquare name={icon} tone={tone} size={56} />
      <Text variant="section" center role="heading" aria-level={2}>
        {title}
      </Text>
      <Text variant="small" center>
        {text}
      </Text>
      {action && <Button {...action} />}
    </Column>
  );
}

export function Waiting({ text }: { text: string }): ReactElement {
  return (
    <Column gap="ms" style={styles.state}>
      <ActivityIndicator aria-label={text} color={usePalette().accent} />
      <Text variant="small" center>
        {text}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', paddingVertical: SPACE.xl, paddingHorizontal: SPACE.md },
});
