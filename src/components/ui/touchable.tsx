import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

type Props = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** Anything that can be tapped. It dims while pressed. */
export function Touchable({ style, disabled, onPress, ...rest }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...rest}
      onPress={(event) => void onPress?.(event)}
      style={({ pressed }) => [style, (pressed || disabled) && { opacity: 0.6 }]}
    />
  );
}
