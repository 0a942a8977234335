import { expect, it } from 'vitest';
import { fold } from './fold';

it.each([
  [' Crédit-Agricole! ', 'credit agricole'],
  ['What’s App', 'whats app'],
  ['AT&T', 'at t'],
  ['TÜRKİYE İş Bankası', 'turkiye is bankasi'],
  ['Føroya Straße Łódź Azərbaycan', 'foroya strasse lodz azerbaycan'],
  ['Ｎｅｔ\u200bflix™', 'netflix'],
  ['Ελλάδας', 'ελλαδασ'],
  ['Пятёрочка', 'пятерочка'],
  ['الأُردن', 'الاردن'],
  ['ﾄﾞｺﾓ', 'ドコモ'],
])('folds %j to %j', (text, folded) => {
  expect(fold(text)).toBe(folded);
});

it.each(['भारत', 'ทรูมูฟ', 'みずほ', 'ペイペイ', 'ユーチューブ', '카카오톡'])(
  'keeps the marks of %s',
  (word) => {
    expect(fold(word)).toBe(word);
  },
);
