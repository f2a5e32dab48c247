import { disassemble, getChoseong } from 'es-hangul';

import type { District } from '../../../services/api/districtsApi';

/** Short and former province names, keyed by the first two digits of a district's code. */
const PROVINCE_ALIASES: Partial<Record<string, string[]>> = {
  '11': ['서울', '서울시'],
  '12': [
    '광주',
    '광주광역시',
    '전남',
    '전라남도',
    'Gwangju',
    'Jeonnam',
    'Jeollanam-do',
  ],
  '26': ['부산', '부산시'],
  '27': ['대구', '대구시'],
  '28': ['인천', '인천시'],
  '30': ['대전', '대전시'],
  '31': ['울산', '울산시'],
  '41': ['경기', 'Gyeonggi-do'],
  '43': ['충북', 'Chungbuk'],
  '44': ['충남', 'Chungnam'],
  '47': ['경북', 'Gyeongbuk'],
  '48': ['경남', 'Gyeongnam'],
  '50': ['제주', '제주도', 'Jeju-do'],
  '51': ['강원', '강원도', 'Gangwon-do'],
  '52': ['전북', '전라북도', 'Jeollabuk-do'],
};

const SEPARATOR_PATTERN = /[\s,.·'’‐–—-]+/;
/** The "시" or "-si" of a city that is followed by its ward. */
const CITY_SUFFIX_PATTERN = /(시|-si) /;
const UNIT_SUFFIX_PATTERN = /([시군구]|-(si|gun|gu))$/;
const UNIT_TERMS = ['si', 'gun', 'gu', 'do'];

/** The forms in which a district can be typed. */
interface SearchKeys {
  district: District;
  /** The district's names, and a ward's own, with and without their suffixes. */
  names: string[];
  /** Each name of the province followed by each name of the district. */
  addresses: string[];
}

/** Splits Hangul into letters, so that a partly composed syllable is a prefix of the whole one. */
function splitTerms(text: string): string[] {
  return disassemble(text.normalize('NFC').toLowerCase())
    .split(SEPARATOR_PATTERN)
    .filter(Boolean);
}

/** Returns each text in letters, and each Korean text also as its initial consonants. */
function buildKeys(texts: string[]): string[] {
  const initials = texts
    .filter(text => /^[가-힣 ]+$/.test(text))
    .map(text => getChoseong(text));
  return [
    ...new Set([...texts, ...initials].map(text => splitTerms(text).join(''))),
  ];
}

function getNameVariants(name: string): string[] {
  const wardName = name.slice(name.indexOf(' ') + 1);
  return [name, name.replace(CITY_SUFFIX_PATTERN, ' '), wardName].flatMap(
    variant => [variant, variant.replace(UNIT_SUFFIX_PATTERN, '')],
  );
}

function buildSearchKeys(district: District): SearchKeys {
  const { code, nameKo, nameEn, provinceKo, provinceEn } = district;
  const names = buildKeys([nameKo, nameEn].flatMap(getNameVariants));
  const provinces = buildKeys([
    provinceKo,
    provinceEn,
    ...(PROVINCE_ALIASES[code.slice(0, 2)] ?? []),
  ]);
  const addresses = provinces.flatMap(province =>
    names.map(name => province + name),
  );
  return { district, names, addresses };
}

/** Lower is better. Null is no match. */
function rankMatch(
  { names, addresses }: SearchKeys,
  terms: string[],
): number | null {
  const joinedQuery = terms.join('');
  const keys = [...names, ...addresses];
  if (keys.includes(joinedQuery)) {
    return 0;
  }
  if (names.some(name => name.startsWith(joinedQuery))) {
    return 1;
  }
  if (addresses.some(address => address.startsWith(joinedQuery))) {
    return 2;
  }
  // Terms in another order, as in "Mapo-gu, Seoul".
  const words = terms.filter(term => !UNIT_TERMS.includes(term));
  const hasEveryWord =
    words.length > 0 &&
    words.every(word => keys.some(key => key.startsWith(word)));
  if (!hasEveryWord) {
    return null;
  }
  return words.some(word => names.includes(word)) ? 3 : 4;
}

/** Returns a search function whose results are best first. An empty query matches every district. */
export function createDistrictSearch(
  districts: District[],
): (query: string) => District[] {
  const index = districts.map(buildSearchKeys);
  return function searchDistricts(query) {
    const terms = splitTerms(query);
    return index
      .flatMap(keys => {
        const rank = rankMatch(keys, terms);
        return rank === null ? [] : { district: keys.district, rank };
      })
      .sort((first, second) => first.rank - second.rank)
      .map(({ district }) => district);
  };
}
