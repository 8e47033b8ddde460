import { createI18n } from './createI18n';
import { resources } from './resources';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLURAL_FORMS = { en: ['one', 'other'], ar: ['zero', 'one', 'two', 'few', 'many', 'other'] };

function flattenEntries(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenEntries(value, `${prefix}${key}.`),
  );
}

function listKeys(language) {
  return flattenEntries(resources[language]).map(([key]) => key);
}

function getBaseKey(key) {
  return key.replace(PLURAL_SUFFIX, '').replace(/_(home|service)$/, '');
}

function listPlaceholders(language) {
  const placeholders = flattenEntries(resources[language]).flatMap(([key, text]) =>
    [...text.matchAll(/{{(\w+)/g)].map((match) => `${getBaseKey(key)} ${match[1]}`),
  );
  return new Set(placeholders.filter((placeholder) => !placeholder.endsWith(' count')));
}

it('has the same keys in both languages', () => {
  expect(new Set(listKeys('ar').map(getBaseKey))).toEqual(new Set(listKeys('en').map(getBaseKey)));
});

it('has the same placeholders in both languages', () => {
  expect(listPlaceholders('ar')).toEqual(listPlaceholders('en'));
});

it.each(['en', 'ar'])('has every plural form in %s', (language) => {
  const keys = new Set(listKeys(language));
  const pluralKeys = new Set(
    listKeys('en')
      .filter((key) => PLURAL_SUFFIX.test(key))
      .map(getBaseKey),
  );

  const missingKeys = [...keys]
    .filter((key) => PLURAL_SUFFIX.test(key) || pluralKeys.has(getBaseKey(key)))
    .flatMap((key) => PLURAL_FORMS[language].map((form) => `${key.replace(PLURAL_SUFFIX, '')}_${form}`))
    .filter((key) => !keys.has(key));

  expect(missingKeys).toEqual([]);
});

it('isolates an Arabic name inside an English sentence', () => {
  expect(createI18n('en', 'latin').t('deleted', { name: 'قهوة' })).toBe('\u2068قهوة\u2069 deleted');
});

it('keeps interpolation syntax in a name as text', () => {
  const name = '{{count}} $t(save) <b>';

  expect(createI18n('en', 'latin').t('deleted', { name })).toBe('{{count}} $t(save) <b> deleted');
});
