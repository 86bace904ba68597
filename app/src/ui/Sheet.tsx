import { type ReactNode, useEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWords } from '../i18n/useWords';
import { IconButton } from './Button';
import { useCoversScreen } from './Overlays';
import { Text } from './Text';
import { radius, space, useColors } from './theme';

type Props = {
  title: string;
  onClose(): void;
  /** Takes the whole height, for content that has a keyboard or scrolls by itself. */
  tall?: boolean;
  /** Its main action, which stays in sight under content that scrolls. */
  footer?: ReactNode;
  children: ReactNode;
};

/**
 * A panel over the bottom of the screen, shown while it is mounted. It is drawn outside the
 * navigator, so its children take callbacks and cannot call `useNavigation`.
 */
export function Sheet({ title, onClose, tall = false, footer, children }: Props): ReactNode {
  const { t } = useWords();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const look = { backgroundColor: colors.surface, paddingBottom: bottom };
  useCoversScreen();
  // The keyboard of a field underneath would hide the sheet.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          <Modal
            visible
            onDismiss={onClose}
            overlayAccessibilityLabel={t('common.dismiss')}
            style={styles.place}
            contentContainerStyle={[styles.sheet, look, tall && styles.fill]}
          >
            <View style={styles.heading}>
              <Text kind="title" role="heading" style={styles.fill}>
                {title}
              </Text>
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            </View>
            {tall ? (
              <View style={styles.fill}>{children}</View>
            ) : (
              <ScrollView keyboardShouldPersistTaps="handled">{children}</ScrollView>
            )}
            {footer && (
              <View style={[styles.footer, { borderColor: colors.outlineVariant }]}>{footer}</View>
            )}
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  place: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: {
    maxHeight: '96%',
    borderTopLeftRadius: radius.large,
    borderTopRightRadius: radius.large,
  },
  footer: { paddingHorizontal: space.large, paddingVertical: space.medium, borderTopWidth: 1 },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.small,
    paddingLeft: space.large,
  },
});
