import fc from 'fast-check';
import { applyMaskedEdit, maskSecret } from '../secretMask';

const textArbitrary = fc.string({ unit: 'grapheme' });

describe('editing a masked secret', () => {
  it('appends typed text with identical code points', () => {
    fc.assert(
      fc.property(textArbitrary, textArbitrary, (value, typedText) => {
        expect(applyMaskedEdit(value, maskSecret(value) + typedText)).toBe(
          value + typedText,
        );
      }),
      { seed: 1 },
    );
  });

  it('replaces the value when everything was selected', () => {
    expect(applyMaskedEdit('old', 'new')).toBe('new');
  });

  it('deletes a whole code point', () => {
    expect(applyMaskedEdit('a🔑', maskSecret('a'))).toBe('a');
  });

  it('does not repeat a character when the input is a keystroke ahead of the mask', () => {
    expect(applyMaskedEdit('abc', `${maskSecret('ab')}cd`)).toBe('abcd');
  });
});
