import { fit } from './exams-fit';

export const exams = {
  title: 'Exams',
  fit,
  picker: {
    school: 'School',
    other: 'Another school',
    search: 'Search schools',
    noMatch: 'No school matches. You can add your own on the Goals tab.',
  },
  chart: { noData: 'No data', values: 'Values of {{name}}' },
};

export const examsProblems = {
  scoreOverMax: 'The score cannot be more than the maximum',
  scoreNegative: 'The score cannot be below 0',
  maxNotPositive: 'The maximum must be more than 0',
  paperNeedsSchoolAndYear: 'Choose a school and a year',
  paperYear: 'Enter a year of entry from {{min}} to {{max}}',
  dateInFuture: 'That date has not come yet',
  scoresDontAddUp: 'The subject scores add up to {{sum}}',
  maximaDontAddUp: 'The subject maximums add up to {{sum}}',
  meanOverMax: 'The mean cannot be more than the maximum',
  sdNegative: 'The SD cannot be below 0',
  duplicateYear: 'That year already has figures',
  weightNegative: 'A weight cannot be below 0',
  cutNotBelowMean: 'A score that 70% reached must be below the mean',
};
