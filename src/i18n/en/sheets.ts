export const sheets = { title: 'Spreadsheets' };
