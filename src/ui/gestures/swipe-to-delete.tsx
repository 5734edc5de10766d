import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { cancelClick } from '@/platform/click';
import { View } from '@/platform/view';

import { Icon } from '../icon';
import { space, themedStyles } from '../theme';

const START_DISTANCE = 12;
const DELETE_DISTANCE = 96;

// Not the library's Swipeable, whose rows stop the page from scrolling on the web.
export function SwipeToDelete({
  onDelete,
  children,
}: {
  onDelete: () => void;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const offset = useSharedValue(0);
  const [swiped, setSwiped] = useState(false);

  const release = (farEnough: boolean): void => {
    cancelClick();
    if (farEnough) onDelete();
  };
  const pan = usePanGesture({
    activeOffsetX: [-START_DISTANCE, START_DISTANCE],
    failOffsetY: [-START_DISTANCE, START_DISTANCE],
    // @ts-expect-error Untyped here, but needed: each new configuration resets the detector's own value.
    touchAction: 'pan-y',
    onActivate: () => scheduleOnRN(setSwiped, true),
    onUpdate: ({ translationX }) => offset.set(Math.min(0, translationX)),
    onDeactivate: ({ translationX, canceled }) => {
      scheduleOnRN(release, !canceled && translationX < -DELETE_DISTANCE);
      // The row also comes back when its deletion is refused or asks first.
      offset.set(withTiming(0, { duration: 160 }, (done) => done && scheduleOnRN(setSwiped, false)));
    },
  });
  const following = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View style={styles.track} data-swipes="">
        {swiped && (
          <View style={[StyleSheet.absoluteFill, styles.behind]}>
            <Icon glyph={Trash} tone="bad" />
          </View>
        )}
        <Animated.View style={following}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles((colours) => ({
  track: { overflow: 'hidden' },
  behind: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: space.lg,
    backgroundColor: colours.badSoft,
  },
}));
