export const progress = { title: 'Progress' };

export const progressProblems = { tooDeep: 'The tree can be at most {{limit}} levels deep' };
