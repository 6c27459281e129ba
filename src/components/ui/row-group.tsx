import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACE } from '@/theme/metrics';
import { themedStyles } from '@/theme/use-palette';

import { Inline } from './stacks';
import { Text } from './text';

/** The small capital heading over a group, with an optional figure at its right. */
export function GroupHeading({ label, aside }: { label: string; aside?: string }): ReactElement {
  const styles = useStyles();
  return (
    <Inline spread wrap style={styles.heading}>
      <Text variant="label" role="heading" aria-level={2}>
        {label}
      </Text>
      {!!aside && (
        <Text variant="tag" ink="secondary">
          {aside}
        </Text>
      )}
    </Inline>
  );
}

type SliceProps = { first: boolean; last: boolean; children: ReactNode };

/** One row's share of a group's card, so that a virtualised list can draw rows one at a time. */
export function GroupSlice({ first, last, children }: SliceProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.slice, first && styles.first, last && styles.last]}>{children}</View>;
}

/** Rows in one card. */
export function RowGroup({
  label,
  children,
}: {
  label?: string;
  children: ReactNode;
}): ReactElement {
  const rows = Children.toArray(children) as ReactElement[];
  return (
    <View>
      {label !== undefined && <GroupHeading label={label} />}
      {rows.map((row, index) => (
        <GroupSlice key={row.key} first={index === 0} last={index === rows.length - 1}>
          {row}
        </GroupSlice>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  heading: { paddingHorizontal: SPACE.xs, paddingTop: SPACE.sm, paddingBottom: SPACE.sm },
  slice: {
    overflow: 'hidden',
    backgroundColor: palette.card,
    borderColor: palette.border,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
}));
