import { readFileSync } from 'node:fs';

import { createDistrictSearch } from './districtSearch';

const districts = readFileSync(
  'server/chorong/clinics/data/districts.csv',
  'utf8',
)
  .trim()
  .split('\n')
  .slice(1)
  .map(line => {
    const [code, , provinceKo, provinceEn, nameKo, nameEn] = line.split(',');
    return { code, provinceKo, provinceEn, nameKo, nameEn };
  });
const searchDistricts = createDistrictSearch(districts);

function searchAddresses(query) {
  return searchDistricts(query).map(
    ({ provinceEn, nameEn }) => `${provinceEn} ${nameEn}`,
  );
}

test.each([
  ...[
    '마포',
    '마포구',
    '마포 구',
    '서울 마포',
    '서울마포',
    '서울시 마포구',
    '마포구 서울',
    '마ㅍ',
    '맢',
    '마폭',
    'ㅅㅇ ㅁㅍ',
    '마포'.normalize('NFD'),
  ],
  ...[
    'mapo',
    ' MAPO-GU ',
    'mapo gu',
    'mapogu',
    'Ma-po',
    'seoul mapo',
    'Mapo-gu, Seoul',
    'seoul 마포',
  ],
])('ranks Mapo-gu first for "%s"', query => {
  expect(searchAddresses(query)[0]).toBe('Seoul Mapo-gu');
});

test.each([
  ['분당', 'Gyeonggi Seongnam-si Bundang-gu'],
  ['성남분당', 'Gyeonggi Seongnam-si Bundang-gu'],
  ['경기도 성남시 분당구', 'Gyeonggi Seongnam-si Bundang-gu'],
  ['Bundang-gu, Seongnam-si, Gyeonggi-do', 'Gyeonggi Seongnam-si Bundang-gu'],
  ['경남 고성', 'Gyeongsangnam-do Goseong-gun'],
  ['강원도 고성군', 'Gangwon Goseong-gun'],
  ['광주 북구', 'Jeonnam-Gwangju Buk-gu'],
  ['busan jung gu', 'Busan Jung-gu'],
  // A Korean keyboard merges ㅂ and ㅅ into one letter.
  ['ㅄㅈㄱ', 'Busan Jung-gu'],
])('ranks the district that "%s" names first', (query, expected) => {
  expect(searchAddresses(query)[0]).toBe(expected);
});

test('finds all the wards of a city', () => {
  expect(searchDistricts('수원')).toHaveLength(4);
});

test('finds all the districts of a province', () => {
  expect(searchDistricts('Seoul')).toHaveLength(25);
});

test('ranks every district first for its own address', () => {
  const misranked = districts.filter(
    district =>
      searchDistricts(`${district.provinceKo} ${district.nameKo}`)[0] !==
        district ||
      searchDistricts(`${district.nameEn}, ${district.provinceEn}`)[0] !==
        district,
  );

  expect(misranked).toEqual([]);
});

test.each(['', ' - '])('lists all 256 districts for "%s"', query => {
  expect(searchDistricts(query)).toHaveLength(256);
});

test.each(['Atlantis', '부산 마포', '(.*', '🦉'])(
  'finds nothing for "%s"',
  query => {
    expect(searchDistricts(query)).toEqual([]);
  },
);
