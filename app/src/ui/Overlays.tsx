import { createContext, type ReactNode, use, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';

import { type Progress, ProgressDialog } from './ProgressDialog';
import { type Question, QuestionDialog } from './QuestionDialog';
import { radius, space } from './theme';

type OverlayControls = {
  /** True when the user agrees. A question that this one interrupts comes back afterwards. */
  confirm(question: Question): Promise<boolean>;
  /** A few words that leave by themselves. Null takes them back. */
  toast(text: string | null): void;
  /** Covers the screen with how far a long job is. Null takes it away. */
  showProgress(progress: Progress | null): void;
  /** Hides the screen from screen readers until the function that it returns is called. */
  cover(): () => void;
};

type OpenQuestion = { question: Question; resolve(agreed: boolean): void };

const OverlayContext = createContext<OverlayControls | null>(null);

/** Draws sheets, questions and toasts over its children. */
export function Overlays({ children }: { children: ReactNode }): ReactNode {
  const [questions, setQuestions] = useState<OpenQuestion[]>([]);
  const open = questions.at(-1) ?? null;
  const [toast, setToast] = useState<string | null>(null);
  const [progress, setProgress] = useState<Progress | null>(null);
  const [covers, setCovers] = useState(0);

  const controls = useMemo<OverlayControls>(
    () => ({
      confirm: (question) =>
        new Promise((resolve) => setQuestions((all) => withQuestion(all, { question, resolve }))),
      toast: setToast,
      showProgress: setProgress,
      cover() {
        setCovers((count) => count + 1);
        return () => setCovers((count) => count - 1);
      },
    }),
    [],
  );

  function answer(agreed: boolean): void {
    open?.resolve(agreed);
    setQuestions((all) => all.filter((other) => other !== open));
  }

  // Fabric flattens a plain View until it is hidden, and would then re-parent the whole navigator.
  return (
    <OverlayContext value={controls}>
      <View
        collapsable={false}
        aria-hidden={open !== null || progress !== null}
        style={styles.fill}
      >
        <Portal.Host>
          <View collapsable={false} aria-hidden={covers > 0} style={styles.fill}>
            {children}
          </View>
        </Portal.Host>
      </View>
      {progress && <ProgressDialog {...progress} />}
      {open && <QuestionDialog question={open.question} onAnswer={answer} />}
      {toast !== null && (
        <Snackbar
          key={toast}
          visible
          duration={4000}
          onDismiss={() => setToast(null)}
          wrapperStyle={styles.toastPlace}
          style={styles.toast}
        >
          {toast}
        </Snackbar>
      )}
    </OverlayContext>
  );
}

/** A double tap asks the same twice, and only its second asking is answered. */
function withQuestion(all: OpenQuestion[], added: OpenQuestion): OpenQuestion[] {
  const isSame = ({ question: { title, text } }: OpenQuestion) =>
    title === added.question.title && text === added.question.text;
  return [...all.filter((other) => !isSame(other)), added];
}

export function useOverlays(): OverlayControls {
  const controls = use(OverlayContext);
  if (controls === null) throw new Error('useOverlays needs Overlays around it');
  return controls;
}

export function useCoversScreen(): void {
  const { cover } = useOverlays();
  useEffect(() => cover(), [cover]);
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Above the tab bar and beside the "+", so that the next record need not wait for it.
  toastPlace: { bottom: 80, pointerEvents: 'none' },
  toast: { marginLeft: space.large, marginRight: 88, borderRadius: radius.large },
});
