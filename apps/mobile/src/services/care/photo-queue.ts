import { photoSchema } from '@petcare/domain/care/sync-calls';
import { DAY_MS } from '@petcare/domain/hours/bangkok-clock';

import { coalesced } from './coalesced';
import { type KeyValueStorage, readAll } from './key-value-storage';
import type { Replica } from './replica';
import type { Transport } from './sync';

/** One user's photos on this device, as JPEG in base64. */
export interface PhotoFiles {
  list: () => Promise<string[]>;
  /** An address that an image view can show, if the photo is here. */
  uriOf: (id: string) => Promise<string | undefined>;
  read: (id: string) => Promise<string | undefined>;
  write: (id: string, base64: string) => Promise<void>;
  remove: (id: string) => Promise<void>;
}

const pathOf = (id: string): string => `/v1/care/photos/${id}`;

/** Photos travel apart from records, so a pet never waits for its photo. The queue is a key for each unsent one. */
export class PhotoQueue {
  constructor(
    private readonly queue: KeyValueStorage,
    private readonly files: PhotoFiles,
    private readonly replica: Replica,
    private readonly call: Transport,
  ) {}

  async add(id: string, base64: string): Promise<void> {
    await this.enqueue([id]);
    await this.files.write(id, base64);
  }

  /** A photo that was picked for a form that was never saved does not count. */
  async unsent(): Promise<string[]> {
    const inUse = this.inUse();
    return (await this.queue.getAllKeys()).filter((id) => inUse.has(id));
  }

  /** Tries every unsent photo. One that fails stays in the queue and does not hold up the next. */
  readonly upload = coalesced(async () => {
    for (const id of await this.unsent()) await this.uploadOne(id).catch(() => {});
  });

  queueEverything(): Promise<void> {
    return this.enqueue([...this.inUse()]);
  }

  /** Downloads the photo if it is not here yet. */
  async uriOf(id: string): Promise<string | undefined> {
    const saved = await this.files.uriOf(id);
    if (saved) return saved;
    await this.files.write(id, photoSchema.parse(await this.call(pathOf(id))).base64);
    return this.files.uriOf(id);
  }

  /** Removes the photos that no pet has, except recent picks, whose form may still be open. */
  async tidy(): Promise<void> {
    const saved = await this.files.list();
    const queuedAt = await readAll(this.queue);
    const inUse = this.inUse();
    const isRecent = (id: string): boolean => this.replica.now() - Number(queuedAt.get(id) ?? 0) < DAY_MS;
    const unused = saved.filter((id) => !inUse.has(id) && !isRecent(id));
    await this.queue.multiRemove(unused);
    await Promise.all(unused.map(this.files.remove));
  }

  private inUse(): Set<string> {
    return new Set(this.replica.household.pets.flatMap((pet) => pet.photoId ?? []));
  }

  private enqueue(ids: string[]): Promise<void> {
    return this.queue.multiSet(ids.map((id) => [id, String(this.replica.now())]));
  }

  private async uploadOne(id: string): Promise<void> {
    const base64 = await this.files.read(id);
    if (base64) await this.call(pathOf(id), { method: 'PUT', body: { base64 } });
    await this.queue.multiRemove([id]);
  }
}
