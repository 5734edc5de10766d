import type * as en from '../en/goals-season';
import type { Translation } from '../translation';

export const dates: Translation<typeof en.dates> = {
  title: '전형 일정',
  slider: '전형 일정 슬라이더',
  empty: '아직 일정이 없어요. 모집요강을 보고 추가하면 오늘 탭에서 D-day를 알려 드려요.',
  add: '일정 추가',
  editTitle: '일정 수정',
  kind: '종류',
  date: '날짜',
  endDate: '종료일',
  time: '시작 시각',
  endTime: '종료 시각',
  label: '이름',
  labelHint: '선택 사항 (예: 2차)',
  koreaTime: '한국 시간 기준이에요. 날짜만 입력해도 돼요.',
  settled: '해당 없음',
  available_other: '{{year}}학년도 일정 {{count}}개가 있어요. 가져온 뒤 모집요강과 맞는지 확인하세요.',
  copy: '일정 가져오기',
  copied: '일정을 가져왔어요',
  lastCycle: '참고: {{year}}학년도 일정',
  lastCycleHint: '이미 지난 일정이고, 빠진 것이 있을 수 있어요. 마감으로 계산하지 않아요.',
  kinds: {
    apply: '원서접수',
    exam: '필기고사',
    stage1: '1단계 발표',
    documents: '서류 제출',
    interview: '면접',
    first: '최초합격 발표',
    extra: '추가합격',
    register: '등록금 납부',
    checklist: '체크리스트',
  },
  closes: '{{name}} 마감',
  ends: '{{name}} 종료',
  until: '{{time}}까지',
  countdown: {
    past: '지남',
    today: 'D-Day',
    dueToday: '오늘 마감',
    days: 'D-{{count}}',
    hours_other: '{{count}}시간 남음',
    minutes_other: '{{count}}분 남음',
  },
};

export const season: Translation<typeof en.season> = {
  dueNext: '다가오는 일정',
  showAll: '{{count}}개 모두 보기',
  showFewer: '접기',
  timeline: '전체 일정',
  slider: '전체 일정 타임라인',
  legend: { deadline: '마감', sitting: '시험·면접', result: '발표' },
  fees: '전형료 합계',
  feesMissing_other: '{{count}}곳 미입력',
  mix: '지원 조합',
  unrated: '미정',
  conflicts: { clash: '시험 시간이 겹쳐요', tight: '이동이 빠듯해요', sameDay: '같은 날 시험이 있어요' },
  conflictDetails: {
    clash: '{{first}}, {{second}}',
    tight: '{{first}}, {{second}} (간격 {{gap}})',
    sameDay: '{{first}}, {{second}}. 시각을 모두 입력하면 겹치는지 알려 드려요.',
  },
};

export const calendar: Translation<typeof en.calendar> = {
  export: '캘린더로 내보내기',
  hint: '파일을 캘린더 앱에서 열면 일정마다 알림을 받을 수 있어요.',
  name: '편입 일정',
  inKorea: '{{when}} (한국 시간)',
  nothing: '내보낼 일정이 아직 없어요. 학교 정보에서 일정을 추가해 주세요.',
  saved: '캘린더 파일을 내보냈어요',
  downloading: '다운로드를 시작했어요. 파일을 캘린더 앱에서 열어 주세요.',
  failed: '캘린더 파일을 내보내지 못했어요',
};

export const eve: Translation<typeof en.eve> = {
  title: '시험 준비',
  open: '시간·고사장·준비물 확인',
  none: '이 학교는 남은 시험이 없어요',
  noTime: '시각을 입력하지 않았어요. 수험표에서 입실 시간을 확인하세요.',
  toSchool: '학교 정보 보기',
  bring: '준비물',
  addBring: '체크리스트에 추가',
  mistakes: '이 학교 기출의 미해결 오답',
  noMistakes: '남은 오답이 없어요. 푹 주무세요.',
  more: '{{count}}개 더 보기',
};
