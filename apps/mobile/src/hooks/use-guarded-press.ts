import { useRef, useState } from 'react';

/** While the promise that `onPress` returns is pending, reports busy and ignores further presses. */
export function useGuardedPress(onPress: () => unknown): { press: () => void; pending: boolean } {
  // A second tap can arrive before the render that disables the control.
  const inFlight = useRef(false);
  const [pending, setPending] = useState(false);

  function press(): void {
    if (inFlight.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    inFlight.current = true;
    setPending(true);
    void result.finally(() => {
      inFlight.current = false;
      setPending(false);
    });
  }

  return { press, pending };
}
