import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { Readable } from 'node:stream';
import Papa from 'papaparse';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_NUMBER = 20;

export interface CsvFile {
  path: string;
  encoding: string;
}

export interface CsvHeader {
  delimiter: string;
  rowNumber: number;
  columns: string[];
}

export interface CsvRow {
  /** As a spreadsheet numbers it. */
  rowNumber: number;
  cells: string[];
  syntaxError?: string;
}

/** Trimmed and NFC-normalized. A column that is not in `columns` is empty. */
export function getCellText({ cells }: CsvRow, columns: string[], column: string): string {
  return (cells[columns.indexOf(column)] ?? '').normalize().replace(/\s+/g, ' ').trim();
}

async function* readTextChunks({ path, encoding }: CsvFile, onProgress?: (fraction: number) => void) {
  const decoder = new TextDecoder(encoding, { fatal: true });

  function decodeBytes(bytes?: Buffer): string {
    try {
      return decoder.decode(bytes, { stream: bytes !== undefined });
    } catch (error) {
      throw new Error(
        `${path} is not valid ${decoder.encoding} text. Pass its encoding: ` +
          '--encoding gbk for CSV saved by Excel in Chinese, or --encoding utf-16le for "Unicode Text"',
        { cause: error },
      );
    }
  }

  const { size } = await stat(path);
  const byteStream = createReadStream(path);
  let endsWithCarriageReturn = false;
  for await (const bytes of byteStream) {
    onProgress?.(byteStream.bytesRead / size);
    const text = decodeBytes(bytes);
    // Concatenated files mix line endings, and a chunk can end between CR and LF.
    yield (endsWithCarriageReturn ? text.replace(/^\n/, '') : text).replace(/\r\n?/g, '\n');
    endsWithCarriageReturn = text.endsWith('\r');
  }
  // Throws when the file ends inside a character.
  decodeBytes();
}

/** `City ID` and `cityId` give `city_id`. */
function toColumnName(cell: string): string {
  return cell
    .normalize('NFKC')
    .trim()
    .replace(/([a-z])([A-Z])/g, '$1_$2')
    .toLowerCase()
    .replace(/[\s_-]+/g, '_');
}

/** The header is the row that names the most required columns, under any delimiter. */
export async function readCsvHeader(file: CsvFile, requiredColumns: string[]): Promise<CsvHeader> {
  const listMissingColumns = (header?: CsvHeader) =>
    requiredColumns.filter((column) => !header?.columns.includes(column));
  for await (const text of readTextChunks(file)) {
    const [header] = DELIMITERS.flatMap((delimiter) =>
      Papa.parse<string[]>(text, { delimiter, preview: MAX_HEADER_ROW_NUMBER }).data.map((cells, index) => ({
        delimiter,
        rowNumber: index + 1,
        columns: cells.map(toColumnName),
      })),
    ).sort((first, second) => listMissingColumns(first).length - listMissingColumns(second).length);
    const missingColumns = listMissingColumns(header);
    if (!header || missingColumns.length > 0) {
      throw new Error(`The header row lacks required columns: ${missingColumns.join(', ')}`);
    }
    const repeatedColumn = header.columns.find((column, index) => column && header.columns.indexOf(column) < index);
    if (repeatedColumn) {
      throw new Error(`The header row has column ${repeatedColumn} more than once`);
    }
    return header;
  }
  throw new Error(`${file.path} is empty`);
}

/** Streams the rows below the header, without empty ones. */
export function readCsvRows(
  file: CsvFile,
  header: CsvHeader,
  onProgress?: (fraction: number) => void,
): AsyncIterable<CsvRow> {
  const textStream = Readable.from(readTextChunks(file, onProgress), { highWaterMark: 1 });
  const rowStream = new Readable({ objectMode: true, read: () => textStream.resume() });
  rowStream.on('close', () => textStream.destroy());
  let rowNumber = 0;
  // Papa's own duplex stream discards syntax errors, so an unclosed quote would silently absorb the rows after it.
  Papa.parse<string[]>(textStream, {
    delimiter: header.delimiter,
    step({ data: cells, errors }) {
      rowNumber += 1;
      const row: CsvRow = { rowNumber, cells, syntaxError: errors[0]?.message };
      if (rowNumber > header.rowNumber && cells.some((cell) => cell.trim() !== '') && !rowStream.push(row)) {
        textStream.pause();
      }
    },
    complete: () => rowStream.push(null),
    error: (error) => rowStream.destroy(error),
  });
  return rowStream;
}
