import { randomUUID } from 'node:crypto';

const COUNTER_DIGITS = 5;

let prefix = '';
let counter = 0;

/**
 * A UUID that differs from the last one only at its end. Places are public, so their ids need not be hard to
 * guess, and 200 wholly random ones would take 5 KB of a compressed reply.
 */
export function newProviderId(): string {
  if (counter === 0) prefix = randomUUID().slice(0, -COUNTER_DIGITS);
  const id = prefix + counter.toString(16).padStart(COUNTER_DIGITS, '0');
  counter = (counter + 1) % 16 ** COUNTER_DIGITS;
  return id;
}
