import { registerRootComponent } from 'expo';

import '@/shell/start-early';

import { keepOfflineCopy } from '@/platform/updates';
import { App } from '@/shell/app';

registerRootComponent(App);
keepOfflineCopy();
