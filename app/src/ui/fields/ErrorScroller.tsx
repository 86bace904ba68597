import {
  createContext,
  type ReactNode,
  type RefObject,
  use,
  useEffect,
  useRef,
  useState,
} from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';

import { space } from '../theme';

const FieldsInError = createContext<Set<View> | null>(null);

type Props = { scrollRef: RefObject<ScrollView | null>; refusals: number; children: ReactNode };

/** Each time Save is refused, brings the first field in error into sight. */
export function ErrorScroller({ scrollRef, refusals, children }: Props): ReactNode {
  const [fields] = useState(() => new Set<View>());
  const content = useRef<View>(null);

  useEffect(() => {
    const [first] = fields;
    if (refusals === 0 || first === undefined || content.current === null) return;
    first.measureLayout(content.current, (_left, top) => scrollRef.current?.scrollTo({ y: top }));
  }, [fields, refusals, scrollRef]);

  return (
    <FieldsInError value={fields}>
      <View ref={content} style={styles.content}>
        {children}
      </View>
    </FieldsInError>
  );
}

export function useErrorAnchor(hasError: boolean): RefObject<View | null> {
  const fields = use(FieldsInError);
  const anchor = useRef<View>(null);

  useEffect(() => {
    const field = anchor.current;
    if (!hasError || field === null) return;
    fields?.add(field);
    return () => {
      fields?.delete(field);
    };
  }, [fields, hasError]);

  return anchor;
}

const styles = StyleSheet.create({ content: { gap: space.large } });
