import { MINUTE_MS } from '@petcare/domain/hours/bangkok-clock';
import { useEffect, useState } from 'react';

import { onReturnToApp } from '@/services/app-events';

/** The time in epoch ms, renewed as each minute begins and on return to the app. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function waitForNextMinute(): void {
      clearTimeout(timer);
      timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
    }
    function tick(): void {
      setNow(Date.now());
      waitForNextMinute();
    }
    waitForNextMinute();
    const stopListening = onReturnToApp(tick);
    return () => {
      clearTimeout(timer);
      stopListening();
    };
  }, []);

  return now;
}
