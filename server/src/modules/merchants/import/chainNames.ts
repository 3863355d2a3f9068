import { type CsvFile, type CsvHeader, getCellText, readCsvRows } from './readCsvRows';

const MIN_AGREEING_ROW_COUNT = 3;
const BRANCH_SUFFIX_PATTERN = /(?<=\S) ?[(（][^(（]*[)）]$/;

/** 椒舍(静安店) gives 椒舍. */
export function toChainName(name: string): string {
  return name.replace(BRANCH_SUFFIX_PATTERN, '');
}

function findAgreedName(englishNames: string[]): string | undefined {
  // A value that more than half of a list holds is also its median.
  const candidate = englishNames.toSorted()[Math.floor(englishNames.length / 2)];
  const rowCount = englishNames.filter((name) => name === candidate).length;
  return rowCount >= MIN_AGREEING_ROW_COUNT && rowCount > englishNames.length / 2 ? candidate : undefined;
}

/** Maps a chain name to the English name that more than half of its rows in the file have. */
export async function readChainEnglishNames(file: CsvFile, header: CsvHeader): Promise<Map<string, string>> {
  const cellsByChainName = new Map<string, string[]>();
  for await (const row of readCsvRows(file, header)) {
    const chainName = toChainName(getCellText(row, header.columns, 'name'));
    const cells = cellsByChainName.get(chainName) ?? [];
    cells.push(getCellText(row, header.columns, 'name_en'));
    cellsByChainName.set(chainName, cells);
  }
  const englishNames = new Map<string, string>();
  for (const [chainName, cells] of cellsByChainName) {
    const englishName = findAgreedName(cells);
    if (englishName) {
      englishNames.set(chainName, englishName);
    }
  }
  return englishNames;
}
