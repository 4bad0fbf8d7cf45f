import { MAX_PHOTO_BYTES, PHOTO_SIDE_PIXELS } from '@petcare/domain/care/sync-calls';
import { DAY_MS } from '@petcare/domain/hours/bangkok-clock';
import { and, eq, gt, isNull, lt, notExists, or, sql } from 'drizzle-orm';

import { Refusal } from '../core/refusal';
import type { Database } from '../database/database';
import { readHome } from './home';
import { petPhotos, pets } from './tables';

const MAX_PIXELS = 16_000_000;
const MAX_BYTES_PER_ACCOUNT = 500 * 1024 * 1024;
/** Time for a phone that was offline to bring back a pet, or its earlier photo. */
const KEEP_UNUSED_MS = 30 * DAY_MS;

/** Encodes the pixels afresh, which leaves out the place where the photo was taken and all other metadata. */
async function shrunk(upload: Buffer): Promise<Buffer> {
  if (upload.length > MAX_PHOTO_BYTES) throw new Refusal('TOO_LARGE', 'A photo can be at most 2 MB.');
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({
    operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
  });
  const unreadable = (): never => {
    throw new Refusal('BAD_REQUEST', 'This is not a readable JPEG, PNG or WebP picture.');
  };
  if (upload.length === 0) unreadable();
  const image = sharp(upload, { limitInputPixels: false, autoOrient: true });
  const { width, height } = await image.metadata().catch(unreadable);
  if (width * height > MAX_PIXELS) throw new Refusal('TOO_LARGE', 'A photo can be at most 16 megapixels.');
  return image
    .resize(PHOTO_SIDE_PIXELS, PHOTO_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(unreadable);
}

async function removeUnused(transaction: Database, userId: string, before: number): Promise<void> {
  const user = transaction
    .select({ id: pets.id })
    .from(pets)
    .where(
      and(
        eq(pets.userId, userId),
        eq(pets.photoId, petPhotos.id),
        or(isNull(pets.deletedAt), gt(pets.deletedAt, before)),
      ),
    );
  await transaction
    .delete(petPhotos)
    .where(and(eq(petPhotos.userId, userId), lt(petPhotos.uploadedAt, before), notExists(user)));
}

/** A photo never changes, so sending its id again does nothing. */
export async function storePhoto(
  database: Database,
  key: { userId: string; id: string },
  upload: Buffer,
  now: number,
): Promise<void> {
  const jpeg = await shrunk(upload);
  await database.transaction(async (transaction) => {
    await readHome(transaction, key.userId, 'lock');
    await removeUnused(transaction, key.userId, now - KEEP_UNUSED_MS);
    await transaction
      .insert(petPhotos)
      .values({ ...key, jpeg, uploadedAt: now })
      .onConflictDoNothing();
    const [used] = await transaction
      .select({ bytes: sql`sum(octet_length(${petPhotos.jpeg}))`.mapWith(Number) })
      .from(petPhotos)
      .where(eq(petPhotos.userId, key.userId));
    if (used!.bytes > MAX_BYTES_PER_ACCOUNT)
      throw new Refusal('TOO_LARGE', 'An account holds at most 500 MB of photos.');
  });
}

export async function readPhoto(database: Database, key: { userId: string; id: string }): Promise<Buffer> {
  const [photo] = await database
    .select({ jpeg: petPhotos.jpeg })
    .from(petPhotos)
    .where(and(eq(petPhotos.userId, key.userId), eq(petPhotos.id, key.id)));
  if (!photo) throw new Refusal('NOT_FOUND', 'No such photo.');
  return Buffer.from(photo.jpeg);
}
