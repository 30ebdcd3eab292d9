import { randomUUID } from 'node:crypto';
import { cp } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { eq } from 'drizzle-orm';
import type { AppContext } from '../../src/context.js';
import { media } from '../../src/db/schema/media.js';
import { users } from '../../src/db/schema/users.js';
import { writeImageVariants } from '../../src/features/media/encode.js';

type MediaValues = Pick<typeof media.$inferInsert, 'ownerId' | 'purpose'> &
  Partial<typeof media.$inferInsert>;
type EncodedArtwork = Awaited<ReturnType<typeof writeImageVariants>> & { directory: string };

const encodedArtworks = new Map<string, EncodedArtwork>();

export const getArtworkPath = (name: string) =>
  fileURLToPath(new URL(`../art/${name}.webp`, import.meta.url));

/** Stores `dev/art/<name>.webp` as an approved upload and returns its id. */
export async function createArtworkMedia(
  context: AppContext,
  name: string,
  values: MediaValues,
): Promise<string> {
  const id = randomUUID();
  const directory = await context.adapters.mediaStorage.createDirectory(id);
  const cached = encodedArtworks.get(name);
  if (cached) await cp(cached.directory, directory, { recursive: true });
  const artwork = cached ?? {
    ...(await writeImageVariants(getArtworkPath(name), directory)),
    directory,
  };
  encodedArtworks.set(name, artwork);

  const { width, height, blurhash } = artwork;
  await context.db
    .insert(media)
    .values({ id, kind: 'image', status: 'approved', width, height, blurhash, ...values });
  return id;
}

export async function setArtworkAvatar(
  context: AppContext,
  userId: string,
  name: string,
): Promise<void> {
  const avatarMediaId = await createArtworkMedia(context, name, {
    ownerId: userId,
    purpose: 'avatar',
    targetType: 'profile',
    targetId: userId,
  });
  await context.db.update(users).set({ avatarMediaId }).where(eq(users.id, userId));
}
