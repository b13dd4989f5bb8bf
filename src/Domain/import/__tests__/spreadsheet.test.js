import { parseImportFile } from '../parseImportFile';

const parse = (text, answers) =>
  parseImportFile({ fileName: 'file.csv', text, answers });
const getQuestionIds = text => parse(text).questions.map(({ id }) => id);

/** Parses one row with a name and `cells`, which maps column titles to text. */
function parseRow(cells, answers) {
  const row = { Name: 'Nimbus', ...cells };
  return parse(
    [Object.keys(row).join('\t'), Object.values(row).join('\t')].join('\n'),
    answers,
  );
}
const readRow = (cells, answers) => parseRow(cells, answers).services[0];

const SHEET = [
  'Service,Price,Currency,Billing,Next renewal',
  'Nimbus,1234.50,USD,annual,2027-03-24',
  'Café Logs,9.99,EUR,every 2 months,2027-04-03',
].join('\n');

describe('a spreadsheet saved another way', () => {
  const getValues = text =>
    parse(text).services.map(({ rowNumber, ...service }) => service);
  const withSemicolons = SHEET.replaceAll(',', ';');

  it.each([
    ['semicolons', withSemicolons],
    ['tabs', SHEET.replaceAll(',', '\t')],
    ['decimal commas', withSemicolons.replaceAll('.', ',')],
    ['grouped digits', withSemicolons.replace('1234.50', '1 234,50')],
    [
      'other letter case',
      SHEET.replace(/^.*|annual/g, text => text.toUpperCase()).replace(
        'USD',
        'usd',
      ),
    ],
    ['day-first dates', SHEET.replace(/(\d{4})-(\d\d)-(\d\d)/g, '$3.$2.$1')],
    ['month-first dates', SHEET.replace(/20(\d\d)-(\d\d)-(\d\d)/g, '$2/$3/$1')],
    ['a title row', `My subscriptions, 2027\n\n${SHEET}`],
    ['a separator hint', `sep=;\n${withSemicolons}`],
    ['empty rows', SHEET.replaceAll('\n', '\n,,,,\n\n')],
    ['a repeated header', `${SHEET}\n${SHEET.split('\n')[0]}`],
    [
      'Windows line ends and a byte-order mark',
      `\ufeff${SHEET.replaceAll('\n', '\r\n')}\r\n`,
    ],
    ['classic Mac line ends', SHEET.replaceAll('\n', '\r')],
  ])('gives the same services with %s', (_change, text) => {
    expect(getValues(text)).toEqual(getValues(SHEET));
    expect(parse(text)).toMatchObject({ questions: [], rowErrors: [] });
  });

  it('gives one service for a header, one row and an empty line', () => {
    expect(parse('Name,Plan\nNimbus,Pro\n\n').services).toHaveLength(1);
  });
});

describe('a spreadsheet in another language', () => {
  it.each([
    [
      'German',
      'Name;Preis;Intervall;Nächste Zahlung\nNimbus;12,00 €;jährlich;24. März 2027',
    ],
    [
      'French',
      'Nom;Prix;Fréquence;Prochain paiement\nNimbus;12,00 €;annuel;24-mars-27',
    ],
    [
      'Japanese',
      'サービス名,料金,支払い周期,次回更新日\nNimbus,1200円,毎年,2027年3月24日',
    ],
  ])('reads a %s sheet', (_language, text) => {
    expect(parse(text).services).toMatchObject([
      {
        name: 'Nimbus',
        price: 1200,
        cycle: 'yearly',
        nextRenewal: '2027-03-24',
      },
    ]);
  });

  it.each([
    ['WAHR', 'auto'],
    ['FAUX', 'manual'],
  ])('reads the boolean %s', (text, renewalMode) => {
    expect(readRow({ 'Auto-renew': text }).renewalMode).toBe(renewalMode);
  });
});

describe('a year of two digits', () => {
  beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-10T12:00Z') }));
  afterEach(() => jest.useRealTimers());

  it('asks about 27/03/04', () => {
    expect(getQuestionIds('Name,Due\nA,27/03/04')).toEqual(['yearOrder']);
  });

  it.each([
    ['yearFirst', '2027-03-04'],
    ['dayFirst', '2004-03-27'],
  ])('reads 27/03/04 as answered, %s', (yearOrder, date) => {
    expect(readRow({ Due: '27/03/04' }, { yearOrder }).nextRenewal).toBe(date);
  });

  it('asks nothing about 24/01/27', () => {
    expect(getQuestionIds('Name,Due\nA,24/01/27')).toEqual([]);
  });
});

