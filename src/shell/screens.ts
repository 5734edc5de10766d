import { onDemand } from '@/ui/on-demand';

import { TodayPage } from './pages/today-page';

const LATER_TABS = {
  progress: onDemand(() => import('@/features/progress/progress-screen')),
  mistakes: onDemand(() => import('@/features/mistakes/mistakes-screen')),
  exams: onDemand(() => import('./pages/exams-page')),
  goals: onDemand(() => import('@/features/goals/goals-screen')),
};

export const TAB_SCREENS = { today: TodayPage, ...LATER_TABS };

export const PUSHED_SCREENS = {
  timer: onDemand(() => import('@/features/timer/timer-screen')),
  school: onDemand(() => import('@/features/goals/school-screen')),
  studyTime: onDemand(() => import('@/features/timer/study-time-screen')),
  resolve: onDemand(() => import('@/features/mistakes/resolve-screen')),
  paperReview: onDemand(() => import('@/features/review/paper-review-screen')),
  examEve: onDemand(() => import('@/features/goals/exam-eve-screen')),
  settings: onDemand(() => import('./pages/settings-page')),
  help: onDemand(() => import('@/features/help/help-screen')),
};

const PAUSE_MS = 150;

/** Loads the other screens' code once the first is up, one at a time so that a tap never waits long. */
export function preloadScreens(): () => void {
  const waiting = [...Object.values(LATER_TABS), ...Object.values(PUSHED_SCREENS)];
  const turns = setInterval(() => {
    const screen = waiting.shift();
    // A screen that cannot load says so when it is opened.
    if (screen) screen.preload().catch(() => undefined);
    else clearInterval(turns);
  }, PAUSE_MS);
  return () => clearInterval(turns);
}
