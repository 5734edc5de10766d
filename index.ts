import { registerRootComponent } from 'expo';

import { keepOfflineCopy } from '@/platform/updates';
import { App } from '@/shell/app';

registerRootComponent(App);
keepOfflineCopy();
