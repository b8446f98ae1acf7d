import { Readable } from 'node:stream';
import { setImmediate as breathe } from 'node:timers/promises';
import { CsvError, parse } from 'csv-parse';
import { parse as parseNow } from 'csv-parse/sync';
import { SHEET_MAX_BYTES } from '../../../rules/moderation.js';
import { Refusal } from '../../platform/refusal.js';
import { readVenueCells } from './fields.js';

const MAX_LINES = 250_000;
const HEADER_WITHIN_LINES = 30;
const CHUNK_BYTES = 32 * 1024;
const DELIMITERS = [',', ';', '\t', '|', '؛'];
const LENIENT = { relax_column_count: true, relax_quotes: true, record_delimiter: '\n' };

const HEADINGS = {
  name: ['name', 'venuename', 'الاسم', 'الإسم', 'اسم', 'اسمالمكان'],
  lat: ['lat', 'latitude', 'خطالعرض'],
  lng: ['lng', 'lon', 'long', 'longitude', 'خطالطول'],
  radius: ['radius', 'radiusm', 'نصفالقطر'],
};
const REQUIRED = ['name', 'lat', 'lng'];

const unusable = (cause) => new Refusal('file_unusable', {}, { cause });
const isBlank = (cell) => cell.trim() === '';
const fieldOf = (heading) => {
  const word = heading.toLowerCase().replace(/\(.{0,20}\)|[^\p{L}\d]/gu, '');
  return Object.keys(HEADINGS).find((field) => HEADINGS[field].includes(word));
};

function decode(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw unusable('This file is not UTF-8 text. In Excel choose Save As, then “CSV UTF-8”, and import that file.');
  }
}

/** The first line that names the three columns decides the delimiter, whatever stands above it. */
function findHeader(lines) {
  for (const [index, line] of lines.slice(0, HEADER_WITHIN_LINES).entries()) {
    for (const delimiter of DELIMITERS) {
      const [headings = []] = parseNow(line.slice(0, CHUNK_BYTES), {
        ...LENIENT,
        delimiter,
        skip_records_with_error: true,
      });
      const fields = headings.map(fieldOf);
      if (!REQUIRED.every((field) => fields.includes(field))) continue;
      const twice = fields.find((field, column) => field && fields.indexOf(field) !== column);
      if (twice) throw unusable(`Line ${index + 1} has two columns for “${twice}”. Remove or rename one of them.`);
      return { headerLine: index + 1, delimiter, fields };
    }
  }
  throw unusable(
    `None of the first ${HEADER_WITHIN_LINES} lines names the columns name, lat and lng. Add that header, and save as “CSV UTF-8”.`,
  );
}

// In pieces, so that a long file does not hold up the visitors' requests.
async function* inChunks(bytes) {
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    await breathe();
    yield bytes.subarray(start, start + CHUNK_BYTES);
  }
}

function readRow(cells, fields) {
  if (!cells.slice(fields.length).every(isBlank)) {
    return { cause: 'The row has more cells than the header. Put quotes around a name or number that holds a comma.' };
  }
  return readVenueCells(Object.fromEntries(fields.map((field, column) => [field, cells[column]])));
}

/** Yields each row of a CSV file as `{ line, lineCount }` with its `venue`, or the `cause` of its having none. */
export async function* readSheet(bytes) {
  if (bytes.length > SHEET_MAX_BYTES) throw unusable(`This file is over ${SHEET_MAX_BYTES / 2 ** 20} MB. Split it.`);
  const lines = decode(bytes).split(/\r\n?|\n/, MAX_LINES + 1);
  if (lines.length > MAX_LINES) throw unusable(`This file has over ${MAX_LINES} lines. Split it.`);
  const { headerLine, delimiter, fields } = findHeader(lines);
  const body = Buffer.from(lines.slice(headerLine).join('\n'));

  let next = headerLine + 1;
  const withLine = (cells, { lines: read }) => {
    const line = next;
    next = headerLine + read + 1;
    return cells.every(isBlank) ? null : { cells, line };
  };
  const records = Readable.from(inChunks(body)).pipe(parse({ ...LENIENT, delimiter, on_record: withLine }));
  try {
    for await (const { cells, line } of records) yield { line, lineCount: lines.length, ...readRow(cells, fields) };
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw unusable(`Line ${next} opens a quotation mark that is never closed. Close or remove it.`);
  }
}
