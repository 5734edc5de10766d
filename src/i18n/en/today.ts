export const today = { title: 'Today' };

export const todayProblems = { noWeekday: 'Choose at least one weekday' };
