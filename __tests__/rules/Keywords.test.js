import fc from 'fast-check';
import {compileKeywords, findKeywords} from '../../src/rules/Keywords';
import {SCHEDULE} from '../../src/rules/Schemas';
import {validate, validateKeyword} from '../../src/rules/Validation';

const find = (keywords, ...fields) =>
  findKeywords(
    compileKeywords(keywords.map(keyword => ({enabled: true, ...keyword}))),
    fields,
    'app.chat',
  ).map(keyword => keyword.text);

describe('matching', () => {
  test('finds just the keywords that stand in one field, in their order', () => {
    const unit = fc.constantFrom(...'aAa.(');
    const word = fc.string({unit, minLength: 1, maxLength: 7});
    fc.assert(
      fc.property(
        fc.array(word, {maxLength: 40}),
        fc.array(fc.string({unit, maxLength: 60, size: 'max'})),
        (words, fields) => {
          const expected = words.filter(text =>
            fields.some(field =>
              field.toLowerCase().includes(text.toLowerCase()),
            ),
          );
          expect(
            find(
              words.map(text => ({text})),
              ...fields,
            ),
          ).toEqual(expected);
        },
      ),
    );
  });

  test.each([
    ['sale', 'SALE!', true],
    ['sale', 'Jerusalem', false],
    ['sale', 'Jerusalem sale', true],
    ['sale', 'sale2', false],
    ['sale', '🔥sale🔥', true],
    ['sale', 'Sale™', true],
    ['sale', 'ℹ️Sale℠', true],
    ['sale', 'The sale’s over', true],
    ['won', 'I won’t be late', false],
    ['sale', 'saleé', false],
    ['sale', '𐐀sale', false],
    ['sale', '今日SALE開催', true],
    ['кот', 'котлета', false],
    ['кот', 'мой кот.', true],
    ['कम', 'कमी', false],
    ['خصم', 'الخصم', false],
    ['特价', '今日特价商品', true],
    ['セール', 'スーパーセール中', true],
    ['ลด', 'ส่วนลดพิเศษ', true],
    ['50%', 'Get 50%off', true],
    ['50%', 'Get 150% more', false],
  ])('the whole word %j in %j: %j', (text, field, isFound) => {
    expect(find([{text, wholeWord: true}], field)).toEqual(
      isFound ? [text] : [],
    );
  });

  test('a word for chosen apps takes the place of the same word for all', () => {
    const everywhere = {text: 'offer'};
    const only = packageName => ({text: 'OFFER', packages: [packageName]});
    expect(find([everywhere, only('app.chat')], 'Offer')).toEqual(['OFFER']);
    expect(find([everywhere, only('app.mail')], 'Offer')).toEqual(['offer']);
  });

  test('a stored word that folds to nothing matches nothing', () => {
    expect(find([{text: '\u064e'}], 'Hello')).toEqual([]);
  });

  test('skips keywords that are off, or for other apps', () => {
    const keywords = [
      {text: 'a', enabled: false},
      {text: 'b', packages: ['app.shop']},
      {text: 'c', packages: ['app.chat']},
    ];
    expect(find(keywords, 'a b c')).toEqual(['c']);
  });
});

describe('validation', () => {
  const existing = [
    {id: '1', text: 'Straße', packages: null},
    {id: '2', text: 'offer', packages: ['a', 'b']},
  ];
  const check = draft => () => validateKeyword({id: 'new', ...draft}, existing);

  test.each([
    [{text: '   '}, 'Enter a word'],
    [{text: '\u200b\u2060\u0001'}, 'Enter a word'],
    [{text: 'x'.repeat(51)}, '50 characters'],
    [{text: 'STRASSE'}, '“Straße” is already'],
    [{text: '\u064e'}, 'Enter a word'],
    [{text: 'Offer', packages: ['b', 'c']}, 'the same apps'],
    [{text: 'x', packages: []}, 'at least one app'],
  ])('refuses %j', (draft, message) => {
    expect(check(draft)).toThrow(message);
  });

  test.each([
    [{text: '  sale '}, 'sale'],
    [{text: 'Offer'}, 'Offer'],
    [{text: 'Strasse', packages: ['a']}, 'Strasse'],
    [{text: '🔥'.repeat(50)}, '🔥'.repeat(50)],
    [{text: 'offer', packages: ['c']}, 'offer'],
    [{id: '2', text: 'OFFER'}, 'OFFER'],
  ])('accepts %j', (draft, stored) => {
    expect(check(draft)().text).toBe(stored);
  });

  test('stored twins can be switched off, but gain no third', () => {
    const twins = [
      {id: '1', text: '50'},
      {id: '2', text: '۵۰'},
    ];
    expect(validateKeyword({...twins[1], enabled: false}, twins).enabled).toBe(
      false,
    );
    expect(() => validateKeyword({id: '3', text: '٥٠'}, twins)).toThrow(
      'already',
    );
  });

  test.each([
    [{days: 0}, 'at least one day'],
    [{days: 128}, '0 to 127'],
    [{startMinute: 1440}, '0 to 1439'],
    [{endMinute: 1.5}, 'whole number'],
    [{name: 'x'.repeat(41)}, '40 characters'],
  ])('refuses a schedule with %j', (fields, message) => {
    expect(() =>
      validate(SCHEDULE, {
        id: '1',
        startMinute: 0,
        endMinute: 1,
        days: 1,
        ...fields,
      }),
    ).toThrow(message);
  });
});
