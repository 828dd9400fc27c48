import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { RequestErrorNotice } from '../../components/RequestErrorNotice';
import { useSnackbar } from '../../components/Snackbar';
import { sizes } from '../../utils/theme';
import { useRequestSignInCode } from './useRequestSignInCode';

const RESEND_DELAY_SECONDS = 30;

/** Counts against the clock, because timers pause while the user is in the mail app. */
function useCountdown(durationSeconds: number): {
  remainingSeconds: number;
  restart: () => void;
} {
  const [startTime, setStartTime] = useState(Date.now);
  const [currentTime, setCurrentTime] = useState(startTime);
  const elapsedSeconds = Math.max(
    0,
    Math.round((currentTime - startTime) / 1000),
  );
  const remainingSeconds = Math.max(0, durationSeconds - elapsedSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const timer = setInterval(() => setCurrentTime(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  return { remainingSeconds, restart: () => setStartTime(Date.now()) };
}

interface ResendCodeButtonProps {
  email: string;
  onCodeRequested: (deliveryId: string | undefined) => void;
}

export function ResendCodeButton({
  email,
  onCodeRequested,
}: ResendCodeButtonProps): ReactElement {
  const { remainingSeconds, restart } = useCountdown(RESEND_DELAY_SECONDS);
  const codeRequest = useRequestSignInCode();
  const showSnackbar = useSnackbar();

  function resendCode(): void {
    codeRequest.mutate(email, {
      onSuccess: deliveryId => {
        restart();
        onCodeRequested(deliveryId);
        if (deliveryId === undefined) {
          showSnackbar({ message: 'We sent you a new code.' });
        }
      },
    });
  }

  if (remainingSeconds > 0) {
    return (
      <View style={styles.countdown}>
        <AppText color="secondary" align="center" style={styles.digits}>
          Resend code in 0:{String(remainingSeconds).padStart(2, '0')}
        </AppText>
      </View>
    );
  }
  return (
    <>
      <RequestErrorNotice error={codeRequest.error} onRetry={resendCode} />
      <Button
        label="Resend code"
        variant="text"
        isLoading={codeRequest.isPending}
        onPress={resendCode}
      />
    </>
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  digits: { fontVariant: ['tabular-nums'] },
});
