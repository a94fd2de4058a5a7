import { useEffect, useState } from 'react';

const RESEND_DELAY_SECONDS = 60;
const TICK_INTERVAL_MS = 250;

type Countdown = {
  /** The remaining time as m:ss, or null once a code can be resent. */
  remainingTime: string | null;
  restartCountdown: () => void;
};

export function useResendCountdown(): Countdown {
  const [seconds, setSeconds] = useState(RESEND_DELAY_SECONDS);
  const isRunning = seconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    // Timers pause while the user is in the mail app, so each tick reads the clock.
    const endTimeMs = Date.now() + RESEND_DELAY_SECONDS * 1000;
    const timer = setInterval(
      () => setSeconds(Math.ceil((endTimeMs - Date.now()) / 1000)),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [isRunning]);

  return {
    remainingTime: isRunning
      ? `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`
      : null,
    restartCountdown: () => setSeconds(RESEND_DELAY_SECONDS),
  };
}
