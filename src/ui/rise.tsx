import { type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform, type ViewProps } from 'react-native';

const DISTANCE = 28;
const DURATION_MS = 180;

/** Rises into place as it appears, unless the device asks for reduced motion. */
export function Rise({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  const [translateY] = useState(() => new Animated.Value(DISTANCE));

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((reduced) =>
      Animated.timing(translateY, {
        toValue: 0,
        duration: reduced ? 0 : DURATION_MS,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: Platform.OS !== 'web',
      }).start(),
    );
  }, [translateY]);

  return <Animated.View style={[style, { transform: [{ translateY }] }]}>{children}</Animated.View>;
}
