import { PHOTO_SIDE_PIXELS } from '@petcare/domain/care/sync-calls';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** A small JPEG in base64. Only the pixels are written out, so the place where it was taken is left behind. */
export async function shrinkPhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > PHOTO_SIDE_PIXELS) {
    const size = image.width > image.height ? { width: PHOTO_SIDE_PIXELS } : { height: PHOTO_SIDE_PIXELS };
    image = await context.resize(size).renderAsync();
  }
  const { base64 } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.75, base64: true });
  if (!base64) throw new Error('The photo could not be encoded.');
  return base64;
}
