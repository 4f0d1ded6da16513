import { describe, expect, it } from 'vitest';
import { ERROR_KINDS } from '../../../domain/common/DomainError';
import { en } from '../../../src/i18n/locales/en';
import { fr } from '../../../src/i18n/locales/fr';

function flattenTexts(tree: object, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenTexts(value, `${prefix}${key}.`),
  );
}

/** `count` is left out, because a singular text may spell it as a word. */
function listPlaceholders(text = ''): Set<string | undefined> {
  const names = [...text.matchAll(/{{(\w+)/g)].map(match => match[1]);
  return new Set(names.filter(name => name !== 'count'));
}

const englishTexts = new Map(flattenTexts(en));
const frenchTexts = new Map(flattenTexts(fr));

describe('locales', () => {
  it('has the same keys in English and French', () => {
    const frenchKeys = [...frenchTexts.keys()].filter(
      key => !key.endsWith('_many'),
    );
    expect(frenchKeys.sort()).toEqual([...englishTexts.keys()].sort());
  });

  it('has the same placeholders in English and French', () => {
    for (const [key, text] of englishTexts) {
      expect({ key, names: listPlaceholders(frenchTexts.get(key)) }).toEqual({
        key,
        names: listPlaceholders(text),
      });
    }
  });

  it('has a text for every error code', () => {
    const missingKeys = Object.keys(ERROR_KINDS)
      .map(code => code.replace('.', '.errors.'))
      .filter(
        key => !englishTexts.has(key) && !englishTexts.has(`${key}_other`),
      );
    expect(missingKeys).toEqual([]);
  });
});
