import { findGlyphs } from '../../../scripts/findGlyphs';
import glyphs from '../../assets/generated/glyphs.json';

describe('the generated icon names', () => {
  it('include every icon that the source names (otherwise run `npm run generate`)', () => {
    expect(glyphs).toMatchObject(findGlyphs());
  });
});
