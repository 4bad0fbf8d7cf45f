/**
 * Never runs `task` twice at once. Calls made during a run share one more run after it, so each
 * caller's promise is settled by a run that began after the call.
 */
export function coalesced<Result>(task: () => Promise<Result>): () => Promise<Result> {
  let running: Promise<unknown> = Promise.resolve();
  let waiting: Promise<Result> | undefined;
  return () => {
    if (!waiting) {
      waiting = running.then(() => {
        waiting = undefined;
        return task();
      });
      running = waiting.catch(() => {});
    }
    return waiting;
  };
}