describe('totals', () => {
  it.each(['Streaming total', 'TOTAL (USD)', 'Average', 'Summe', '合計'])(
    'leaves out the row %s',
    Name => {
      expect(parseRow({ Name, Price: '€5' }).services).toEqual([]);
    },
  );

  it('keeps a service with "total" in its name and a cycle', () => {
    expect(readRow({ Name: 'Total Wireless', Cycle: 'monthly' }).name).toBe(
      'Total Wireless',
    );
  });
});

describe('prices', () => {
  it.each([
    ['€14,99', 1499, 'EUR'],
    ['1.234,50 €', 123450, 'EUR'],
    ['£5', 500, 'GBP'],
    ['R$19.99', 1999, 'BRL'],
    ['CHF 12.-', 1200, 'CHF'],
    ['SFr. 12.–', 1200, 'CHF'],
    [' $-   ', 0, 'USD'],
    ['$5 CAD', 500, 'CAD'],
    ['3,000 JPY', 3000, 'JPY'],
    ['€.99', 99, 'EUR'],
    ['１４．９９ EUR', 1499, 'EUR'],
    ['Free', 0, 'USD'],
    ['n/a', null, 'USD'],
  ])('reads %s without a question', (text, price, currency) => {
    expect(parseRow({ Price: text, Cycle: 'monthly' })).toMatchObject({
      services: [{ price, currency }],
      questions: [],
    });
  });

  it.each(['-5', '(5)', 'abc', '1e9', '5-10', '€9.999,999'])(
    'rejects the row of %s',
    text => {
      expect(parseRow({ Price: text, Currency: 'EUR' }).rowErrors).toHaveLength(
        1,
      );
    },
  );

  it('takes the currency from the column title', () => {
    expect(readRow({ 'Price (CAD)': '$5' }).currency).toBe('CAD');
  });

  it('rejects a symbol that contradicts the currency column', () => {
    expect(
      parseRow({ Price: '€5', Currency: 'USD' }).rowErrors[0].message,
    ).toMatch(/disagree/);
  });

  it.each([
    [{ Price: '€5/yr' }, 'yearly'],
    [{ Price: '€5 per week' }, 'weekly'],
    [{ 'Annual cost': '€5' }, 'yearly'],
    [{ 'Cost (monthly)': '', 'Cost (yearly)': '€5' }, 'yearly'],
  ])('takes the cycle from %j', (cells, cycle) => {
    expect(parseRow(cells)).toMatchObject({
      services: [{ cycle, price: 500 }],
      questions: [],
    });
  });

  it('rejects a monthly cost on a yearly cycle', () => {
    expect(
      parseRow({ 'Monthly cost': '€5', Cycle: 'yearly' }).services,
    ).toEqual([]);
  });
});

describe('questions', () => {
  it('asks once for a symbol that several currencies use', () => {
    expect(
      getQuestionIds('Name,Price,Cycle\nA,$5,monthly\nB,$6,monthly'),
    ).toEqual(['currency:$']);
  });

  it('reads the price in the answered currency', () => {
    expect(readRow({ Price: '¥30' }, { 'currency:¥': 'CNY' })).toMatchObject({
      currency: 'CNY',
      price: 3000,
    });
  });

  it('asks for the currency and the cycle of a bare price', () => {
    expect(getQuestionIds('Name,Price\nA,5')).toEqual(['currency:', 'cycle']);
  });

  it.each([
    ['dayFirst', '2027-04-03'],
    ['monthFirst', '2027-03-04'],
  ])('reads 03/04/2027 as answered, %s', (dateOrder, date) => {
    expect(readRow({ Due: '03/04/2027' }, { dateOrder }).nextRenewal).toBe(
      date,
    );
  });

  it.each([
    ['no date settles the order', 'A,03/04/2027'],
    [
      'the dates disagree on the order',
      'A,03/04/2027\nB,25/04/2027\nC,04/25/2027',
    ],
  ])('asks when %s', (_condition, rows) => {
    expect(getQuestionIds(`Name,Due\n${rows}`)).toEqual(['dateOrder']);
  });

  it('asks what 1,200 means when no other price has decimals', () => {
    expect(getQuestionIds('Name;Price;Cycle\nA;1,200 EUR;yearly')).toEqual([
      'decimalSeparator',
    ]);
  });

  it.each([
    ['.', 120000],
    [',', 120],
  ])(
    'reads 1,200 with the decimal separator "%s"',
    (decimalSeparator, price) => {
      expect(readRow({ Price: '1,200 EUR' }, { decimalSeparator }).price).toBe(
        price,
      );
    },
  );
});

