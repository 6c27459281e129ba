import { createRef, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import FlashMessage, { hideMessage, type MessageOptions } from 'react-native-flash-message';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { asProblem } from '@/lib/problems';
import { COLUMN, RADIUS, SHADOW, SPACE } from '@/theme/metrics';
import { themedStyles } from '@/theme/use-palette';

import { Button, IconButton, type Action } from './button';
import { Icon } from './icon';
import { Column } from './stacks';
import { Text } from './text';

type Message = MessageOptions & { action?: Action };

/** Tank alerts in a browser stand below the toasts, so that neither pushes the other out. */
const ALERT_PLACE = { top: 64, left: 0, right: 0 };

const toasts = createRef<FlashMessage>();

function show(message: Message) {
  toasts.current?.showMessage(message);
  AccessibilityInfo.announceForAccessibility([message.message, message.description].join(' '));
}

/** Says that something was done. With an action, such as Undo, it stays longer. */
export function toast(text: string, action?: Action): void {
  show({ message: text, type: 'success', action, duration: action ? 10_000 : 2_500 });
}

/** Says that something was not done, and why. */
export function toastWarning(title: string, text: string): void {
  show({ message: title, description: text, type: 'warning', duration: 8_000 });
}

/** Tells the user about a failure: `work().catch(toastProblem)`. */
export function toastProblem(error: unknown): void {
  const { title, message } = asProblem(error);
  toastWarning(title, message);
}

// The library's own animation drops a message that comes while the last one is leaving.
export function ToastHost(): ReactElement {
  return (
    <>
      <FlashMessage position={ALERT_PLACE} animated={false} MessageComponent={AlertToast} />
      <FlashMessage
        ref={toasts}
        canRegisterAsDefault={false}
        position="top"
        animated={false}
        MessageComponent={OwnToast}
      />
    </>
  );
}

type Shown = { message: Message };

const OwnToast = ({ message }: Shown) => (
  <Toast {...message} hide={() => toasts.current?.hideMessage()} />
);

const AlertToast = ({ message: { onPress, ...message } }: Shown) => (
  <Toast {...message} action={onPress && { label: 'Open', onPress }} hide={hideMessage} />
);

function Toast({ message, description, type, action, hide }: Message & { hide: () => void }) {
  const styles = useStyles();
  const done = type === 'success';
  return (
    <View style={[styles.place, { paddingTop: useSafeAreaInsets().top + SPACE.sm }]}>
      <Animated.View role="status" entering={FadeIn.duration(120)} style={styles.toast}>
        <Icon name={done ? 'check-circle' : 'alert'} ink={done ? 'good' : 'warning'} size={22} />
        <Column grow gap="none" style={styles.words}>
          <Text variant="smallStrong">{message}</Text>
          {!!description && <Text variant="small">{description}</Text>}
        </Column>
        {action && (
          <Button
            look="plain"
            label={action.label}
            onPress={() => {
              hide();
              action.onPress();
            }}
          />
        )}
        <IconButton icon="close" label="Dismiss" ink="secondary" onPress={hide} />
      </Animated.View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  place: { ...COLUMN, paddingHorizontal: SPACE.md, pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.md,
    paddingRight: SPACE.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
    boxShadow: SHADOW.floating,
  },
  words: { paddingLeft: SPACE.sm, paddingVertical: SPACE.md },
}));
