import catalog from '../../assets/catalog.json';
import brandIcons from '../../assets/generated/brandIcons.json';

const CATEGORIES = ['cloud', 'dev', 'media', 'other', 'productivity'];
const HOST_PATTERN = /^[a-z0-9-]+(\.[a-z0-9-]+)+$/;

const ids = catalog.map(entry => entry.id);
const domains = catalog.flatMap(entry => entry.domains);

function findDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

describe('catalogue', () => {
  it('has at least 170 entries', () => {
    expect(catalog.length).toBeGreaterThanOrEqual(170);
  });

  it('has unique ids', () => {
    expect(findDuplicates(ids)).toEqual([]);
  });

  it('has unique names', () => {
    expect(findDuplicates(catalog.map(entry => entry.name))).toEqual([]);
  });

  it('assigns each domain to one entry', () => {
    expect(findDuplicates(domains)).toEqual([]);
  });

  it('stores domains as lowercase host names', () => {
    expect(domains.filter(domain => !HOST_PATTERN.test(domain))).toEqual([]);
  });

  it('uses exactly the categories of a service', () => {
    const categories = new Set(catalog.map(entry => entry.category));

    expect([...categories].sort()).toEqual(CATEGORIES);
  });

  it('marks 12 entries as popular', () => {
    expect(catalog.filter(entry => entry.isPopular)).toHaveLength(12);
  });

  it('lists App Store as an alias of the platform account', () => {
    const entry = catalog.find(({ id }) => id === 'apple');

    expect(entry.aliases).toContain('App Store');
  });
});

describe('brand icons', () => {
  it('contains catalogue ids only', () => {
    expect(ids).toEqual(expect.arrayContaining(Object.keys(brandIcons)));
  });

  it('has a hex color and an SVG path for each icon', () => {
    for (const icon of Object.values(brandIcons)) {
      expect(icon).toEqual({
        color: expect.stringMatching(/^#[0-9A-F]{6}$/),
        path: expect.stringMatching(/^m/i),
      });
    }
  });
});
