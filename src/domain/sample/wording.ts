import type { Language } from '../settings/schema';

interface Wording {
  /** Made-up universities: an invented figure must never stand beside a real school's name. */
  readonly schools: readonly string[];
  readonly departments: readonly string[];
  /** An area and a title, in which # stands for a number. */
  readonly tasks: readonly (readonly [area: string, title: string])[];
  readonly sources: readonly string[];
  /** For English, then for maths. */
  readonly notes: readonly (readonly string[])[];
  readonly checklist: readonly string[];
  readonly lesson: string;
  readonly mock: string;
}

export const WORDING: Readonly<Record<Language, Wording>> = {
  ko: {
    schools: ['가람대', '누리대', '다솜대', '라온대', '마루대'],
    departments: ['컴퓨터공학과', '전자공학과', '산업공학과'],
    tasks: [
      ['영어', '기출 어휘 Day #'],
      ['수학', '선형대수 #강 복습'],
      ['영어', '독해 지문 #번부터 5개'],
      ['수학', '이중적분 연습문제 #번까지'],
      ['영어', '문법 실전 #회'],
      ['수학', '미분방정식 #강'],
      ['영어', '논리 완성 #회'],
    ],
    sources: ['기본서 #쪽', '주간 테스트 #번', '실전 문제집 #번', '월례 모의고사 #번'],
    notes: [
      [
        'ubiquitous: 어디에나 있는',
        'although 뒤의 반전을 놓쳤다',
        '주어와 동사 사이의 수식어구를 먼저 묶기',
        '',
      ],
      [
        '치환한 뒤 적분 구간을 바꾸지 않았다',
        '야코비안을 빼먹었다',
        '행을 바꾸면 행렬식의 부호가 바뀐다',
        '',
      ],
    ],
    checklist: ['모집요강 읽기', '성적증명서 발급', '전형료 결제', '수험표 출력'],
    lesson: '#강',
    mock: '실전 모의고사 #회',
  },
  en: {
    schools: ['Garam', 'Nuri', 'Dasom', 'Raon', 'Maru'],
    departments: ['Computer Science', 'Electronics', 'Industrial Engineering'],
    tasks: [
      ['English', 'Past-paper words, day #'],
      ['Maths', 'Review linear algebra lesson #'],
      ['English', 'Five passages from no. #'],
      ['Maths', 'Double integrals to no. #'],
      ['English', 'Grammar drill #'],
      ['Maths', 'Differential equations lesson #'],
      ['English', 'Sentence logic set #'],
    ],
    sources: ['Textbook p. #', 'Weekly test no. #', 'Workbook no. #', 'Monthly mock no. #'],
    notes: [
      ['ubiquitous: found everywhere', 'Missed the turn after "although"', 'Bracket the modifiers first', ''],
      ['Kept the old limits after substituting', 'Left out the Jacobian', 'Swapping rows flips the sign', ''],
    ],
    checklist: ['Read the guideline', 'Order the transcript', 'Pay the fee', 'Print the admission slip'],
    lesson: 'Lesson #',
    mock: 'Mock #',
  },
};

export function numbered(pattern: string, number: number): string {
  return pattern.replace('#', String(number));
}
