export type SheetProblem =
  | 'noHeaderRow'
  | 'noScoreRows'
  | 'twinColumns'
  | 'extraCells'
  | 'unclearDate'
  | 'unclearKind'
  | 'unclearNumber'
  | 'noScore'
  | 'noMaximum';
