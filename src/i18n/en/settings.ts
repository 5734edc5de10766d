export const settings = { title: 'Settings' };

export const settingsProblems = { tooManyRows: 'The planner holds at most {{limit, number}} records' };
