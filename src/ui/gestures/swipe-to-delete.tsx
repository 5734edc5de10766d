import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '../icon';
import { space, themedStyles } from '../theme';

const DELETE_DISTANCE = 96;

export function SwipeToDelete({
  onDelete,
  children,
}: {
  onDelete: () => void;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const row = useRef<SwipeableMethods>(null);
  return (
    <Swipeable
      ref={row}
      rightThreshold={DELETE_DISTANCE}
      onSwipeableWillOpen={() => {
        // The row stays when its deletion is refused or asks first.
        row.current?.close();
        onDelete();
      }}
      renderRightActions={() => (
        <View style={styles.behind}>
          <Icon glyph={Trash} tone="bad" />
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = themedStyles((colours) => ({
  behind: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: space.lg,
    backgroundColor: colours.badSoft,
  },
}));
