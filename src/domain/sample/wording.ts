import type { Language } from '../settings/schema';

interface Wording {
  /** Made-up universities: an invented figure must never stand beside a real school's name. */
  readonly schools: readonly string[];
  readonly departments: readonly string[];
  /** An area and a title, in which # stands for a number. */
  readonly tasks: readonly (readonly [area: string, title: string])[];
  readonly sources: readonly string[];
  /** For English, then for maths. Each is true of any question. */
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
      ['선지를 끝까지 읽고 고르기', '해설을 보니 아는 내용이었다', '비슷한 문제 세 개 더 풀기', ''],
      ['풀이를 가리고 처음부터 다시', '기본서 예제부터 복습하기', '질문해서 다른 풀이도 들어 보기', ''],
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
      ['Read every choice before picking', 'Knew it once I saw the answer', 'Do three more like this', ''],
      [
        'Cover the solution and start again',
        'Go back to the worked examples',
        'Ask for another way to solve it',
        '',
      ],
    ],
    checklist: ['Read the guideline', 'Order the transcript', 'Pay the fee', 'Print the admission slip'],
    lesson: 'Lesson #',
    mock: 'Mock #',
  },
};

export function numbered(pattern: string, number: number): string {
  return pattern.replace('#', String(number));
}
