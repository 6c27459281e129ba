import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { tintOf, type Tone } from '@/theme/palette';
import { usePalette } from '@/theme/use-palette';

import { Icon, type GlyphName } from './icon';
import { Row, type RowProps } from './row';
import { Text } from './text';

type Props = Omit<RowProps, 'onPress' | 'access'> & { onEdit: () => void; onDelete: () => void };

const ACTIONS = [
  { name: 'edit', label: 'Edit' },
  { name: 'delete', label: 'Delete' },
];
const PANEL_WIDTH = 88;

/** Swipe right or tap to edit, swipe left to delete. Screen readers get both as actions. */
export function SwipeRow({ onEdit, onDelete, ...row }: Props): ReactElement {
  const swipeable = useRef<SwipeableMethods>(null);
  // A browser ends a mouse drag with a click, which must not count as a tap.
  const dragging = useRef(false);
  return (
    <Swipeable
      ref={swipeable}
      overshootLeft={false}
      overshootRight={false}
      leftThreshold={PANEL_WIDTH * 0.8}
      rightThreshold={PANEL_WIDTH * 0.8}
      renderLeftActions={() => <Panel icon="pencil-outline" label="Edit" tone="accent" />}
      renderRightActions={() => <Panel icon="trash-can-outline" label="Delete" tone="danger" />}
      onSwipeableOpenStartDrag={() => (dragging.current = true)}
      onSwipeableClose={() => (dragging.current = false)}
      onSwipeableWillOpen={(direction) => {
        swipeable.current?.close();
        if (direction === SwipeDirection.RIGHT) onEdit();
        else onDelete();
      }}
    >
      <Row
        {...row}
        onPress={() => dragging.current || onEdit()}
        access={{
          accessibilityActions: ACTIONS,
          onAccessibilityAction: ({ nativeEvent }) =>
            void (nativeEvent.actionName === 'delete' ? onDelete() : onEdit()),
        }}
      />
    </Swipeable>
  );
}

function Panel({ icon, label, tone }: { icon: GlyphName; label: string; tone: Tone }) {
  return (
    <View aria-hidden style={[styles.panel, { backgroundColor: tintOf(usePalette(), tone) }]}>
      <Icon name={icon} ink={tone} />
      <Text variant="tag" ink={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { width: PANEL_WIDTH, alignItems: 'center', justifyContent: 'center' },
});
