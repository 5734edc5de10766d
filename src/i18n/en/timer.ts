export const timer = { title: 'Timer' };

export const timerProblems = { dayFull: 'A day cannot hold more than 24 hours' };
