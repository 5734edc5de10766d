export const goals = { title: 'Goals' };

export const goalsProblems = {
  endBeforeStart: 'The end cannot be before the start',
  badCoordinates: 'Enter a latitude and a longitude, such as 37.5572, 127.0453',
};
