import { type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform, type ViewProps } from 'react-native';

const DISTANCE = 28;
const DURATION_MS = 180;

/** Rises into place as it appears, unless the device asks for reduced motion. */
export function Rise({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  const [translateY] = useState(() => new Animated.Value(DISTANCE));

  useEffect(() => {
    const rising = Animated.timing(translateY, {
      toValue: 0,
      duration: DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    let mounted = true;
    void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => {
      if (reduced) translateY.setValue(0);
      else if (mounted) rising.start();
    });
    return () => {
      mounted = false;
      rising.stop();
    };
  }, [translateY]);

  return <Animated.View style={[style, { transform: [{ translateY }] }]}>{children}</Animated.View>;
}
