import sharp from 'sharp';
import phash from 'sharp-phash';

// The package's types declare a `default` property that its CommonJS export lacks.
const computeHash = typeof phash === 'function' ? phash : phash.default;

const THUMBNAIL_SIZE = 128;
/** Below this standard deviation of brightness the hash is noise, and would match unrelated images. */
const MIN_CONTRAST = 8;

/** The hashes of the image and of its mirror image; none for a nearly blank image. */
export async function hashImage(imagePath: string): Promise<string[]> {
  const thumbnail = await sharp(imagePath)
    .resize(THUMBNAIL_SIZE, THUMBNAIL_SIZE, { fit: 'fill' })
    .greyscale()
    .png()
    .toBuffer();
  const { channels } = await sharp(thumbnail).stats();
  if ((channels[0]?.stdev ?? 0) < MIN_CONTRAST) return [];
  return [
    await computeHash(thumbnail),
    await computeHash(await sharp(thumbnail).flop().toBuffer()),
  ];
}
