import {
  createContext,
  use,
  useCallback,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, Platform, ScrollView, View } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';

import { COLUMN, RADIUS, SPACE } from '@/theme/metrics';
import { themedStyles, usePalette } from '@/theme/use-palette';

import { Button, type ButtonLook } from './button';
import { Column } from './stacks';
import { Text } from './text';

export type Answer<T> = { label: string; value: T; look?: ButtonLook };

type Question<T> = {
  title: string;
  text?: string;
  answers: readonly Answer<T>[];
  /** The label of the way out, which answers null. */
  cancel?: string;
};

export type Ask = <const T>(question: Question<T>) => Promise<T | null>;

const AskContext = createContext<Ask>(() => Promise.reject(new Error('No QuestionHost above.')));

/** Asks a question in a dialog, and resolves with the answer once the dialog has gone. */
export const useAsk = (): Ask => use(AskContext);

/** Each screen has its own host, because iOS shows a dialog only from the topmost screen. */
export function QuestionHost({ children }: { children: ReactNode }): ReactElement {
  const [open, setOpen] = useState<(DialogProps & { key: number }) | null>(null);
  const asked = useRef(0);
  const ask = useCallback<Ask>(
    <T,>(question: Question<T>) =>
      new Promise<T | null>((resolve) => {
        Keyboard.dismiss();
        const onAnswered = (value: unknown) => {
          setOpen(null);
          resolve(value as T | null);
        };
        setOpen({ key: ++asked.current, question, onAnswered });
      }),
    [],
  );
  return (
    <AskContext value={ask}>
      {children}
      {open && <Dialog key={open.key} question={open.question} onAnswered={open.onAnswered} />}
    </AskContext>
  );
}

type DialogProps = { question: Question<unknown>; onAnswered: (value: unknown) => void };

function Dialog({ question, onAnswered }: DialogProps) {
  const styles = useStyles();
  const [answer, setAnswer] = useState<{ value: unknown } | null>(null);
  const give = (value: unknown) => setAnswer((given) => given ?? { value });
  const fade = useReducedMotion() ? 1 : 120;
  return (
    <Modal
      aria-label={question.title}
      isVisible={!answer}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={fade}
      animationOutTiming={fade}
      backdropTransitionInTiming={fade}
      backdropTransitionOutTiming={1}
      backdropColor={usePalette().backdrop}
      backdropOpacity={1}
      useNativeDriver={Platform.OS !== 'web'}
      statusBarTranslucent
      onBackdropPress={() => give(null)}
      onBackButtonPress={() => give(null)}
      onModalHide={() => onAnswered(answer ? answer.value : null)}
    >
      <View accessibilityViewIsModal style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <Text variant="section" role="heading" aria-level={2}>
            {question.title}
          </Text>
          {!!question.text && <Text ink="secondary">{question.text}</Text>}
          <Column style={styles.answers}>
            {question.answers.map(({ label, value, look }, index) => (
              <Button
                key={index}
                label={label}
                look={look ?? (index === 0 ? 'filled' : 'tinted')}
                onPress={() => give(value)}
              />
            ))}
            <Button label={question.cancel ?? 'Cancel'} look="plain" onPress={() => give(null)} />
          </Column>
        </ScrollView>
      </View>
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  dialog: {
    ...COLUMN,
    maxWidth: 400,
    maxHeight: '90%',
    borderRadius: RADIUS.bar,
    borderWidth: 1,
    borderColor: palette.floatingEdge,
    backgroundColor: palette.card,
  },
  content: { padding: SPACE.lg, paddingBottom: SPACE.ms, gap: SPACE.sm },
  answers: { marginTop: SPACE.sm },
}));
