import type { SubjectTemplate } from './subject-template';

export const MATHS_TEMPLATE: SubjectTemplate = {
  name: { ko: '편입수학', en: 'Maths' },
  aliases: ['수학', '편입 수학', 'Math', 'Mathematics', 'Transfer Maths'],
  topics: [
    {
      title: { ko: '기초수학', en: 'Foundations' },
      types: [
        { ko: '함수', en: 'Functions' },
        { ko: '지수·로그', en: 'Exponents and logarithms' },
        { ko: '삼각함수', en: 'Trigonometric functions' },
        { ko: '수열', en: 'Sequences' },
        { ko: '이차곡선', en: 'Conic sections' },
      ],
    },
    {
      title: { ko: '미분학', en: 'Differential calculus' },
      types: [
        { ko: '역삼각·쌍곡선함수', en: 'Inverse trig and hyperbolic functions' },
        { ko: '극한·연속', en: 'Limits and continuity' },
        { ko: '미분법', en: 'Differentiation' },
        { ko: '평균값 정리·로피탈', en: 'Mean value theorem and L’Hôpital' },
        { ko: '테일러·매클로린 전개', en: 'Taylor and Maclaurin series' },
        { ko: '극값·최대최소', en: 'Maxima and minima' },
        { ko: '변화율·곡률', en: 'Rates of change and curvature' },
      ],
    },
    {
      title: { ko: '적분학', en: 'Integral calculus' },
      types: [
        { ko: '부정적분', en: 'Indefinite integrals' },
        { ko: '치환·부분적분', en: 'Substitution and parts' },
        { ko: '정적분', en: 'Definite integrals' },
        { ko: '이상적분', en: 'Improper integrals' },
        { ko: '극좌표', en: 'Polar coordinates' },
        { ko: '넓이·길이', en: 'Area and arc length' },
        { ko: '부피·겉넓이', en: 'Volume and surface area' },
        { ko: '급수 판정', en: 'Convergence tests' },
        { ko: '멱급수·수렴반경', en: 'Power series and radius of convergence' },
      ],
    },
    {
      title: { ko: '선형대수', en: 'Linear algebra' },
      types: [
        { ko: '행렬', en: 'Matrices' },
        { ko: '행렬식·역행렬', en: 'Determinants and inverses' },
        { ko: '연립방정식·계수', en: 'Linear systems and rank' },
        { ko: '벡터·직선·평면', en: 'Vectors, lines and planes' },
        { ko: '벡터공간·기저', en: 'Vector spaces and bases' },
        { ko: '선형변환', en: 'Linear transformations' },
        { ko: '고윳값·대각화', en: 'Eigenvalues and diagonalisation' },
        { ko: '직교·정사영', en: 'Orthogonality and projection' },
        { ko: '이차형식', en: 'Quadratic forms' },
      ],
    },
    {
      title: { ko: '다변수 미적분', en: 'Multivariable calculus' },
      types: [
        { ko: '편도함수·연쇄법칙', en: 'Partial derivatives and the chain rule' },
        { ko: '방향도함수·접평면', en: 'Directional derivatives and tangent planes' },
        { ko: '극값·라그랑주', en: 'Extrema and Lagrange multipliers' },
        { ko: '공간곡선', en: 'Space curves' },
        { ko: '이중적분', en: 'Double integrals' },
        { ko: '삼중적분·변수변환', en: 'Triple integrals and change of variables' },
        { ko: '선적분·그린 정리', en: 'Line integrals and Green’s theorem' },
        { ko: '면적분·발산·스토크스', en: 'Surface integrals, divergence and Stokes' },
      ],
    },
    {
      title: { ko: '공학수학', en: 'Engineering maths' },
      types: [
        { ko: '1계 미분방정식', en: 'First-order differential equations' },
        { ko: '고계 선형', en: 'Higher-order linear equations' },
        { ko: '코시-오일러', en: 'Cauchy-Euler equations' },
        { ko: '연립 미분방정식', en: 'Systems of differential equations' },
        { ko: '급수해', en: 'Series solutions' },
        { ko: '라플라스 변환', en: 'Laplace transforms' },
        { ko: '푸리에', en: 'Fourier analysis' },
        { ko: '복소함수', en: 'Complex functions' },
      ],
    },
  ],
  reasons: [
    { ko: '개념 부족', en: 'Gap in the concept' },
    { ko: '공식 기억 안 남', en: 'Forgot the formula' },
    { ko: '계산 실수', en: 'Calculation slip' },
    { ko: '조건 놓침', en: 'Missed a condition' },
    { ko: '접근법 못 떠올림', en: 'Could not see the approach' },
    { ko: '풀이 오래 걸림', en: 'Took too long' },
    { ko: '아직 안 배운 범위', en: 'Not studied yet' },
  ],
};
