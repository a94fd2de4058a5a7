import { Image, type ImageProps } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useOnReconnect } from '@/hooks/useOnReconnect';
import { getImageUrl, type ImageSize } from '@/services/api/endpoints';
import { ANIMATION_DURATION_MS } from '@/styles/tokens';

type Props = Pick<ImageProps, 'blurRadius'> & { path: string | null; size: ImageSize };

/** Covers its parent, whose own content is the placeholder when there is no image. */
export function FilmImage({ path, size, blurRadius }: Props): ReactElement | null {
  const [failedPath, setFailedPath] = useState<string | null>(null);
  useOnReconnect(() => setFailedPath(null));

  if (path === null || path === failedPath) return null;
  return (
    <Image
      source={getImageUrl(size, path)}
      recyclingKey={path}
      cachePolicy="memory-disk"
      transition={ANIMATION_DURATION_MS}
      blurRadius={blurRadius}
      onError={() => setFailedPath(path)}
      alt=""
      style={StyleSheet.absoluteFill}
    />
  );
}
