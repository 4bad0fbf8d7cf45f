const BUCKETS = 512;
const PAGE_WORDS = 128;
const PAGE_SLOTS = PAGE_WORDS * 32;
// Further buckets rule out too few places to pay for reading them.
const BUCKETS_READ = 5;

function bucketsOf(text: string): number[] {
  const buckets: number[] = [];
  for (let at = 1; at < text.length; at++) {
    const pair = (text.charCodeAt(at - 1) << 16) | text.charCodeAt(at);
    buckets.push((Math.imul(pair, 0x9e3779b1) >>> 23) % BUCKETS);
  }
  return buckets;
}

/**
 * Rules out most places that cannot contain a text, at 64 bytes a place. Each pair of neighbouring letters
 * hashes to a bucket, and each bucket has a bit for every place: a bit-sliced signature file.
 */
export class TextSignatures {
  private readonly pages: Int32Array[] = [];
  private readonly sizes = new Int32Array(BUCKETS);
  private matches = new Int32Array(0);

  /** Adds or removes all of a place's text. */
  mark(slot: number, text: string, present: boolean): void {
    const page = (this.pages[Math.floor(slot / PAGE_SLOTS)] ??= new Int32Array(BUCKETS * PAGE_WORDS));
    const bit = 1 << (slot & 31);
    for (const bucket of bucketsOf(text)) {
      const at = bucket * PAGE_WORDS + ((slot % PAGE_SLOTS) >> 5);
      if (((page[at]! & bit) !== 0) === present) continue;
      page[at]! ^= bit;
      this.sizes[bucket]! += present ? 1 : -1;
    }
  }

  /** A bit for each place that may hold all the words, good until the next call. Single letters give nothing. */
  candidates(words: readonly string[]): Int32Array | undefined {
    const rarest = [...new Set(words.flatMap(bucketsOf))]
      .sort((a, b) => this.sizes[a]! - this.sizes[b]!)
      .slice(0, BUCKETS_READ);
    if (rarest.length === 0) return undefined;
    if (this.matches.length < this.pages.length * PAGE_WORDS)
      this.matches = new Int32Array(this.pages.length * PAGE_WORDS);
    const matches = this.matches.fill(-1);
    this.pages.forEach((page, number) => {
      for (const bucket of rarest) {
        for (let word = 0; word < PAGE_WORDS; word++)
          matches[number * PAGE_WORDS + word]! &= page[bucket * PAGE_WORDS + word]!;
      }
    });
    return matches;
  }
}

export const hasBit = (bits: Int32Array, slot: number): boolean =>
  (bits[slot >> 5]! & (1 << (slot & 31))) !== 0;

/** The slots whose bits are set, or nothing when there are more than `most`. */
export function fewSlots(bits: Int32Array, most: number): number[] | undefined {
  const slots: number[] = [];
  for (let word = 0; word < bits.length; word++) {
    for (let rest = bits[word]!; rest !== 0; rest &= rest - 1)
      slots.push(word * 32 + 31 - Math.clz32(rest & -rest));
    if (slots.length > most) return undefined;
  }
  return slots;
}
