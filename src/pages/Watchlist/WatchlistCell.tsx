import { useLayoutEffect, useRef, type ComponentProps, type ReactElement } from 'react';
import { View } from 'react-native';

/**
 * Passes each layout event to the cell's latest `onLayout`. An earlier one from FlashList holds
 * a stale index, and throws if the list has shrunk since.
 */
export function WatchlistCell({ onLayout, ...props }: ComponentProps<typeof View>): ReactElement {
  const latestOnLayout = useRef(onLayout);

  useLayoutEffect(() => {
    latestOnLayout.current = onLayout;
    return () => {
      latestOnLayout.current = undefined;
    };
  }, [onLayout]);

  return <View {...props} onLayout={event => latestOnLayout.current?.(event)} />;
}
