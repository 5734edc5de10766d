export type SheetProblem =
  | 'noHeaderRow'
  | 'noScoreRows'
  | 'twinColumns'
  | 'extraCells'
  | 'unclearDate'
  | 'unclearKind'
  | 'noScore'
  | 'noMaximum';
