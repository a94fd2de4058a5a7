import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorNotice } from '@/components/ErrorNotice';
import { Text } from '@/components/Text';
import { showToast } from '@/components/ToastHost';
import { Touchable } from '@/components/Touchable';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { requestSignInCode } from '@/store/authentication';

const RESEND_DELAY_SECONDS = 60;

type Props = { email: string; onResent: () => void };

export function ResendLink({ email, onResent }: Props): ReactElement {
  const { isRunning, error, runAction } = useAsyncAction();
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);
  const isWaiting = remainingSeconds > 0;

  useEffect(() => {
    if (!isWaiting) return;
    // Timers pause while the user is in the mail app, so each tick reads the clock.
    const endTimeMs = Date.now() + RESEND_DELAY_SECONDS * 1000;
    const timer = setInterval(
      () => setRemainingSeconds(Math.ceil((endTimeMs - Date.now()) / 1000)),
      250,
    );
    return () => clearInterval(timer);
  }, [isWaiting]);

  async function resendCode(): Promise<void> {
    await requestSignInCode(email);
    setRemainingSeconds(RESEND_DELAY_SECONDS);
    showToast('We sent a new code');
    onResent();
  }

  const isDisabled = isWaiting || isRunning;
  const label = isWaiting ? `Resend in ${formatCountdown(remainingSeconds)}` : 'Resend code';
  return (
    <View style={styles.container}>
      <Touchable
        label={label}
        disabled={isDisabled}
        onPress={() => runAction(resendCode)}
        style={styles.link}
      >
        <Text
          variant={isWaiting ? 'body' : 'label'}
          color={isDisabled ? 'textMuted' : 'accentText'}
          style={styles.label}
        >
          {label}
        </Text>
      </Touchable>
      <ErrorNotice message={error?.message} />
    </View>
  );
}

function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
  link: { justifyContent: 'center' },
  label: { fontVariant: ['tabular-nums'] },
});
