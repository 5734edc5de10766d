export const goals = { title: 'Goals' };

export const goalsProblems = { endBeforeStart: 'The end cannot be before the start' };
