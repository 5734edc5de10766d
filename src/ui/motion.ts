import type { ViewProps } from 'react-native';

export const RISE = { distance: 28, durationMs: 180 };

export type RiseProps = Pick<ViewProps, 'style' | 'children'>;
