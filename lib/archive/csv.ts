export type Cell = string | number | null;

const STARTS_FORMULA = /^(?=\s*[=+\-@＝＋－＠]|[\t\r])/;

// Where lists are written with semicolons, Excel ignores our quotes, so a cell can also start after one or a new line.
const HIDES_FORMULA = /([;\r\n])(?="*(?:[=@]|[+-]\S))/g;

function cell(value: Cell): string {
  if (typeof value !== 'string') return String(value ?? '');
  // A leading apostrophe tells a spreadsheet that what follows is text.
  return `"${value
    .replace(HIDES_FORMULA, (separator) => `${separator}'`)
    .replace(STARTS_FORMULA, "'")
    .replace(/"/g, '""')}"`;
}

export const csvLine = (cells: readonly Cell[]): string => `${cells.map(cell).join(',')}\r\n`;

/** Without the byte order mark, Excel misreads every accent. */
export const csvFile = (lines: readonly string[]): string => `\ufeff${lines.join('')}`;
