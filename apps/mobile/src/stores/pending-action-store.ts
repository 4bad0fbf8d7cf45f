let pending: (() => unknown) | undefined;

/** Holds what a guest was about to do while they sign in. */
export function holdAction(action: () => unknown): void {
  pending = action;
}

export function isHoldingAction(): boolean {
  return !!pending;
}

export function takeHeldAction(): (() => unknown) | undefined {
  const action = pending;
  pending = undefined;
  return action;
}
