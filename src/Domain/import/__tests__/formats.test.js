import { MAX_IMPORT_BYTES } from '../../../Constants/limits';
import { FILE_MESSAGES, parseImportFile } from '../parseImportFile';

const parse = text => parseImportFile({ fileName: 'file', text });
const parseJson = value => parse(JSON.stringify(value));
const readFirst = text => parse(text).services[0];

describe('an unusable file', () => {
  it.each([
    ['empty', ' \r\n'],
    ['noRows', 'Name,Price\n'],
    ['notText', 'N\0a\0m\0e\0'],
    ['encrypted', '{"encrypted":true,"data":"2.abc"}'],
    ['damagedJson', '{"items":[{"notes":MARKER'],
    ['unrecognised', 'Dear Sam,\nhello'],
    ['unrecognised', 'Orbit,sam,one,web\nNimbus,sam,MARKER,app'],
    ['unrecognised', 'sep=;\nOrbit;5'],
    ['unrecognised', '{"name":"package"}'],
  ])('gets the "%s" message', (messageName, text) => {
    expect(() => parse(text)).toThrow(new Error(FILE_MESSAGES[messageName]));
  });

  it('is refused when most rows have a stray quote', () => {
    expect(() => parse(`Name,Plan\n${'"A" B,Pro\n'.repeat(200)}`)).toThrow(
      /save it as CSV again/,
    );
  });

  it('is refused over 25 MB', () => {
    expect(() => parse('a'.repeat(MAX_IMPORT_BYTES + 1))).toThrow(/25 MB/);
  });

  it('is refused over 5,000 services', () => {
    expect(() => parse(`Name,Plan\n${'A,Pro\n'.repeat(5001)}`)).toThrow(
      /5,000 services/,
    );
  });
});

describe('AWS', () => {
  it('reads a key file with a byte-order mark, CRLF and no user column', () => {
    expect(
      readFirst(
        '\ufeffAccess key ID,Secret access key\r\nexample-id,example-key\r\n',
      ),
    ).toMatchObject({
      catalogId: 'aws',
      keys: [
        {
          label: 'Access key',
          kind: 'accessKey',
          accessKeyId: 'example-id',
          value: 'example-key',
        },
      ],
    });
  });

  it('reads a console sign-in with its account ID', () => {
    const text =
      'User name,Password,Console sign-in URL\nsam,pw,https://1234.signin.aws.amazon.com/console';

    expect(readFirst(text).accounts).toMatchObject([
      { username: 'sam', password: 'pw', accountId: '1234' },
    ]);
  });

  it('reads each profile of a CLI credentials file', () => {
    const createProfile = name =>
      `[${name}]\naws_access_key_id = id-${name}\naws_secret_access_key = key-${name}\n`;
    const { services } = parse(createProfile('default') + createProfile('ci'));

    expect(services[1].keys).toMatchObject([
      { label: 'ci', accessKeyId: 'id-ci', value: 'key-ci' },
    ]);
  });
});

describe('.env', () => {
  it.each([
    ['K=example-key==', 'example-key=='],
    ['K="example$key"', 'example$key'],
    ['export K = example # comment', 'example'],
    ['K="example#key" # comment', 'example#key'],
    ["K='one\\ntwo'", 'one\\ntwo'],
    ['K="one\\ntwo"', 'one\ntwo'],
    ['K="one\r\ntwo"\r\n', 'one\ntwo'],
    ['K="{"a":1}"', '{"a":1}'],
    ['NAME=example', 'example'],
  ])('reads %j', (text, value) => {
    expect(readFirst(text).keys).toMatchObject([{ value, warning: null }]);
  });

  it.each(['# Service, plan, price\nK=1', 'K=id,name,url,password'])(
    'does not take %j for a table',
    text => {
      expect(parse(text).source).toBe('dotenv');
    },
  );

  it('points out a backslash before a quote', () => {
    expect(readFirst('K="a\\"b"').keys).toMatchObject([
      { value: 'a\\"b', warning: expect.stringContaining('backslash') },
    ]);
  });

  it('points out a value that is cut at #', () => {
    expect(readFirst('K=example#key').keys).toMatchObject([
      { value: 'example', warning: expect.stringContaining('Cut at “#”') },
    ]);
  });

  it('uses the last value of a repeated name, and says so', () => {
    expect(readFirst('K=1\nK=2').keys).toMatchObject([
      { value: '2', warning: expect.stringContaining('more than once') },
    ]);
  });

  it.each(['MARKER', 'B=', 'B="MARKER', 'MARKER==', 'B=-----BEGIN MARKER'])(
    'lists the line %s by number and reads the others',
    line => {
      const result = parse(`A=1\n${line}\nC="3"`);

      expect(result).toMatchObject({
        services: [{ keys: [{ label: 'A' }, { label: 'C' }] }],
        rowErrors: [{ rowNumber: 2 }],
      });
      expect(JSON.stringify(result)).not.toContain('MARKER');
    },
  );
});

describe('Wallos', () => {
  const ROW = {
    Name: 'Sam&#039;s &amp; Co',
    'Payment Cycle': 'Every 2 Weeks',
    Renewal: 'Manual',
    'Paid By': 'Sam',
    Price: '€7.5',
    Active: 'No',
  };

  it.each([
    ['CSV', `${Object.keys(ROW)}\n${Object.values(ROW)}`],
    ['JSON', JSON.stringify([ROW])],
  ])('reads the subscriptions %s', (_format, text) => {
    expect(readFirst(text)).toMatchObject({
      name: "Sam's & Co",
      customDays: 14,
      renewalMode: 'manual',
      price: 750,
      status: 'cancelled',
    });
  });

  it('gives a one-time purchase no recurring price', () => {
    const result = parseJson([
      { ...ROW, 'Payment Cycle': 'One-time', Price: '$99' },
    ]);

    expect(result).toMatchObject({
      questions: [],
      services: [
        { price: null, nextRenewal: null, notes: 'One-time purchase $99' },
      ],
    });
  });

  it('resolves the ids of a data export', () => {
    const { services } = parseJson({
      format: 'wallos-user-data',
      version: 1,
      currencies: [{ id: 7, code: 'JOD' }],
      payment_methods: [{ id: 2, name: 'Cash' }],
      subscriptions: [
        {
          name: 'Orbit',
          price: 1.235,
          currency_id: 7,
          payment_method_id: 2,
          cycle: 3,
          frequency: 2,
          next_payment: '2027-04-30',
          anchor_date: '2026-12-31',
          auto_renew: false,
          notify_days_before: -1,
        },
      ],
    });

    expect(services).toMatchObject([
      {
        price: 1235,
        currency: 'JOD',
        paymentMethod: 'Cash',
        customMonths: 2,
        renewalAnchorDay: 31,
        renewalMode: 'manual',
        reminderDays: null,
      },
    ]);
  });
});
