import {
  type NavigatorScreenParams,
  type RouteProp,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { Day } from '@/domain/day';
import type { ExamKind } from '@/domain/exams/schema';

export type TabParams = {
  today: undefined;
  progress: undefined;
  mistakes: undefined;
  exams: undefined;
  goals: undefined;
};

export type StackParams = {
  tabs: NavigatorScreenParams<TabParams> | undefined;
  timer: { day?: Day } | undefined;
  studyTime: undefined;
  resolve: undefined;
  paperReview: { kind?: ExamKind } | undefined;
  school: { targetId: string };
  examEve: { targetId: string };
  settings: undefined;
  help: undefined;
};

export function useAppNavigation(): NativeStackNavigationProp<StackParams> {
  return useNavigation<NativeStackNavigationProp<StackParams>>();
}

export function useParams<Name extends keyof StackParams>(): StackParams[Name] {
  return useRoute<RouteProp<StackParams, Name>>().params as StackParams[Name];
}
