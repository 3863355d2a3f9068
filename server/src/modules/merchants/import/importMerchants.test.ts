import path from 'node:path';
import { createDailyHours } from '@tandian/contracts';
import { describe, expect, it } from 'vitest';
import { createClaimedMerchant, createMerchant } from '../../../../testing/merchants';
import { fetchSearchResults, searchMerchantNames } from '../../../../testing/search';
import { runWithTemporaryFiles } from '../../../../testing/temporaryFiles';
import { getTestContext, queryDatabase } from '../../../../testing/testServer';
import { importMerchants } from './importMerchants';

const RECORD = {
  external_id: 'a1',
  name: '面馆',
  city_id: '1796236',
  categories: 'food',
  latitude: '31.2252',
  longitude: '121.4431',
  phone: '',
  opening_hours: '',
};

function buildCsv(...overrides) {
  return [Object.keys(RECORD), ...overrides.map((cells) => Object.values({ ...RECORD, ...cells }))].join('\n');
}

function listRecords(count) {
  return Array.from({ length: count }, (_value, index) => ({ external_id: `generated-${index}` }));
}

function importFile(content, options?) {
  return runWithTemporaryFiles({ 'merchants.csv': content }, (directory) =>
    importMerchants(getTestContext().pool, path.join(directory, 'merchants.csv'), options),
  );
}

describe('English names of a chain', () => {
  function buildChainCsv(englishNames) {
    const rows = englishNames.map((nameEn, index) => `c${index},椒舍(${index}号店),${nameEn},1796236,food,31.2,121.4`);
    return ['external_id,name,name_en,city_id,categories,latitude,longitude', ...rows].join('\n');
  }

  it('finds a branch by the English name that most other branches have', async () => {
    await importFile(buildChainCsv(['', 'Pepper', 'Pepper', 'Pepper']));

    expect(await searchMerchantNames({ query: 'pepper' })).toContain('椒舍(0号店)');
  });

  it('reports the row whose English name it fills in', async () => {
    const { warnings } = await importFile(buildChainCsv(['', 'Pepper', 'Pepper', 'Pepper']));

    expect(warnings).toMatchObject([{ rowNumber: 2, column: 'name_en' }]);
  });

  it.each([
    ['has its own English name', ['Chili', 'Pepper', 'Pepper', 'Pepper']],
    ['has only two agreeing rows', ['', 'Pepper', 'Pepper']],
    ['has no majority name', ['', 'Pepper', 'Pepper', 'Pepper', 'Chili', 'Chili']],
  ])('leaves a branch unchanged that %s', async (_description, englishNames) => {
    await importFile(buildChainCsv(englishNames));

    expect(await searchMerchantNames({ query: 'pepper' })).not.toContain('椒舍(0号店)');
  });
});

describe('changes', () => {
  it('updates a merchant by its external id', async () => {
    await importFile(buildCsv({}));

    expect(await importFile(buildCsv({ name: '饺子馆' }))).toMatchObject({ createdCount: 0, updatedCount: 1 });
    expect(await searchMerchantNames({ query: 'jiaozi' })).toEqual(['饺子馆']);
  });

  it('changes nothing on a second import of the same file', async () => {
    await importFile(buildCsv({}));

    expect(await importFile(buildCsv({}))).toMatchObject({ rowCount: 1, createdCount: 0, updatedCount: 0 });
  });

  it('keeps the fields that the file has no column for searchable', async () => {
    await createMerchant({ externalId: 'a1', address: '淮海中路', dishes: [{ name: '生煎', mediaId: null }] });

    await importFile(buildCsv({}));

    expect(await searchMerchantNames({ query: '淮海 生煎' })).toEqual(['面馆']);
  });

  it('clears a field whose cell is empty', async () => {
    await createMerchant({ externalId: 'a1' });

    await importFile(buildCsv({ opening_hours: '' }));

    expect(await fetchSearchResults({})).toMatchObject([{ hours: null }]);
  });

  it('skips and reports a claimed merchant', async () => {
    const { name } = await createClaimedMerchant({ externalId: 'a1' });

    expect(await importFile(buildCsv({}))).toMatchObject({ skippedExternalIds: ['a1'] });
    expect(await searchMerchantNames({})).toEqual([name]);
  });

  it('counts but stores nothing in a dry run', async () => {
    expect(await importFile(buildCsv({}), { dryRun: true })).toMatchObject({ createdCount: 1 });
    expect(await searchMerchantNames({})).toEqual([]);
  });

  it('imports a file of several chunks and batches', async () => {
    await importFile(buildCsv(...listRecords(2600)));

    expect(await queryDatabase('SELECT name, count(*) FROM merchants GROUP BY name')).toEqual([
      { name: '面馆', count: 2600 },
    ]);
  });

  it('rolls back earlier batches when a later row is invalid', async () => {
    await expect(importFile(buildCsv(...listRecords(600), { name: '' }))).rejects.toThrow('Row 602, column name');

    expect(await searchMerchantNames({})).toEqual([]);
  });
});

