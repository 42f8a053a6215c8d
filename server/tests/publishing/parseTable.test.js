import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parseTable } from '../../src/publishing/spreadsheets/parseTable.js';

const COLUMNS = [
  { name: 'id' },
  { name: 'title' },
  { name: 'causes' },
  { name: 'free' },
  { name: 'withdrawn', isOptional: true },
];
const HEADER = 'id,title,causes,free';
const ROW = 'calm,"Café, calm",,Yes';

const EQUIVALENT_TEXTS = {
  'a clean file': `${HEADER}\n${ROW}\n`,
  'a byte order mark': `\ufeff${HEADER}\n${ROW}\n`,
  'CRLF line endings': `${HEADER}\r\n${ROW}\r\n`,
  'mixed line endings': `${HEADER}\r\n${ROW}\n\r`,
  semicolons: 'id;title;causes;free\ncalm;Café, calm;;Yes',
  tabs: 'id\ttitle\tcauses\tfree\ncalm\tCafé, calm\t\tYes',
  'quoted cells between tabs': '"id"\t"title"\t"causes"\t"free"\n"calm"\t"Café, calm"\t\t"Yes"',
  'headers in another case and order': 'FREE,Title,ID,Causes\nYes,"Café, calm",calm,',
  'stray spaces': ' id , title ,causes,free\u00a0\n calm , "Café, calm" , ,Yes\u00a0',
  'empty rows': `\n${HEADER}\n,,,\n\n${ROW}\n,,,\n`,
  'a title above the header': `Spring classes; 5" screens,,,\n\n${HEADER}\n${ROW}`,
  'an extra column': `${HEADER},notes\n${ROW},Refilm in May`,
  'a repeated header': `${HEADER}\n${ROW}\n${HEADER}`,
  'decomposed accents': `${HEADER}\n${ROW}`.normalize('NFD'),
};

for (const [description, text] of Object.entries(EQUIVALENT_TEXTS)) {
  test(`parseTable returns the same cells for ${description}`, () => {
    const { rows, problems } = parseTable(text, COLUMNS);

    assert.deepEqual(problems, []);
    assert.deepEqual(
      rows.map(({ cells }) => cells),
      [{ id: 'calm', title: 'Café, calm', causes: '', free: 'Yes', withdrawn: '' }],
    );
  });
}

test('parseTable numbers rows as a spreadsheet does', () => {
  const { rows } = parseTable(`Title\n\n${HEADER}\na,"Two\nlines",,Yes\n\nb,B,,No`, COLUMNS);

  assert.deepEqual(
    rows.map(({ rowNumber }) => rowNumber),
    [4, 6],
  );
});

const PROBLEM_CASES = [
  {
    description: 'a missing column',
    text: 'id,title,causes',
    expected: { rowNumber: 1, column: 'free', message: 'is missing from the header.' },
  },
  {
    description: 'a repeated column',
    text: `${HEADER},Title`,
    expected: { rowNumber: 1, column: 'title', message: 'appears more than once in the header.' },
  },
  {
    description: 'a misspelled optional column',
    text: `${HEADER},withdraw`,
    expected: {
      rowNumber: 1,
      column: 'withdrawn',
      message: 'is spelled "withdraw" in the header. Rename it.',
    },
  },
  {
    description: 'a truncated row',
    text: `${HEADER}\ncalm,Calm`,
    expected: { rowNumber: 2, message: 'ends before the column causes.' },
  },
  {
    description: 'an unquoted separator',
    text: `${HEADER}\ncalm,Café, calm,,Yes`,
    expected: {
      rowNumber: 2,
      message:
        'has more cells than the header. Put quotation marks around a cell that holds a separator.',
    },
  },
];

for (const { description, text, expected } of PROBLEM_CASES) {
  test(`parseTable reports ${description}`, () => {
    assert.deepEqual(parseTable(text, COLUMNS).problems, [expected]);
  });
}

test('parseTable names the row of an unmatched quotation mark', () => {
  assert.throws(
    () => parseTable(`${HEADER}\na,A,,Yes\nb,"B,,No\nc,C,,No`, COLUMNS),
    /row 3 has an unmatched quotation mark/,
  );
});

test('parseTable lists the columns when no row is a header', () => {
  assert.throws(() => parseTable(ROW, COLUMNS), /no header row with the columns id, title, causes/);
});

test('parseTable refuses more than 10,000 rows', () => {
  assert.throws(
    () => parseTable(HEADER + `\n${ROW}`.repeat(10_001), COLUMNS),
    /has 10001 rows, and the limit is 10000/,
  );
});
