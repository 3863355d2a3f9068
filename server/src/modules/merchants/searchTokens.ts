import { CATEGORY_NAMES } from '@tandian/contracts';
import { Converter } from 'opencc-js/t2cn';
import { pinyin } from 'pinyin-pro';
import type { MerchantProfile } from './merchantProfile';

const HAN_PATTERN = /\p{Script=Han}/u;
/** Scripts that are written without spaces between words. */
const CJK_CHARACTER = '[\\p{Script=Han}\\p{Script=Hiragana}\\p{Script=Katakana}\\p{Script=Hangul}ー]';
const WORD_CHARACTER = `(?!${CJK_CHARACTER})[\\p{L}\\p{N}]\\p{M}*`;
/** Includes emoji. Other punctuation separates terms. */
const SYMBOL_CHARACTER = '[\\p{S}%&@\\\\]';
const CJK_PATTERN = new RegExp(CJK_CHARACTER, 'u');
const WORD_PATTERN = new RegExp(WORD_CHARACTER, 'u');
const TERM_PATTERN = new RegExp(`${CJK_CHARACTER}+|(?:${WORD_CHARACTER})+|${SYMBOL_CHARACTER}`, 'gu');

/** In code points. Stored tokens and query tokens are truncated alike, so a longer word still matches. */
const MAX_TOKEN_LENGTH = 24;
const FIELD_SEPARATORS = { name: ':', detail: '.', category: '#' };

const convertToSimplified = Converter({ from: 't', to: 'cn' });

/** Splits text into CJK runs, words and single symbols, without case, width, accents or apostrophes. */
export function splitSearchTerms(text: string): string[] {
  const unaccented = text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]|['‘’]/g, '')
    .normalize('NFC');
  return convertToSimplified(unaccented.toLowerCase()).match(TERM_PATTERN) ?? [];
}

export function isWord(term: string): boolean {
  return WORD_PATTERN.test(term);
}

/** The bigrams of a CJK run. Any other term is its own token. */
export function listTermTokens(term: string): string[] {
  const characters = Array.from(term);
  return CJK_PATTERN.test(term) && characters.length > 1
    ? characters.slice(1).map((character, index) => `${characters[index]}${character}`)
    : [term];
}

/** hai, di, lao gives haidilao, dilao and lao, so a prefix query matches from any part, with or without spaces. */
function listJoinedSuffixes(parts: string[]): string[] {
  return parts.map((_part, index) => parts.slice(index).join(''));
}

function listTextTokens(terms: string[]): string[] {
  return [
    ...terms.filter((term) => !isWord(term)).flatMap((term) => [...term, ...listTermTokens(term)]),
    ...listJoinedSuffixes(terms.filter(isWord)),
  ];
}

function listSyllables(terms: string[]): string[] {
  return terms
    .filter((term) => HAN_PATTERN.test(term))
    .flatMap((term) => pinyin(term, { toneType: 'none', type: 'array', v: true, nonZh: 'removed' }));
}

/** The city prefix keeps each posting list of the GIN index inside one city. */
export function getLexemePrefix(cityId: number): string {
  return cityId.toString(36);
}

/** A quoted lexeme for a tsvector or tsquery literal. */
export function toLexeme(cityId: number, field: keyof typeof FIELD_SEPARATORS, token: string): string {
  const escapedToken = Array.from(token).slice(0, MAX_TOKEN_LENGTH).join('').replace(/['\\]/g, '\\$&');
  return `'${getLexemePrefix(cityId)}${FIELD_SEPARATORS[field]}${escapedToken}'`;
}

function tokenizeDetail(text: string | null): { terms: string[]; tokens: string[] } {
  const terms = splitSearchTerms(text ?? '');
  return { terms, tokens: [...listTextTokens(terms), listSyllables(terms).join('')] };
}

/** Tokenized once, because an import repeats them in every row. */
const DETAILS_BY_CATEGORY_ID = new Map(
  Object.entries(CATEGORY_NAMES).map(([id, names]) => [id, [id, ...Object.values(names)].map(tokenizeDetail)]),
);

export function buildSearchColumns(profile: MerchantProfile): { searchTokens: string; searchText: string } {
  const { cityId, categoryIds } = profile;
  const names = [profile.name, profile.nameEn].map((text) => splitSearchTerms(text ?? ''));
  const details = [
    ...categoryIds.flatMap((categoryId) => DETAILS_BY_CATEGORY_ID.get(categoryId) ?? []),
    ...[...profile.tags, ...profile.dishes.map((dish) => dish.name), profile.address, profile.district].map(
      tokenizeDetail,
    ),
  ];

  const nameTokens = new Set(
    names.flatMap((terms) => {
      const syllables = listSyllables(terms);
      const initials = syllables.map((syllable) => syllable[0]).join('');
      return [...listTextTokens(terms), ...listJoinedSuffixes(syllables), initials].filter(Boolean);
    }),
  );
  const detailTokens = new Set(
    details.flatMap(({ tokens }) => tokens).filter((token) => token !== '' && !nameTokens.has(token)),
  );
  const lexemes = [
    ...Array.from(nameTokens, (token) => toLexeme(cityId, 'name', token)),
    ...Array.from(detailTokens, (token) => toLexeme(cityId, 'detail', token)),
    ...categoryIds.map((categoryId) => toLexeme(cityId, 'category', categoryId)),
  ];
  return {
    searchTokens: lexemes.join(' '),
    searchText: [...names, ...details.map(({ terms }) => terms)].flat().join(' '),
  };
}
