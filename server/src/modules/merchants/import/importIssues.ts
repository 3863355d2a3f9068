const MAX_LISTED_ERRORS = 50;

export interface ImportIssue {
  rowNumber: number;
  /** Absent when the issue concerns the whole row. */
  column?: string;
  message: string;
}

export function formatImportIssue({ rowNumber, column, message }: ImportIssue): string {
  return column ? `Row ${rowNumber}, column ${column}: ${message}` : `Row ${rowNumber}: ${message}`;
}

export function createImportError(errors: ImportIssue[]): Error {
  const lines = errors.slice(0, MAX_LISTED_ERRORS).map(formatImportIssue);
  if (errors.length > MAX_LISTED_ERRORS) {
    lines.push(`and ${errors.length - MAX_LISTED_ERRORS} more errors`);
  }
  return new Error([...lines, 'Nothing was imported'].join('\n'));
}
