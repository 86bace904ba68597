import { HeaderHeightContext } from '@react-navigation/elements';
import { createContext, type ReactNode, type Ref, use } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space, useColors } from './theme';
import { type HeaderAction, useHeader } from './useHeader';

export type ScreenProps = {
  title: string;
  headerActions?: HeaderAction[];
  /** Under the header, and not scrolling with the content. */
  subheader?: ReactNode;
  /** Docked under the content and above the keyboard: the screen's main action. */
  footer?: ReactNode;
  /** The content ends in a tab bar, whose colour then runs on under the home bar. */
  hasTabs?: boolean;
  /** False for a screen whose content scrolls by itself, such as a list. */
  scrolls?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
};

/** A notice for every screen to show under its header, where no keyboard or scrolling hides it. */
export const ScreenNoticeContext = createContext<ReactNode>(null);

export function Screen(props: ScreenProps): ReactNode {
  const { title, headerActions, footer, hasTabs, scrolls = true, scrollRef, children } = props;
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const headerHeight = use(HeaderHeightContext) ?? 0;
  const notice = use(ScreenNoticeContext);
  const ground = footer || hasTabs ? colors.surface : colors.background;
  useHeader(title, headerActions);

  return (
    <View style={[styles.fill, { paddingBottom: bottom, backgroundColor: ground }]}>
      {/* Android draws edge to edge and no longer resizes the window, so it needs padding too. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={headerHeight}
        style={styles.fill}
      >
        {props.subheader}
        <View style={[styles.fill, { backgroundColor: colors.background }]}>
          {notice && <View style={styles.notice}>{notice}</View>}
          {scrolls ? (
            <ScrollView
              ref={scrollRef}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
        </View>
        {footer && (
          <View style={[styles.footer, { borderColor: colors.outlineVariant }]}>{footer}</View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  notice: { paddingHorizontal: space.large, paddingVertical: space.small },
  content: { flexGrow: 1, gap: space.large, padding: space.large },
  footer: {
    gap: space.small,
    paddingHorizontal: space.large,
    paddingVertical: space.medium,
    borderTopWidth: 1,
  },
});
