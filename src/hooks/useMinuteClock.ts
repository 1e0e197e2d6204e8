import { useEffect, useState } from 'react';
import { useDevice } from '../device/DeviceContext';

const MINUTE_MS = 60_000;

/** The current time, updated as each minute starts and on foreground. */
export function useMinuteClock(): Date {
  const { appLifecycle } = useDevice();
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const timer = setTimeout(
      () => setNow(new Date()),
      MINUTE_MS - (now.getTime() % MINUTE_MS),
    );
    return () => clearTimeout(timer);
  }, [now]);

  useEffect(
    () => appLifecycle.subscribeToForeground(() => setNow(new Date())),
    [appLifecycle],
  );

  return now;
}
