export const mistakes = { title: 'Mistakes' };

export const mistakesProblems = {
  reasonLength: 'Use 1 to 30 characters',
  duplicateReason: 'That reason already exists',
  reasonInUse: 'Mistakes still use this reason, so it cannot be deleted',
};
