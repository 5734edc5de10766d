import { naverLinks } from '@/domain/schools/site';

import type * as native from './browser';

export const openPage: typeof native.openPage = async (url) => {
  window.open(url, '_blank', 'noopener,noreferrer');
};

// A browser cannot tell that an app's scheme failed, so it goes straight to the web map.
export const openInMapApp: typeof native.openInMapApp = (pin, name) =>
  openPage(naverLinks(pin, name, location.origin).web);
