import { type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing } from 'react-native';

import { RISE, type RiseProps } from './motion';

/** Rises into place as it appears, unless the device asks for reduced motion. */
export function Rise({ style, children }: RiseProps): ReactElement {
  const [translateY] = useState(() => new Animated.Value(RISE.distance));

  useEffect(() => {
    const rising = Animated.timing(translateY, {
      toValue: 0,
      duration: RISE.durationMs,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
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
