import { en } from './en';
import { hi } from './hi';

const listEntries = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );

const getPlaceholdersByKey = (texts) =>
  Object.fromEntries(listEntries(texts).map(([key, text]) => [key, (text.match(/{{.+?}}/g) ?? []).sort()]));

it('has a Hindi text with the same placeholders for every English key', () => {
  expect(getPlaceholdersByKey(hi)).toEqual(getPlaceholdersByKey(en));
});

it('has no blank Hindi text', () => {
  expect(listEntries(hi).filter(([, text]) => text.trim() === '')).toEqual([]);
});
