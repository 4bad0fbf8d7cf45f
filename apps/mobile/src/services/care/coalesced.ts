import { createTurns } from '../in-turn';

/**
 * Never runs `task` twice at once. Calls made during a run share one more run after it, so each
 * caller's promise is settled by a run that began after the call.
 */
export function coalesced<Result>(task: () => Promise<Result>): () => Promise<Result> {
  const inTurn = createTurns();
  let waiting: Promise<Result> | undefined;
  return () =>
    (waiting ??= inTurn(() => {
      waiting = undefined;
      return task();
    }));
}
