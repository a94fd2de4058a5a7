import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { requestSignInCode } from '@/store/authentication';

import { useResendCountdown } from './useResendCountdown';

type Props = {
  email: string;
  /** Renders the page's main button instead of a link, once the countdown has ended. */
  isPrimary: boolean;
  onResent: () => void;
};

export function ResendAction({ email, isPrimary, onResent }: Props): ReactElement {
  const { isRunning, error, runAction } = useAsyncAction();
  const { remainingTime, restartCountdown } = useResendCountdown();
  const [hasResent, setHasResent] = useState(false);
  const confirmation = hasResent && remainingTime ? 'We sent a new code' : undefined;
  useAnnouncement(confirmation);

  const isDisabled = remainingTime !== null || isRunning;
  const label = remainingTime ? `Resend in ${remainingTime}` : 'Resend code';

  function resendCode(): Promise<void> {
    return runAction(async () => {
      await requestSignInCode(email);
      restartCountdown();
      setHasResent(true);
      onResent();
    });
  }

  return (
    <>
      {isPrimary && !remainingTime ? (
        <Button label={label} isDisabled={isDisabled} onPress={resendCode} />
      ) : (
        <Touchable label={label} disabled={isDisabled} onPress={resendCode} style={styles.centered}>
          <Text
            variant="label"
            color={isDisabled ? 'textMuted' : 'accentText'}
            style={styles.label}
          >
            {label}
          </Text>
        </Touchable>
      )}
      {confirmation && (
        <Notice
          icon="checkmark-circle"
          iconColor="successText"
          message={confirmation}
          style={styles.centered}
        />
      )}
      <ErrorNotice message={error?.message} />
    </>
  );
}

const styles = StyleSheet.create({
  centered: { alignSelf: 'center', justifyContent: 'center' },
  label: { fontVariant: ['tabular-nums'] },
});
