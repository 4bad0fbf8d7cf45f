import type { ServerResponse } from 'node:http';

const BUFFER_BYTES = 128 * 1024;
const MOST_SPARE = 32;

const spare: Buffer[] = [];

/** Copies a body into memory that is reused once it is sent. A new buffer for each reply keeps the collector busy. */
export function copyForReply(body: Buffer, response: ServerResponse): Buffer {
  if (body.length > BUFFER_BYTES) return Buffer.from(body);
  const buffer = spare.pop() ?? Buffer.allocUnsafeSlow(BUFFER_BYTES);
  response.once('finish', () => spare.length < MOST_SPARE && spare.push(buffer));
  return buffer.subarray(0, body.copy(buffer));
}
