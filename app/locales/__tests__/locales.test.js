import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { MINUTE } from '../../../rules/limits';
import { REFUSALS } from '../../../rules/refusals';
import { formatAge } from '../../utils/time';
import ar from '../ar';
import en from '../en';
import { i18n } from '../index';

const PLURAL = /_(zero|one|two|few|many|other)$/;

const keysOf = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? prefix + key : keysOf(value, `${prefix}${key}.`),
  );
const stems = (keys) => [...new Set(keys.map((key) => key.replace(PLURAL, '')))].sort();

test('both languages have the same sentences', () => {
  expect(stems(keysOf(ar))).toEqual(stems(keysOf(en)));
});

test('every sentence is used, and every key that is used has a sentence', () => {
  const source = ['components', 'hooks', 'navigation', 'services', 'stores', 'utils', 'views']
    .flatMap((folder) => readdirSync(folder, { recursive: true }).map((file) => join(folder, file)))
    .filter((file) => file.endsWith('.js') && !file.includes('__tests__'))
    .map((file) => readFileSync(file, 'utf8'))
    .join();
  const written = new RegExp(`(?<=['\`])(${Object.keys(en).join('|')})\\.[\\w.\${}]+(?=['\`])`, 'g');
  // A part that is filled in, as in `here.${state}.title`, stands for any word.
  const used = source.match(written).map((key) => new RegExp(`^${key.replace(/\$\{.*?\}/g, '\\w+')}($|\\.)`));
  const keys = stems(keysOf(en));
  expect(keys.filter((key) => !used.some((pattern) => pattern.test(key)))).toEqual([]);
  expect(used.filter((pattern) => !keys.some((key) => pattern.test(key)))).toEqual([]);
});

test('no Arabic sentence gives an order, which would have to pick a gender', () => {
  const ORDERS = /(^|[\s"،.])(اكتب|جرّب|اختار|ضيف|راجع|اطلب|سجّل|كمّل|أكّد|اقفل|افتح|اضغط|دوس|ابعت|سيب)ي?(?=[\s".])/;
  expect(JSON.stringify([ar, REFUSALS])).not.toMatch(ORDERS);
});

test('every counted sentence has all six Arabic forms', () => {
  const forms = ['zero', 'one', 'two', 'few', 'many', 'other'];
  const counted = stems(keysOf(en).filter((key) => PLURAL.test(key)));
  expect(keysOf(ar)).toEqual(expect.arrayContaining(counted.flatMap((stem) => forms.map((form) => `${stem}_${form}`))));
});

test('Arabic counts read right at 0, 1, 2, 3, 11 and 100', async () => {
  await i18n.changeLanguage('ar');
  expect([0, 1, 2, 3, 11, 100].map((count) => i18n.t('wall.comments', { count }))).toEqual([
    'لسه مفيش تعليقات',
    'تعليق واحد',
    'تعليقين',
    '3 تعليقات',
    '11 تعليق',
    '100 تعليق',
  ]);
  expect(formatAge(2 * MINUTE)).toBe('دقيقتين');
});
