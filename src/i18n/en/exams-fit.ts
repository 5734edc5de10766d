export const fit = {
  notEnough: 'Not enough data',
  labels: {
    safe: 'Safe',
    target: 'Target',
    reach: 'Reach',
    above: 'Above the line',
    near: 'Near the line',
    below: 'Below the line',
  },
};
