import { MINUTE } from '../../../rules/limits';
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
