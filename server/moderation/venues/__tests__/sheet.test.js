import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readCoordinates } from '../fields.js';
import { readSheet } from '../sheet.js';

async function read(file) {
  const rows = [];
  for await (const row of readSheet(Buffer.from(file))) rows.push(row);
  return rows;
}

const VENUE = { name: 'قهوة, Riche', lat: 30.0444, lng: 31.2357, radius_m: 50 };
const SAVED = {
  cleanly: 'name,lat,lng\n"قهوة, Riche",30.0444,31.2357\n',
  'with a byte-order mark and CRLF': '\uFEFF"name",lat,lng\r\n"قهوة, Riche",30.0444,31.2357\r\n',
  'with semicolons and decimal commas': 'name;lat;lng\nقهوة, Riche;30,0444;31,2357',
  'with tabs and spaces': 'name\t lat \tlng\n قهوة, Riche \t 30.0444\t31.2357 ',
  'with other headings': 'LON,Kind,Latitude,Name,Radius (m)\n31.2357,cafe,30.0444,"قهوة, Riche",50 m',
  'with a title and empty rows': '"Cafés; Cairo\n\n,,\nname,lat,longitude\n,,\n"قهوة, Riche",30.0444,31.2357\n\n,,\n',
  'in Arabic': 'الاسم;خط العرض;خط الطول\nقهوة, Riche;\u200F٣٠٫٠٤٤٤;٣١,٢٣٥٧',
};

for (const [how, file] of Object.entries(SAVED)) {
  test(`a list saved ${how} is read`, async () => {
    const venues = (await read(file)).map(({ venue }) => venue);
    assert.deepEqual(venues, [VENUE]);
  });
}

test('each bad row is named with its line and cause', async () => {
  const rows = await read(
    ['Title', 'name,lat,lng,radius', '"Two', 'lines",30,31', '', ',30,31', 'A,,31', 'B,30,east', 'C,95,31']
      .concat('D,30,31,200', 'E,30,04,31,23', 'F,0,0', `${'G'.repeat(81)},30,31`)
      .join('\r\n'),
  );
  const expected = [
    /^3 Two lines/,
    /^6 The name is missing/,
    /^7 The latitude is missing/,
    /^8 The longitude “east”/,
    /^9 The latitude “95”/,
    /^10 The radius “200”/,
    /^11 The row has more cells/,
    /^12 The coordinates are 0, 0/,
    /^13 The name is over 80/,
  ];
  assert.equal(rows.length, expected.length);
  rows.forEach(({ line, cause, venue }, index) => assert.match(`${line} ${cause ?? venue.name}`, expected[index]));
});

test('a file that cannot be read is refused with what to do', async () => {
  const refusals = [
    [Buffer.from('name,lat,lng\nCafé,30,31', 'latin1'), /not UTF-8.*CSV UTF-8/],
    [Buffer.from('\uFEFFname,lat,lng', 'utf16le'), /not UTF-8/],
    ['', /Add that header/],
    ['name,lat,Latitude,lng', /two columns for “lat”/],
    ['name,lat,lng\nA,30,31\n"B,30,31\nC,30,31', /Line 3 opens a quotation mark/],
    ['\n'.repeat(300_000), /Split it/],
  ];
  for (const [file, cause] of refusals) await assert.rejects(read(file), (error) => cause.test(error.values.cause));
});

test('a pasted pair is read as maps and people write it', () => {
  for (const typed of [
    '30.04, 31.23',
    '(30.04,31.23)',
    '30,04; 31,23',
    '30,04, 31,23',
    '٣٠٫٠٤، ٣١٫٢٣',
    '30.04° 31.23°',
  ]) {
    assert.deepEqual(readCoordinates(typed), { lat: 30.04, lng: 31.23 }, typed);
  }
  for (const typed of ['', '30.04', '30,04', '30,04,31,23', '130, 31', 'Tahrir']) {
    assert.equal(readCoordinates(typed), null, typed);
  }
});
