import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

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
  return (
    <Swipeable
      rightThreshold={DELETE_DISTANCE}
      onSwipeableOpen={onDelete}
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
