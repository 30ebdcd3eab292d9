import { Image, type ImageProps } from 'expo-image';
import { resolveUrl } from '@/api/client';
import { colors, durations } from '@/constants/theme';

interface RemoteImageProps extends Omit<ImageProps, 'source'> {
  url: string | null | undefined;
  blurhash?: string | null;
}

export function RemoteImage({ url, blurhash, style, alt = '', ...props }: RemoteImageProps) {
  // A renewed signature changes only the query, so the path identifies the image.
  const [path, signature] = url?.split('?') ?? [];
  return (
    <Image
      source={url ? { uri: resolveUrl(url), cacheKey: path } : null}
      placeholder={blurhash ? { blurhash } : undefined}
      placeholderContentFit="cover"
      // A recycled list row starts blank instead of showing its previous image.
      recyclingKey={path}
      // A private image is never written to disk.
      cachePolicy={signature ? 'memory' : 'memory-disk'}
      transition={durations.selection}
      alt={alt}
      accessibilityLabel={alt}
      accessible={alt !== ''}
      style={[{ backgroundColor: colors.chip }, style]}
      {...props}
    />
  );
}
