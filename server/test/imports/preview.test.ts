import { readFile } from 'node:fs/promises';

import { utils, write } from '@e965/xlsx';
import { zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';

import { buildPreview } from '../../src/modules/imports/preview.ts';
import { buildPdfBytes } from '../support/files.ts';

function readFixture(fileName) {
  return readFile(new URL(`fixtures/${fileName}`, import.meta.url));
}

function buildWorkbook(rows, merges = []) {
  const sheet = { ...utils.aoa_to_sheet(rows), '!merges': merges.map(utils.decode_range) };
  return write(utils.book_new(sheet), { type: 'buffer', bookType: 'xlsx' });
}

async function previewDoorRows(content, mapping) {
  return (await buildPreview('doors', Buffer.from(content), mapping)).rows;
}

async function previewDoorValues(content, mapping) {
  return (await previewDoorRows(content, mapping)).map((row) => row.values);
}

async function previewKeyGroupNames(content) {
  const { columns } = await buildPreview('lockingPlan', Buffer.from(content));
  return columns.filter(({ field }) => field === 'keyGroup').map(({ heading }) => heading);
}

describe('door lists', () => {
  it.each(['doors-clean.csv', 'doors-excel-de.csv', 'doors-unicode-fr.txt', 'doors-two-header-rows.xlsx'])(
    'reads the six doors of %s as typed',
    async (fileName) => {
      const values = await previewDoorValues(await readFixture(fileName));

      expect(values.map(Object.values)).toEqual([
        ['U1.01', '1. UG', 'Heizung', 'EI30', 'Z-1041', 'Technik', '', ''],
        ['U1.02', '1. UG', 'Waschküche', 'EI 30', 'Z-1042', 'Technik', '', ''],
        ['0.01', 'EG', 'Eingang, Süd', '', 'Z-1001', 'Öffentlich', '', ''],
        ['0.10', 'EG', 'Büro', 'T30', 'Z-1001', 'Öffentlich', '', ''],
        ['007', '1. OG', 'Archiv', 'EI2 60-C5-Sa', '0815', 'Büros', '', ''],
        ['1.10', '1. OG', 'Küche', 'E30', '', 'Büros', '', ''],
      ]);
    },
  );

  it.each([
    ['Italian headings', 'N. porta;Locale\nT1;Hall'],
    ['a separator declaration', 'sep=;\nTür;Raum\nT1;Hall'],
    ['a title without delimiters', 'Türliste, Block A\n\nTür;Raum;Zone;Geschoss\nT1;Hall;A;EG\n\n\n'],
    ['title lines with commas', 'Liste\nSeestrasse 1, Zürich\nMai, 2026\nTür;Raum\nT1;Hall'],
    ['a title that starts like a bitmap', 'BM Immobilien AG;\nTür;Raum\nT1;Hall'],
    ['a heading above two columns', 'Tür;;Lage\nTyp;Nr.;Raum\nHolz;T1;Hall'],
    ['mixed line endings', 'Tür;Raum\r\nT1;Hall\n'],
    ['a heading over two rows', 'Tür;Raum\nNr.;\nT1;Hall'],
    ['a running number before the door number', 'Pos.;Tür-Nr.;Raum\n1;T1;Hall'],
    ['a repeated heading', 'Tür;Raum\nT1;Hall\nTür;Raum'],
  ])('reads text with %s', async (_description, content) => {
    expect(await previewDoorValues(content)).toMatchObject([{ label: 'T1', room: 'Hall' }]);
  });

  it('reads French text in Windows-1252', async () => {
    const content = iconv.encode(
      'Repère;Étage;Local\nP1;Rez;Pièce d’entrée\nP2;1er;Salle à manger',
      'win1252',
    );

    expect(await previewDoorValues(content)).toMatchObject([
      { room: 'Pièce d’entrée' },
      { room: 'Salle à manger' },
    ]);
  });

  it.each([
    [0.1, '0.00', '0.10'],
    [7, '000', '007'],
    [123456789012, 'General', '123456789012'],
  ])('reads the number %d in the format %s as %s', async (value, format, expectedLabel) => {
    const content = buildWorkbook([['Door'], [{ t: 'n', v: value, z: format }]]);

    expect(await previewDoorValues(content)).toMatchObject([{ label: expectedLabel }]);
  });

  it('gives each row the value of a cell that is merged across rows', async () => {
    const content = buildWorkbook([['Door', 'Floor'], ['T1', 'EG'], ['T2']], ['B2:B3']);

    expect(await previewDoorValues(content)).toMatchObject([{ floor: 'EG' }, { floor: 'EG' }]);
  });

  it('reads a long French list in Windows-1252', async () => {
    const lines = Array.from({ length: 300 }, (_, index) => `P${index};2ème étage;Pièce ${index}`);

    const values = await previewDoorValues(
      iconv.encode(['Porte;Niveau;Local', ...lines].join('\n'), 'win1252'),
    );

    expect(values[0]).toMatchObject({ floor: '2ème étage', room: 'Pièce 0' });
  });

  it('reports a section title but not a door without details', async () => {
    const rows = await previewDoorRows('Tür;Raum\nErdgeschoss;\nT1;Hall\nT2;Lab\nT3;Store\nT4;');

    expect(rows.filter(({ errors }) => errors.length > 0)).toMatchObject([
      { rowNumber: 2, errors: [{ code: 'not_a_door' }] },
    ]);
  });

  it('reports a door number that became a date', async () => {
    const rows = await previewDoorRows(buildWorkbook([['Door'], [{ t: 'n', v: 46296, z: 'd-mmm' }]]));

    expect(rows).toMatchObject([{ errors: [{ code: 'date_value' }] }]);
  });

  it('reads dashes as no compartments', async () => {
    const rows = await previewDoorRows('Door;Compartment A;Compartment B\nT1;-;-');

    expect(rows).toMatchObject([{ values: { compartmentA: '', compartmentB: '' }, errors: [] }]);
  });

  it.each([
    ['a hidden sheet', [['Door'], ['Old']], 1],
    ['a sheet with 366 columns', [Array(366).fill('Day')], 0],
  ])('ignores %s before the list', async (_description, firstRows, visibility) => {
    const workbook = utils.book_new(utils.aoa_to_sheet(firstRows));
    utils.book_append_sheet(workbook, utils.aoa_to_sheet([['Door'], ['T1']]));
    utils.book_set_sheet_visibility(workbook, 0, visibility);

    expect(await previewDoorValues(write(workbook, { type: 'buffer' }))).toMatchObject([{ label: 'T1' }]);
  });

  it('counts title rows and empty rows in rowNumber', async () => {
    const rows = await previewDoorRows(await readFixture('doors-excel-de.csv'));

    expect(rows.map((row) => row.rowNumber)).toEqual([5, 6, 8, 9, 10, 11]);
  });

  it('applies a mapping to a list without headings', async () => {
    const values = await previewDoorValues('Hall;T1', { headingRowNumber: 0, fields: ['room', 'label'] });

    expect(values).toMatchObject([{ label: 'T1', room: 'Hall' }]);
  });

  it.each([
    ['missing_label', ';Hall;;'],
    ['duplicate_label', 't1;Hall;;'],
    ['not_a_door', 'Gesamttotal;1;;'],
    ['extra_cells', 'T2;Hall;A;B;C'],
    ['value_too_long', `T2;${'x'.repeat(121)};;`],
    ['formula_error', 'T2;#REF!;;'],
    ['invalid_compartment_pair', 'T2;Hall;Stairs;'],
    ['invalid_compartment_pair', 'T2;Hall;Stairs;STAIRS'],
  ])('reports %s for its row only', async (code, line) => {
    const rows = await previewDoorRows(`Door;Room;Compartment A;Compartment B\nT1;Hall;;\n${line}`);

    expect(rows).toMatchObject([{ errors: [] }, { errors: [{ code }] }]);
  });
});

describe('locking plans', () => {
  it('reads X as access, dots and dashes as none, and an unknown mark as null', async () => {
    const { rows } = await buildPreview('lockingPlan', await readFixture('locking-plan.csv'));

    expect(rows.map(({ values }) => values.accesses)).toEqual([
      [true, true, false],
      [true, true, true],
      [true, false, true],
      [true, false, true],
      [true, false, null],
      [true, false, false],
    ]);
    expect(rows[4]).toMatchObject({ rowNumber: 7, errors: [{ code: 'unknown_mark', value: 'Z' }] });
  });

  it.each([
    ['door fields and remarks', 'Tür;Geschoss;GHS;Lager;Bemerkung;Hinweis\nT1;EG;X;;;Später ersetzen'],
    ['names in a second heading row', 'Tür;Schlüssel;\n;GHS;Lager\nT1;X;.'],
    ['key counts below the names', 'Tür;GHS;Lager\n;3;12\nT1;X;.'],
    ['cylinder data', 'Tür;Typ;Länge;GHS;Lager\nT1;DZ;30;X;.'],
    ['names above the heading row', ';GHS;Lager\nTür;;\nT1;X;.'],
  ])('finds the key groups of a plan with %s', async (_description, content) => {
    expect(await previewKeyGroupNames(content)).toEqual(['GHS', 'Lager']);
  });

  it('accepts a key group that has the name of a door field', async () => {
    expect(await previewKeyGroupNames('Tür;Brandschutz\nT1;X')).toEqual(['Brandschutz']);
  });
});

it.each([
  ['an empty file', 'import_empty', () => ''],
  ['headings without rows', 'import_empty', () => 'Door;Room'],
  ['10,001 rows', 'import_too_many_rows', () => `Door;Room\n${'T1;Hall\n'.repeat(10_001)}`],
  ['301 columns', 'import_too_many_columns', () => `Door${';K'.repeat(300)}\nT1${';X'.repeat(300)}`],
  ['an unclosed quote', 'import_unclosed_quote', () => 'Door;Room\nT1;"Hall\nT2;Office'],
  ['a PDF', 'import_unreadable', () => buildPdfBytes()],
  ['a truncated workbook', 'import_unreadable', () => buildWorkbook([['Door']]).subarray(0, 3000)],
  [
    'a workbook that expands to 61 MB',
    'import_too_large',
    () => zipSync({ 'xl/sheet1.xml': new Uint8Array(61 * 1024 * 1024) }, { level: 1 }),
  ],
])('rejects %s with %s', async (_description, code, buildContent) => {
  await expect(previewDoorRows(buildContent())).rejects.toMatchObject({ code });
});