describe('dates and cycles', () => {
  it.each([
    '2027/3/31',
    '20270331',
    '31 Mar 2027',
    'March 31st, 2027',
    'Wed, 31-Mar-27',
    '2027-03-31T23:30:00Z',
    '3/31/2027 12:00 AM',
    '46477',
  ])('reads the date %s', text => {
    expect(readRow({ Due: text })).toMatchObject({
      nextRenewal: '2027-03-31',
      renewalAnchorDay: 31,
    });
  });

  it.each(['2027-02-30', 'March 2027', '15 Jan', 'soon'])(
    'rejects the date %s',
    text => {
      expect(parseRow({ Due: text }).services).toEqual([]);
    },
  );

  it.each([
    ['Annually', { cycle: 'yearly' }],
    ['every 3 months', { cycle: 'quarterly' }],
    ['Every two years', { cycle: 'custom', customMonths: 24 }],
    ['fortnightly', { cycle: 'custom', customDays: 14 }],
    ['Daily', { cycle: 'custom', customDays: 1 }],
  ])('reads the cycle %s', (text, expected) => {
    expect(readRow({ Cycle: text })).toMatchObject(expected);
  });

  it.each(['bimonthly', '1.5 months', 'every 5 years', 'every 0 days'])(
    'rejects the cycle %s',
    text => {
      expect(parseRow({ Cycle: text }).services).toEqual([]);
    },
  );

  it.each([
    ['Manual', { renewalMode: 'manual' }],
    ['2027-05-01', { nextRenewal: '2027-05-01' }],
    ['Yearly', { cycle: 'yearly' }],
  ])('reads "%s" in a column named Renewal', (text, expected) => {
    expect(readRow({ Renewal: text })).toMatchObject(expected);
  });
});

describe('rows that cannot be read', () => {
  it.each([
    ['a bad price', 'B,MARKER'],
    ['no name', ',€5'],
    ['more cells than the header', 'B,€5,MARKER'],
    ['an unclosed quote', 'B,"MARKER'],
    ['only a rule', '-----,'],
    ['the next line of an unquoted key', 'MARKER'],
    ['a total', 'Total,€10'],
  ])(
    'lists a row with %s by number, without its text, and reads the others',
    (_cause, row) => {
      const { services, rowErrors } = parse(
        `Name,Price\nA,€5\n\n${row}\nC,"€5"`,
      );

      expect(services.map(({ name }) => name)).toEqual(['A', 'C']);
      expect(rowErrors).toEqual([
        { rowNumber: 4, message: expect.not.stringContaining('MARKER') },
      ]);
    },
  );
});

describe('other columns', () => {
  it.each(['Password', 'API key', 'Access token', 'Notes (password)'])(
    'turns "%s" into a key, not a note',
    title => {
      expect(readRow({ Plan: 'Pro', [title]: 'example-key' })).toMatchObject({
        notes: null,
        keys: [{ value: 'example-key' }],
      });
    },
  );

  it('joins a username and a password into an account', () => {
    expect(
      readRow({ Plan: 'Pro', Login: 'sam', Password: 'example' }).accounts,
    ).toMatchObject([{ username: 'sam', password: 'example' }]);
  });

  it('reports a filled column that has no title', () => {
    expect(parse('Name,Plan,,\nA,Pro,,text').ignoredColumns).toEqual([
      'column 4',
    ]);
  });

  it('takes the renewal date from an expiry column', () => {
    expect(readRow({ Expires: '2027-05-01' }).nextRenewal).toBe('2027-05-01');
  });

  it.each(['Owner', '2FA secret'])('leaves out "%s" and reports it', title => {
    const result = parseRow({ Plan: 'Pro', [title]: 'MARKER' });

    expect(result.ignoredColumns).toEqual([title]);
    expect(JSON.stringify(result)).not.toContain('MARKER');
  });

  it.each([
    ['ChatGPT Plus', 'openai'],
    ['Domains', null],
  ])('matches %s to the catalogue entry %s', (Name, catalogId) => {
    expect(readRow({ Name, Plan: 'Pro' })).toMatchObject({
      name: Name,
      catalogId,
    });
  });
});
