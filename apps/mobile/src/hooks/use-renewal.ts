import { MINUTE_MS } from '@petcare/domain/hours/bangkok-clock';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { onReconnect } from '@/services/app-events';
import { CallFailure } from '@/services/http-client';

import { useLoader } from './use-loader';
import { useOnline } from './use-online';

const FRESH_MS = 10 * MINUTE_MS;

/** How what is saved stands against the server. */
export interface Renewal {
  /** `offline` and `failed` last until a load succeeds, so a banner does not blink at each try. */
  phase: 'loading' | 'fresh' | 'offline' | 'failed';
  failure: unknown;
  retrying: boolean;
  retry: () => void;
}

interface Options {
  now: number;
  everyMinute?: boolean;
}

/**
 * Runs a load that feeds the saved places, and repeats it while its screen is in front: every ten minutes,
 * each minute after a failure, and on reconnecting.
 */
export function useRenewal<Answer>(
  key: string,
  load: (signal: AbortSignal) => Promise<Answer>,
  { now, everyMinute }: Options,
): Renewal & { answer: Answer | undefined } {
  const online = useOnline();
  const focused = useIsFocused();
  const { data, loading, reload } = useLoader<{ at: number; answer?: Answer; failure?: unknown }>(
    key,
    (signal) =>
      load(signal).then(
        (answer) => ({ at: now, answer }),
        (failure: unknown) => ({ at: now, failure }),
      ),
  );
  const failure = data?.failure;
  const age = data ? Math.abs(now - data.at) : 0;
  const isDue = focused && !loading && age > (everyMinute || failure ? 0 : FRESH_MS);

  const renew = useEffectEvent(reload);
  useEffect(() => {
    if (isDue) renew();
  }, [isDue]);
  useEffect(() => (failure ? onReconnect(() => renew()) : undefined), [failure]);

  const isUnreachable = failure instanceof CallFailure && failure.kind === 'network';
  const settled = data ? 'fresh' : 'loading';
  return {
    phase: !online || isUnreachable ? 'offline' : failure ? 'failed' : settled,
    answer: data?.answer,
    failure,
    retrying: loading && !!failure,
    retry: reload,
  };
}
