import { CATEGORY_NAMES, type CategoryId } from '@tandian/contracts';
import { Converter } from 'opencc-js/t2cn';
import { pinyin } from 'pinyin-pro';
import type { MerchantProfile } from './merchantProfile';

const HAN_PATTERN = /\p{Script=Han}/u;
/** Scripts that are written without spaces between words. */
const CJK_CHARACTERS = '\\p{Script=Han}\\p{Script=Hiragana}\\p{Script=Katakana}\\p{Script=Hangul}ー';
const CJK_PATTERN = new RegExp(`[${CJK_CHARACTERS}]`, 'u');
const TERM_PATTERN = new RegExp(`[${CJK_CHARACTERS}]+|(?:(?![${CJK_CHARACTERS}])[\\p{L}\\p{N}])+`, 'gu');

const convertToSimplified = Converter({ from: 't', to: 'cn' });

/** Splits text into CJK runs and words. Terms contain only letters and digits, so they are safe in a tsquery. */
export function splitSearchTerms(text: string): string[] {
  const unaccented = text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]|['’]/g, '')
    .normalize('NFC');
  return convertToSimplified(unaccented.toLowerCase()).match(TERM_PATTERN) ?? [];
}

export function isCjkTerm(term: string): boolean {
  return CJK_PATTERN.test(term);
}

export function listBigrams(term: string): string[] {
  const characters = Array.from(term);
  return characters.slice(1).map((character, index) => `${characters[index]}${character}`);
}

/** 海底捞 gives haidilao, dilao, lao and hdl. */
function listPinyinTokens(term: string): string[] {
  const syllables = pinyin(term, { toneType: 'none', type: 'array', v: true, nonZh: 'removed' });
  const suffixes = syllables.map((_syllable, index) => syllables.slice(index).join(''));
  return [...suffixes, syllables.map((syllable) => syllable[0]).join('')];
}

/** The city prefix keeps each posting list of the GIN index inside one city. */
export function toLexeme(cityId: number, token: string): string {
  return `'${cityId}_${token}'`;
}

export function toCategoryToken(categoryId: CategoryId): string {
  return `#${categoryId}`;
}

export function buildSearchColumns(profile: MerchantProfile): { searchTokens: string; searchText: string } {
  const nameTerms = splitSearchTerms(`${profile.name} ${profile.nameEn ?? ''}`);
  const categoryNames = profile.categoryIds.flatMap((categoryId) => Object.values(CATEGORY_NAMES[categoryId]));
  const dishNames = profile.dishes.map((dish) => dish.name);
  const terms = [
    ...nameTerms,
    ...splitSearchTerms([...categoryNames, ...profile.tags, ...dishNames, profile.address, profile.district].join(' ')),
  ];
  const tokens = new Set([
    ...terms.flatMap((term) => (isCjkTerm(term) ? [...term, ...listBigrams(term)] : [term])),
    ...nameTerms.filter((term) => HAN_PATTERN.test(term)).flatMap(listPinyinTokens),
    ...profile.categoryIds.map(toCategoryToken),
  ]);
  return {
    searchTokens: Array.from(tokens, (token) => toLexeme(profile.cityId, token)).join(' '),
    searchText: terms.join(' '),
  };
}
