import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Text } from '@/components/Text';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { colors, spacing } from '@/styles/tokens';

import { SheetSurface } from './SheetSurface';

export type SheetProps = { onClose: () => void };

type Props = SheetProps & {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isConfirmDisabled?: boolean;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onConfirm: () => Promise<void>;
  children?: ReactNode;
};

/** Uses Paper's Modal, because @gorhom/bottom-sheet avoids the keyboard only for its own input. */
export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isConfirmDisabled,
  onConfirm,
  onClose,
  children,
}: Props): ReactElement {
  const { isRunning, error, runAction } = useAsyncAction();

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        {/* Modal is positioned absolutely, so it needs a parent that the padding shrinks. */}
        <View style={styles.viewport}>
          <Modal
            visible
            onDismiss={onClose}
            overlayAccessibilityLabel="Close"
            style={styles.modal}
            contentContainerStyle={styles.shrinkable}
          >
            <SheetSurface onDismiss={onClose}>
              {/* Only the explanation scrolls, so the field and the buttons stay visible. */}
              <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.group}>
                <Text role="heading" variant="title">
                  {title}
                </Text>
                <Text color="textBody">{message}</Text>
              </ScrollView>
              {children}
              <ErrorNotice message={error?.message} />
              <View style={styles.group}>
                <Button
                  label={confirmLabel}
                  isDisabled={isConfirmDisabled}
                  isLoading={isRunning}
                  onPress={() => runAction(() => onConfirm().then(onClose))}
                />
                <Button
                  label={cancelLabel}
                  variant="tonal"
                  onPress={onClose}
                  style={styles.cancelButton}
                />
              </View>
            </SheetSurface>
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  modal: { justifyContent: 'flex-end', marginBottom: 0 },
  shrinkable: { flexShrink: 1 },
  cancelButton: { backgroundColor: colors.sheetControlBackground },
  group: { gap: spacing.sm },
});
