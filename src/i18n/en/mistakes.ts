export const mistakes = { title: 'Mistakes' };

export const mistakesProblems = {
  reasonLength: 'Use 1 to 30 characters',
  duplicateReason: 'That reason already exists',
  reasonInUse: 'Mistakes still use this reason, so it cannot be deleted',
  subjectNeeded: 'Choose a subject',
  reasonNeeded: 'Choose a reason, or add a new one',
  ofAnotherSubject: 'That belongs to another subject',
  pointsNotPositive: 'Points must be more than 0',
  questionNeedsReason: 'Choose a reason for question {{question}}',
};
