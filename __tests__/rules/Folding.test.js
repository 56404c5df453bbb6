import fc from 'fast-check';
import {foldText} from '../../src/rules/Folding';
import {
  excerpt,
  highlight,
  keywordMatcher,
  searchMatcher,
} from '../../src/rules/Highlights';

const anyText = fc.string({unit: 'grapheme'});
const hits = parts => parts.filter(part => part.isHit).map(part => part.text);

describe('folding', () => {
  test.each([
    ['indirim', 'İNDİRİM'],
    ['ıslak', 'ISLAK'],
    ['strasse', 'Straße'],
    ['straße', 'STRAẞE'],
    ['προσφοράς', 'ΠΡΟΣΦΟΡΆΣ'],
    ['sale', 's\u200ba\u00adl\u2060e\ufe0f'],
    ['sale', '𝐒𝐚𝐥𝐞'],
    ['sale', 'ＳＡＬＥ'],
    ['sale', 'Ⓢⓐⓛⓔ'],
    ['sale', '🆂🅰🅻🅴'],
    ['sale', 'ꜱᴀʟᴇ'],
    ['sale', 'S\u0332A\u0332L\u0332E\u0332'],
    ['خصم', 'خـــصـــم'],
    ['تخفیف', 'تخفيف'],
    ['کد', 'كد'],
    ['اعلان', 'إعلان'],
    ['اخر', 'آخر'],
    ['خصم', 'خَصْمٌ'],
    ['50', '۵۰'],
    ['50', '٥٠'],
    ['1990', '१९९०'],
    ['78', '๗๘'],
    ['ऑफर', 'ऑफ\u093cर'],
    ['ऑफर', 'ऑ\u095eर'],
    ['न', '\u0929'],
    ['แจก', 'เเจก'],
    ['1/2', '½'],
    ['50% off', ' 50%\u00a0\u3000\n off '],
    ['a b', 'a \u200b b'],
    ['café', 'cafe\u0301'],
    ['don\'t "miss"', 'Don’t “miss”'],
    ['half-price', 'half\u2011price'],
  ])('%j is typed for %j', (typed, shown) => {
    expect(foldText(shown)).toBe(foldText(typed));
    expect(
      hits(highlight(`(${shown.trim()})`, keywordMatcher({text: typed}))),
    ).toEqual([shown.trim()]);
  });

  test.each([
    ['cafe', 'café'],
    ['ma', 'má'],
    ['и', 'й'],
    ['เก', 'แก'],
    ['कम', 'काम'],
  ])('%j does not match %j', (typed, shown) => {
    expect(foldText(shown)).not.toContain(foldText(typed));
  });

  test('it is stable, ignores composition and gives one line', () => {
    fc.assert(
      fc.property(anyText, text => {
        const folded = foldText(text);
        expect(foldText(folded)).toBe(folded);
        expect(foldText(text.normalize('NFD'))).toBe(folded);
        expect(folded).not.toContain('\n');
      }),
    );
  });
});

describe('highlights', () => {
  test('the parts always add up to the text', () => {
    fc.assert(
      fc.property(anyText, anyText, anyText, (before, term, rest) => {
        const text = before + term + rest;
        expect(
          highlight(text, keywordMatcher({text: term}))
            .map(part => part.text)
            .join(''),
        ).toBe(text);
      }),
    );
  });

  test('a whole word is marked only where it stands alone', () => {
    expect(
      hits(
        highlight(
          'Jerusalem SALE, sale',
          keywordMatcher({text: 'sale', wholeWord: true}),
        ),
      ),
    ).toEqual(['SALE', 'sale']);
  });

  test('a search marks each of its words, with their accents', () => {
    expect(
      hits(highlight('José at the café', searchMatcher('cafe jose'))),
    ).toEqual(['José', 'café']);
  });

  test('the excerpt is the matching line, from just before the match', () => {
    const entry = {
      text: 'Two new',
      lines: ['Lunch?', 'A very long preamble and then your invoice at last'],
      messages: [],
    };
    const line = query =>
      excerpt(entry, query)
        .map(part => part.text)
        .join('');
    expect(line(searchMatcher('invoice'))).toBe(
      '…and then your invoice at last',
    );
    expect(line(searchMatcher(''))).toBe('Two new');
    Object.assign(entry, {
      title: 'Crew',
      messages: [{sender: 'Sam', text: entry.lines[1]}],
    });
    expect(line(searchMatcher('invoice'))).toBe(
      'Sam: …and then your invoice at last',
    );
  });
});
