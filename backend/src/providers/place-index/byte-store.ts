const GROWTH_BYTES = 1 << 20;
const MAX_BYTES = 2 ** 31 - 1;
const LENGTH_BYTES = 4;
const ALIGNMENT = 16;

const cellSize = (length: number): number => Math.ceil((LENGTH_BYTES + length) / ALIGNMENT) * ALIGNMENT;

/** Holds UTF-8 text outside the garbage-collected heap, in one block that grows without being copied. */
export class ByteStore {
  private readonly memory = new ArrayBuffer(0, { maxByteLength: MAX_BYTES });
  private readonly freeCells = new Map<number, number[]>();
  private bytes = Buffer.from(this.memory, 0, 0);
  private used = 0;
  /** Text is put together past the last cell, since copying within one block is the quickest. */
  private draftEnd = 0;

  /** Returns the address of the stored text. */
  store(text: string): number {
    const length = Buffer.byteLength(text);
    let address = this.freeCells.get(cellSize(length))?.pop();
    if (address === undefined) {
      address = this.used;
      this.draftEnd = this.used += cellSize(length);
      this.reserve(0);
    }
    this.bytes.write(text, this.bytes.writeInt32LE(length, address));
    return address;
  }

  free(address: number): void {
    const size = cellSize(this.bytes.readInt32LE(address));
    if (!this.freeCells.get(size)?.push(address)) this.freeCells.set(size, [address]);
  }

  appendStored(address: number): void {
    const length = this.bytes.readInt32LE(address);
    this.reserve(length);
    this.bytes.copyWithin(this.draftEnd, address + LENGTH_BYTES, address + LENGTH_BYTES + length);
    this.draftEnd += length;
  }

  appendAscii(text: string): void {
    this.reserve(text.length);
    for (let at = 0; at < text.length; at++) this.bytes[this.draftEnd++] = text.charCodeAt(at);
  }

  /** Hands over all that was appended since the last call. */
  takeDraft(): Buffer {
    const draft = Buffer.from(this.bytes.subarray(this.used, this.draftEnd));
    this.draftEnd = this.used;
    return draft;
  }

  private reserve(length: number): void {
    if (this.draftEnd + length <= this.bytes.length) return;
    this.memory.resize(this.draftEnd + length + GROWTH_BYTES);
    this.bytes = Buffer.from(this.memory, 0, this.memory.byteLength);
  }
}