describe('file formats', () => {
  const CLEAN_CSV = buildCsv({});
  const [HEADER, ROW] = CLEAN_CSV.split('\n');
  const GBK_CSV = Buffer.from(buildCsv({ name: '\xc3\xe6\xb9\xdd' }), 'latin1');

  it.each([
    ['a clean file', CLEAN_CSV],
    ['tabs', CLEAN_CSV.replaceAll(',', '\t')],
    ['semicolons and decimal commas', CLEAN_CSV.replaceAll(',', ';').replaceAll('.', ',')],
    ['a byte-order mark', `\ufeff${CLEAN_CSV}`],
    ['CRLF', `${HEADER}\r\n${ROW}\r\n`],
    ['mixed line endings', `\r\n\r\n${HEADER}\n${ROW}\r`],
    ['header case and spaces', `${HEADER.toUpperCase().replaceAll('_', ' ').replaceAll(',', ' , ')}\n${ROW}`],
    ['empty rows', `\n${HEADER}\n\n,,,\n${ROW}\n \n`],
    ['a title above the header', `Merchants; March, 2027\n\n${CLEAN_CSV}`],
    ['GBK', GBK_CSV, { encoding: 'gbk' }],
  ])('reads %s', async (_description, content, options = {}) => {
    await importFile(content, options);

    expect(await fetchSearchResults({})).toMatchObject([{ name: '面馆', lat: 31.2252, lng: 121.4431, hours: null }]);
  });

  it.each([
    ['GBK without an encoding', GBK_CSV, '--encoding gbk'],
    [
      'invalid bytes after the first chunk',
      Buffer.concat([Buffer.from(buildCsv(...listRecords(2000))), GBK_CSV]),
      '--encoding gbk',
    ],
    ['an empty file', '', 'is empty'],
    ['a missing column', CLEAN_CSV.replace('city_id', 'town'), 'lacks required columns: city_id'],
    ['a repeated column', CLEAN_CSV.replace('phone', 'name'), 'column name more than once'],
  ])('refuses %s', async (_description, content, expectedMessage) => {
    await expect(importFile(content)).rejects.toThrow(expectedMessage);
  });

  it('warns of an unknown column', async () => {
    expect((await importFile(CLEAN_CSV.replace('phone', 'fax'))).warnings).toMatchObject([{ column: 'fax' }]);
  });
});

describe('invalid rows', () => {
  it.each([
    [
      { latitude: '121.4431', longitude: '31.2252' },
      'Row 3, column latitude: latitude 121.4431 and longitude 31.2252 are swapped',
    ],
    [{ latitude: '0', longitude: '0' }, 'more than 100 km from the centre of Shanghai'],
    [{ longitude: 'east' }, 'Row 3, column longitude: expected a number, received "east"'],
    [{ categories: 'food;tea' }, 'Row 3, column categories: "tea" is not a category id'],
    [{ city_id: '99999999999' }, 'Row 3, column city_id'],
    [{ external_id: 'first' }, 'Row 3, column external_id: first is also in row 2'],
    [{ name: 'a\0b' }, 'Row 3, column name: contains a control character'],
    [{ phone: '1.38E+10' }, 'Row 3, column phone: 1.38E+10 was rounded'],
    [{ opening_hours: '10:00-14:00,17:00-21:00' }, 'Row 3: expected 8 cells, received 9'],
    [{ opening_hours: '"24/7' }, 'Row 3: Quoted field unterminated'],
  ])('refuses %j', async (cells, expectedMessage) => {
    await expect(importFile(buildCsv({ external_id: 'first' }, cells))).rejects.toThrow(expectedMessage);
  });

  it('reports the errors of every row', async () => {
    await expect(importFile(buildCsv({ name: '' }, { latitude: '' }))).rejects.toThrow(
      /Row 2, column name.*\nRow 3, column latitude/,
    );
  });
});

describe('GCJ-02', () => {
  it('converts a position in mainland China', async () => {
    await importFile(buildCsv({ latitude: '31.228458', longitude: '121.478223' }), { coordinates: 'gcj02' });

    expect(await fetchSearchResults({})).toMatchObject([
      { lat: expect.closeTo(31.2304, 4), lng: expect.closeTo(121.4737, 4) },
    ]);
  });

  it('leaves a position in Japan unchanged', async () => {
    await importFile(buildCsv({ city_id: '1857910', latitude: '35.01', longitude: '135.76' }), {
      coordinates: 'gcj02',
    });

    expect(await fetchSearchResults({ cityId: 1857910 })).toMatchObject([{ lat: 35.01, lng: 135.76 }]);
  });
});

describe('opening hours', () => {
  it.each([
    ['24/7', createDailyHours({ open: '00:00', close: '00:00' }).weekly],
    [
      '"11:00-14:00,17:00-21:00"',
      createDailyHours({ open: '11:00', close: '14:00' }, { open: '17:00', close: '21:00' }).weekly,
    ],
    ['"Mo-Su,PH 07:00-22:00"', createDailyHours({ open: '07:00', close: '22:00' }).weekly],
    ['Su 18:00-02:00', [[], [], [], [], [], [], [{ open: '18:00', close: '02:00' }]]],
  ])('converts %s', async (text, weekly) => {
    await importFile(buildCsv({ opening_hours: text }));

    expect(await fetchSearchResults({})).toMatchObject([{ hours: { weekly } }]);
  });

  it.each(['Apr-Oct 09:00-17:00', 'sunrise-sunset', '18:00+', 'ask the staff'])(
    'reports %s and stores it as unknown',
    async (text) => {
      const { warnings } = await importFile(buildCsv({ opening_hours: text }));

      expect(warnings).toMatchObject([{ rowNumber: 2, column: 'opening_hours' }]);
      expect(await fetchSearchResults({})).toMatchObject([{ hours: null }]);
    },
  );
});
