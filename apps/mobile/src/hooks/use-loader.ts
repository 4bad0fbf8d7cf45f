import { useEffect, useEffectEvent, useState } from 'react';

interface Outcome<Data> {
  key: string;
  attempt: number;
  data?: Data;
  failure?: unknown;
}

export interface Loader<Data> {
  /** This key's last answer. It stays during a reload and after a failed one. */
  data: Data | undefined;
  failure: unknown;
  loading: boolean;
  reload: () => void;
}

/** Loads on mount and whenever `key` changes. An earlier load is aborted and its answer dropped. */
export function useLoader<Data>(key: string, load: (signal: AbortSignal) => Promise<Data>): Loader<Data> {
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState<Outcome<Data>>();
  const start = useEffectEvent(load);

  useEffect(() => {
    const controller = new AbortController();
    function settle(result: Partial<Outcome<Data>>): void {
      if (controller.signal.aborted) return;
      setOutcome((last) => ({ key, attempt, data: last?.key === key ? last.data : undefined, ...result }));
    }
    start(controller.signal).then(
      (data) => settle({ data }),
      (failure: unknown) => settle({ failure }),
    );
    return () => controller.abort();
  }, [key, attempt]);

  const current = outcome?.key === key ? outcome : undefined;
  const loading = current?.attempt !== attempt;
  return {
    data: current?.data,
    failure: loading ? undefined : current?.failure,
    loading,
    reload: () => setAttempt((last) => last + 1),
  };
}
