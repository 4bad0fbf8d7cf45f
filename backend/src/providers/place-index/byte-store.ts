// The system supplies a page only when it is first written, so unused room costs no memory.
const INITIAL_BYTES = 128 << 20;
const LENGTH_BYTES = 4;
const ALIGNMENT = 8;

const cellSize = (length: number): number => Math.ceil((LENGTH_BYTES + length) / ALIGNMENT) * ALIGNMENT;

/** Holds UTF-8 text in one block outside the garbage-collected heap. */
export class ByteStore {
  private readonly freeCells = new Map<number, number[]>();
  private bytes = Buffer.alloc(INITIAL_BYTES);
  private lengths = new Int32Array(this.bytes.buffer);
  private used = 0;
  /** Text is put together past the last cell, since copying within one block is the quickest. */
  private draftEnd = 0;

  /** Returns the address of the stored text. */
  store(text: string): number {
    const length = Buffer.byteLength(text);
    let address = this.freeCells.get(cellSize(length))?.pop();
    if (address === undefined) {
      this.reserve(cellSize(length));
      address = this.used;
      this.draftEnd = this.used += cellSize(length);
    }
    this.lengths[address >> 2] = length;
    this.bytes.write(text, address + LENGTH_BYTES, length);
    return address;
  }

  free(address: number): void {
    const size = cellSize(this.lengths[address >> 2]!);
    if (!this.freeCells.get(size)?.push(address)) this.freeCells.set(size, [address]);
  }

  appendStored(address: number): void {
    const length = this.lengths[address >> 2]!;
    this.reserve(length);
    this.bytes.copyWithin(this.draftEnd, address + LENGTH_BYTES, address + LENGTH_BYTES + length);
    this.draftEnd += length;
  }

  appendAscii(text: string): void {
    this.reserve(text.length);
    for (let at = 0; at < text.length; at++) this.bytes[this.draftEnd + at] = text.charCodeAt(at);
    this.draftEnd += text.length;
  }

  /** All that was appended since the last call. The next write overwrites it. */
  takeDraft(): Buffer {
    const draft = this.bytes.subarray(this.used, this.draftEnd);
    this.draftEnd = this.used;
    return draft;
  }

  private reserve(length: number): void {
    if (this.draftEnd + length <= this.bytes.length) return;
    const larger = Buffer.alloc(2 * this.bytes.length);
    this.bytes.copy(larger);
    this.bytes = larger;
    this.lengths = new Int32Array(larger.buffer);
  }
}
