import { buildPrefixTokens, normalizeText } from '../common/text';

/** Derived fields that let a list be searched and ordered by name. */
export interface Searchable {
  sortName: string;
  nameTokens: string[];
}

export function buildSearchable(
  name: string,
  ...aliases: string[]
): Searchable {
  return {
    sortName: normalizeText(name),
    nameTokens: buildPrefixTokens([name, ...aliases].join(' ')),
  };
}
