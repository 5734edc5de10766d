export const exams = { title: 'Exams' };

export const examsProblems = {
  scoreOverMax: 'The score cannot be more than the maximum',
  scoreNegative: 'The score cannot be below 0',
  maxNotPositive: 'The maximum must be more than 0',
  paperNeedsSchoolAndYear: 'Choose a school and a year',
};
