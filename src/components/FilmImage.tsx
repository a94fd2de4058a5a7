import { Image, type ImageProps } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { getImageUrl, type ImageSize } from '@/services/api/endpoints';
import { useNetworkStore } from '@/store/network';
import { ANIMATION_DURATION_MS } from '@/styles/tokens';
import { getBackoffDelayMs } from '@/utils/backoff';

const MAX_RETRY_COUNT = 3;

type Props = Pick<ImageProps, 'blurRadius'> & { path: string | null; size: ImageSize };

/** Covers its parent, whose own content is the placeholder while there is no image. */
export function FilmImage({ path, size, blurRadius }: Props): ReactElement | null {
  return path ? (
    <RetryingImage key={path} source={getImageUrl(size, path)} blurRadius={blurRadius} />
  ) : null;
}

function RetryingImage(props: Pick<ImageProps, 'source' | 'blurRadius'>): ReactElement | null {
  const isOnline = useNetworkStore(state => state.isOnline);
  const [failureCount, setFailureCount] = useState(0);
  const [retryCount, setRetryCount] = useState(0);
  const hasFailed = failureCount > retryCount;
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (!hasFailed || !isOnline || failureCount > MAX_RETRY_COUNT) return;
    const timer = setTimeout(() => setRetryCount(failureCount), getBackoffDelayMs(failureCount));
    return () => clearTimeout(timer);
  }, [hasFailed, isOnline, failureCount]);

  if (hasFailed) return null;
  return (
    // Image's own transition can stay at opacity 0 in the preview if it renders again mid-load.
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Image
        testID="film-image"
        alt=""
        cachePolicy="memory-disk"
        onLoad={() => opacity.set(withTiming(1, { duration: ANIMATION_DURATION_MS }))}
        onError={() => setFailureCount(retryCount + 1)}
        style={StyleSheet.absoluteFill}
        {...props}
      />
    </Animated.View>
  );
}
