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

type Anchors = Record<'inError' | 'wanted', Set<View>>;

const AnchorsContext = createContext<Anchors | null>(null);

type Props = { scrollRef: RefObject<ScrollView | null>; refusals: number; children: ReactNode };

/** Opens a form on the first field that is wanted, and shows the first in error each time Save is refused. */
export function FieldScroller({ scrollRef, refusals, children }: Props): ReactNode {
  const [anchors] = useState<Anchors>(() => ({ inError: new Set(), wanted: new Set() }));
  const content = useRef<View>(null);
  const isLaidOut = useRef(false);

  useEffect(() => {
    if (refusals > 0) showFirst(anchors.inError, content.current, scrollRef.current);
  }, [anchors, refusals, scrollRef]);

  function showWanted(): void {
    if (!isLaidOut.current) showFirst(anchors.wanted, content.current, scrollRef.current);
    isLaidOut.current = true;
  }

  return (
    <AnchorsContext value={anchors}>
      <View ref={content} style={styles.content} onLayout={showWanted}>
        {children}
      </View>
    </AnchorsContext>
  );
}

function showFirst([field]: Set<View>, content: View | null, scroller: ScrollView | null): void {
  if (content !== null) field?.measureLayout(content, (_left, y) => scroller?.scrollTo({ y }));
}

export function useAnchor(kind: keyof Anchors, isActive: boolean): RefObject<View | null> {
  const fields = use(AnchorsContext)?.[kind];
  const anchor = useRef<View>(null);

  useEffect(() => {
    const field = anchor.current;
    if (!isActive || field === null) return;
    fields?.add(field);
    return () => {
      fields?.delete(field);
    };
  }, [fields, isActive]);

  return anchor;
}

const styles = StyleSheet.create({ content: { gap: space.large } });
