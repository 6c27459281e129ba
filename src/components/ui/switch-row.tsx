import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/theme/metrics';
import { themedStyles } from '@/theme/use-palette';

import { Row, type RowProps } from './row';

type Props = Omit<RowProps, 'onPress' | 'mark' | 'access'> & {
  on: boolean;
  onChange: (on: boolean) => void;
};

/** The whole row is the switch, so that the target is large and is announced once. */
export function SwitchRow({ on, onChange, ...row }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Row
      {...row}
      onPress={() => onChange(!on)}
      access={{ role: 'switch', 'aria-checked': on }}
      mark={
        <View style={[styles.track, on && styles.trackOn]}>
          <View style={[styles.thumb, on && styles.thumbOn]} />
        </View>
      }
    />
  );
}

const useStyles = themedStyles((palette) => ({
  track: { width: 48, padding: 3, borderRadius: RADIUS.pill, backgroundColor: palette.outline },
  trackOn: { backgroundColor: palette.filled, alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill, backgroundColor: palette.card },
  thumbOn: { backgroundColor: palette.onFilled },
}));
