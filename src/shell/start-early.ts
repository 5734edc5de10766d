import { startPlanner } from '@/store/start';

// Outside React, so that storage opens while the rest of the code loads, and so that a remount never
// reads the disk again over changes that are not yet saved.
void startPlanner();
