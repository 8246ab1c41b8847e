/** Numbers and booleans are read as text, and an empty cell as ''. */
export type SheetCell = string | Date;

export interface SheetRow {
  /** The 1-based number that a spreadsheet program shows. */
  rowNumber: number;
  cells: SheetCell[];
}

export interface SheetContent {
  /** Empty for a CSV file. */
  name: string;
  rows: SheetRow[];
  /** The CSV row whose opening quote is never closed. `rows` ends before it. */
  unclosedQuoteRowNumber?: number;
}

export type HeaderPredicate = (cells: SheetCell[]) => boolean;
