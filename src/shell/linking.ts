import type { LinkingOptions } from '@react-navigation/native';

import type { StackParams } from '@/parts/routes';
import { BASE_PATH } from '@/platform/base-path';

/** Web paths and deep links. Bookmarks rely on them, so they do not change. */
export const linking: LinkingOptions<StackParams> = {
  prefixes: ['transferplanner://'],
  config: {
    path: BASE_PATH,
    initialRouteName: 'tabs',
    screens: {
      tabs: {
        screens: {
          today: 'today',
          progress: 'progress',
          mistakes: 'mistakes',
          exams: 'exams',
          goals: 'goals',
        },
      },
      timer: 'timer',
      studyTime: 'time',
      resolve: 'mistakes/re-solve',
      paperReview: 'exams/review',
      school: 'goals/:targetId',
      examEve: 'goals/:targetId/exam-day',
      settings: 'settings',
      help: 'help',
    },
  },
};
