import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { useSessionStore } from '@/store/session';
import { ANIMATION_DURATION_MS, colors, radii, sizes, spacing } from '@/styles/tokens';

import { useActionBarHeight } from './ActionBar';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TOAST_DURATION_MS = 5000;

type ToastOptions = { onUndo?: () => void; onHide?: () => void };

export function showToast(message: string, { onUndo, onHide }: ToastOptions = {}): void {
  Toast.show({ type: 'message', text1: message, onHide, props: { onUndo } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost(): ReactElement {
  useEffect(
    () =>
      useSessionStore.subscribe((current, previous) => {
        // Undo must not restore an account's film after sign-out.
        if (current.account?.id !== previous.account?.id) Toast.hide();
        if (current.isAccountDeleted && !previous.isAccountDeleted)
          showToast('Your account was deleted');
      }),
    [],
  );

  return (
    <Toast
      config={{ message: renderMessage }}
      position="bottom"
      // The action bar is taller than the tab bar, so this offset clears both.
      bottomOffset={useActionBarHeight() + spacing.sm}
      visibilityTime={TOAST_DURATION_MS}
      animationConfig={{ type: 'timing', duration: useReducedMotion() ? 0 : ANIMATION_DURATION_MS }}
    />
  );
}

function renderMessage({
  text1,
  props,
  isVisible,
  hide,
}: ToastConfigParams<ToastOptions>): ReactElement {
  function handleUndo(): void {
    props.onUndo?.();
    hide();
  }

  return (
    <View aria-hidden={!isVisible} style={styles.toast}>
      <Text numberOfLines={2} style={styles.message}>
        {text1}
      </Text>
      {props.onUndo && (
        <Touchable label="Undo" onPress={handleUndo} disabled={!isVisible} style={styles.undo}>
          <Text variant="button" color="accentText">
            Undo
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.button,
    marginHorizontal: spacing.lg,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.chipBackground,
  },
  message: { flex: 1, marginHorizontal: spacing.lg, marginVertical: spacing.sm },
  undo: { justifyContent: 'center', paddingHorizontal: spacing.lg },
});
