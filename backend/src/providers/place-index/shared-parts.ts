import type { ByteStore } from './byte-store';

export interface SharedPart<Value> {
  readonly json: string;
  readonly address: number;
  readonly value: Value;
  users: number;
}

/** Keeps one copy of a stretch of JSON that many places have in common, for as long as any of them does. */
export class SharedParts<Value> {
  private readonly parts = new Map<string, SharedPart<Value>>();

  constructor(private readonly bytes: ByteStore) {}

  take(json: string, value: Value): SharedPart<Value> {
    const part = this.parts.get(json) ?? { json, address: this.bytes.store(json), value, users: 0 };
    if (part.users++ === 0) this.parts.set(json, part);
    return part;
  }

  release(part: SharedPart<Value>): void {
    if (--part.users > 0) return;
    this.parts.delete(part.json);
    this.bytes.free(part.address);
  }
}
