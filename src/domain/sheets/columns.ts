import { readNumber } from '../numbers';
import { ENGLISH_TEMPLATE } from '../templates/english';
import { MATHS_TEMPLATE } from '../templates/maths';
import { cleanText } from '../text';

const HEADERS = {
  date: '날짜 일자 일시 응시일 응시일자 응시날짜 시험일 시험일자 시험날짜 푼날 푼날짜 date examdate testdate datetaken',
  kind: '시험종류 종류 구분 유형 type kind examtype',
  name: '시험명 시험이름 시험 이름 제목 회차 모의고사 모의고사명 name exam examname test title',
  school: '학교 학교명 대학 대학명 대학교 school schoolname university',
  year: '학년도 연도 년도 기출연도 기출년도 year paperyear',
  subject: '과목 과목명 subject',
  score: '점수 원점수 내점수 총점 합계 총점수 득점 성적 score total totalscore rawscore myscore points marks',
  max: '만점 배점 최대점수 max maximum maxscore maximumscore maxpoints outof fullmarks',
  percentile: '백분위 백분위점수 percentile',
  minutes: '시간 풀이시간 소요시간 minutes minutesused timeused',
  leftOut: '분석제외 제외 leftoutoffit leftout',
};

export type ScoreField = keyof typeof HEADERS;

export interface Column {
  readonly header: string;
  /** Undefined for a column that is not read. */
  readonly field?: ScoreField;
  /** Whose score or maximum it holds. Undefined for the exam's own. */
  readonly subject?: string;
  /** A maximum that the header states, as in `영어(100)`. */
  readonly max?: number;
}

/** Equal for words that differ only in case, width, spacing or punctuation. */
export function wordKey(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s_*.:'"-]/g, '');
}

const FIELDS = new Map(
  Object.entries(HEADERS).flatMap(([field, words]) =>
    words.split(' ').map((word) => [word, field as ScoreField]),
  ),
);
const SYNONYMS = [ENGLISH_TEMPLATE, MATHS_TEMPLATE].map(({ name, aliases }) =>
  [...Object.values(name), ...aliases].map(wordKey),
);

/** The student's own name for a subject, so that `영어` finds 편입영어. Undefined for an unknown word. */
export function subjectCalled(name: string, subjects: readonly string[]): string | undefined {
  const synonyms = SYNONYMS.find((keys) => keys.includes(wordKey(name)));
  return (
    subjects.find((subject) => subject === name) ??
    subjects.find((subject) => wordKey(subject) === wordKey(name)) ??
    (synonyms && (subjects.find((subject) => synonyms.includes(wordKey(subject))) ?? name))
  );
}

/** `Score: 영어`, as the export writes it. It names any subject, known or not. */
const LABELLED = /^([^:]+):\s*(.+)$/s;
const SUFFIXED = /^(.+?)[\s_]*(점수|원점수|만점|배점|score|max|maximum)?$/is;
const REMARK = /\s*[([]([^()[\]]*)[)\]]$|\s*\/\s*(\d+)$/;

/** Remarks that put a column on another scale, as in `점수(%)`, `영어(석차)` or `백분위(상위 %)`. */
const OTHER_SCALE: Partial<Record<ScoreField, RegExp>> = {
  score: /%|백분위|석차|등수|순위|등급|평균|표준|\b(?:percent(?:ile)?|rank|grade|average|avg|mean)\b/i,
  percentile: /상위|\btop\b/i,
  minutes: /^(?:초|시간|s|secs?|seconds|h|hrs?|hours)$/i,
};

export function namesDateColumn(cell: string): boolean {
  return FIELDS.get(wordKey(cell.replace(REMARK, ''))) === 'date';
}

function subjectColumn(name: string, word: string, subjects: readonly string[]): Omit<Column, 'header'> {
  const field = FIELDS.get(wordKey(word));
  return field === 'score' || field === 'max'
    ? { field, subject: subjectCalled(name, subjects) ?? name }
    : {};
}

export function readColumn(cell: string, subjects: readonly string[]): Column {
  const header = cleanText(cell);
  const [, label, labelled] = LABELLED.exec(header) ?? [];
  if (label && labelled) return { header, ...subjectColumn(labelled, label, subjects) };

  // The brackets of a subject such as `미적분(2)` are part of its name.
  const [whole = '', inBrackets, afterSlash] = (!subjects.includes(header) && REMARK.exec(header)) || [];
  const remark = inBrackets ?? afterSlash ?? '';
  const max = readNumber(remark.replace(/만점|out of|max|\//gi, '')) || undefined;
  const bare = header.slice(0, header.length - whole.length);
  const field = FIELDS.get(wordKey(bare));
  if (OTHER_SCALE[field ?? 'score']?.test(remark)) return { header };
  if (field) {
    const subject = field === 'score' || field === 'max' ? subjectCalled(remark, subjects) : undefined;
    return { header, field, subject, max };
  }

  const [, name = '', word = 'score'] = SUFFIXED.exec(bare) ?? [];
  if (subjectCalled(name, subjects) === undefined) return { header };
  // `영어(만점)` is a maximum, and `영어(시간)` no score at all.
  return { header, max, ...subjectColumn(name, FIELDS.has(wordKey(remark)) ? remark : word, subjects) };
}
