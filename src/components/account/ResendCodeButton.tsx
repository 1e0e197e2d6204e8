import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../controls/Button';
import { AppText } from '../primitives/AppText';

const SECOND_MS = 1000;

type Props = { resendAtMs: number; isLoading: boolean; onPress: () => void };

function getSecondsUntil(timeMs: number): number {
  return Math.max(0, Math.ceil((timeMs - Date.now()) / SECOND_MS));
}

/** Counts down to `resendAtMs`, and then becomes a button. */
export function ResendCodeButton({
  resendAtMs,
  ...buttonProps
}: Props): ReactElement {
  const [remainingSec, setRemainingSec] = useState(getSecondsUntil(resendAtMs));

  // Reads the clock on each tick, since timers pause while the mail app is open.
  useEffect(() => {
    const updateCountdown = (): void =>
      setRemainingSec(getSecondsUntil(resendAtMs));
    updateCountdown();
    const timer = setInterval(updateCountdown, SECOND_MS);
    return () => clearInterval(timer);
  }, [resendAtMs]);

  if (remainingSec === 0) {
    return <Button {...buttonProps} label="Send a new code" variant="text" />;
  }
  return (
    <AppText color="textMuted" style={styles.countdown}>
      {`Send a new code in ${remainingSec}s`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  countdown: {
    paddingVertical: 13,
    textAlign: 'center',
    fontVariant: ['tabular-nums'],
  },
});
