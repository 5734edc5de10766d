import { onDemand } from '@/ui/on-demand';

/** Its chart library stays out of the tree's first opening. */
export const Insights = onDemand(() => import('./insights'));
