/** Names that the `countries-list` package lacks: it has one native name for each country. */

/** Shown in place of the package's, which is English, romanised or cut short. */
export const NATIVE_NAMES: Record<string, string> = {
  BD: 'বাংলাদেশ',
  BT: 'འབྲུག་ཡུལ་',
  IL: 'ישראל',
  LK: 'ශ්‍රී ලංකාව',
  MV: 'ދިވެހިރާއްޖެ',
  PK: 'پاکستان',
  TF: 'Terres australes françaises',
};

/** Found by search only: names in a country's other languages, and everyday ones. */
export const OTHER_NAMES: Record<string, string[]> = {
  AT: ['Oesterreich'],
  BE: ['Belgique', 'Belgien'],
  CH: ['Suisse', 'Svizzera', 'Svizra'],
  CM: ['Cameroun'],
  CN: ['Zhongguo', 'PRC'],
  CY: ['Kıbrıs'],
  DZ: ['Algérie'],
  EG: ['Misr'],
  ES: ['Espanya', 'Espainia'],
  GB: ['England', 'Scotland', 'Wales', 'Cymru', 'Northern Ireland'],
  GR: ['Hellas', 'Ellada'],
  IN: ['Bharat', 'ভারত', 'இந்தியா'],
  JP: ['Nippon', 'Nihon', 'にほん'],
  KR: ['Korea', '한국'],
  KZ: ['Казахстан'],
  LB: ['Liban'],
  LK: ['இலங்கை'],
  LU: ['Lëtzebuerg', 'Luxemburg'],
  MA: ['Maroc'],
  NL: ['The Netherlands'],
  NO: ['Noreg'],
  NZ: ['Aotearoa'],
  RU: ['Rossiya'],
  SA: ['KSA'],
  SG: ['新加坡', 'Singapura'],
  TN: ['Tunisie'],
  TW: ['台灣', '台湾'],
  UA: ['Ukraina', 'Украина'],
  US: ['Estados Unidos'],
  ZA: ['Suid-Afrika', 'Mzansi'],
};
