import { parseImportFile } from '../parseImportFile';

const parse = text => parseImportFile({ fileName: 'file', text });
const parseJson = value => parse(JSON.stringify(value));
const readFirst = text => parse(text).services[0];

describe('password managers', () => {
  const PASSWORD_CELL = '"one, ""two"" "';

  it.each([
    [
      'Chrome',
      `name,url,username,password,note\nOrbit,https://orbit.example,sam,${PASSWORD_CELL},`,
    ],
    [
      '1Password',
      `Title,Url,Username,Password,OTPAuth,Archived,Notes\nOrbit,https://orbit.example,sam,${PASSWORD_CELL},,false,`,
    ],
    [
      'Apple Passwords',
      `Title,URL,Username,Password,Notes,OTPAuth\nOrbit (sam),https://orbit.example,sam,${PASSWORD_CELL},,`,
    ],
    [
      'Bitwarden',
      `type,name,notes,fields,login_uri,login_username,login_password\r\nlogin,Orbit,,,"https://orbit.example,https://b.example",sam,${PASSWORD_CELL}\r\n`,
    ],
  ])(
    'keeps the comma, quotes and trailing space of a %s password',
    (_source, text) => {
      expect(readFirst(text)).toMatchObject({
        name: 'Orbit',
        keys: [],
        accounts: [
          {
            username: 'sam',
            password: 'one, "two" ',
            shortcutUrl: 'https://orbit.example',
          },
        ],
      });
    },
  );

  it('drops the CR of a row when line ends are mixed', () => {
    const { services } = parse(
      'name,username,password\nA,sam,one\r\nB,sam,two\n',
    );

    expect(services.map(({ accounts }) => accounts[0].password)).toEqual([
      'one',
      'two',
    ]);
  });

  it.each([
    ['Orbit, sam, ab', 'ab'],
    ['Orbit, sam, "a, ""b"", c"', 'a, "b", c'],
    ['"Orbit, Inc", sam," a"', ' a'],
  ])('ignores the spaces after the separators of %s', (row, password) => {
    expect(
      readFirst(`name, username, password\n${row}`).accounts[0].password,
    ).toBe(password);
  });

  it.each(['Due,OTPAuth', 'Expiry date,Password'])(
    'keeps the notes out of the card in a file with the columns %s',
    titles => {
      expect(
        readFirst(`Title,${titles},Notes\nOrbit,2027-01-01,,example-key`).notes,
      ).toBeNull();
    },
  );

  it('uses the email of a login that has no username', () => {
    expect(
      readFirst('name,email,username,password\nOrbit,sam@example.com,,pw')
        .accounts,
    ).toMatchObject([{ username: 'sam@example.com' }]);
  });

  it('reports the columns that it leaves out', () => {
    expect(parse('name,password,cvc\nOrbit,pw,123').ignoredColumns).toEqual([
      'cvc',
    ]);
  });

  it.each(['rootPassword', '2FA recovery codes'])(
    'imports the custom field %s',
    label => {
      expect(
        readFirst(`name,password,fields\nOrbit,,${label}: example`).keys,
      ).toMatchObject([{ label, value: 'example' }]);
    },
  );

  it('keeps a custom field with several lines of JSON whole', () => {
    expect(
      readFirst('name,password,fields\nOrbit,,"Key: {\n  ""a"": 1\n}"').keys,
    ).toMatchObject([{ label: 'Key', value: '{\n  "a": 1\n}' }]);
  });

  it.each([
    ['?reset_token=example', ''],
    ['#access_token=example', ''],
    ['?region=eu', '?region=eu'],
  ])(
    'saves an address ending in %s with the ending %j',
    (suffix, expectedSuffix) => {
      expect(
        readFirst(
          `url,username,password\nhttps://orbit.example/${suffix},sam,pw`,
        ).accounts[0].shortcutUrl,
      ).toBe(`https://orbit.example/${expectedSuffix}`);
    },
  );

  it('turns notes and custom fields into keys', () => {
    const text =
      'name,notes,fields,login_username,login_password\nOrbit,note,"Token: one\ntwo\nAccount ID: 42",sam,pw';

    expect(readFirst(text)).toMatchObject({
      notes: null,
      keys: [{ label: 'Token', value: 'one\ntwo' }, { value: 'note' }],
      accounts: [{ accountId: '42' }],
    });
  });

  it('records an authenticator but imports no seed', () => {
    const service = readFirst(
      'name,username,password,otpauth,notes,fields\nOrbit,sam,pw,MARKER,otpauth://totp/a?secret=MARKER,TOTP: MARKER',
    );

    expect(service.accounts[0].signInMethod).toBe('authenticator');
    expect(JSON.stringify(service)).not.toContain('MARKER');
  });

  it.each([
    'http://orbit.example',
    'android://hash@com.example.orbit/',
    'https://sam:pw@orbit.example',
  ])('saves no shortcut for %s', url => {
    expect(
      readFirst(`name,url,username,password\n,${url},sam,pw`).accounts[0]
        .shortcutUrl,
    ).toBeNull();
  });

  it.each([
    ['console.cloud.google.com', 'Google Cloud'],
    ['github.com.evil.example', 'github.com.evil.example'],
  ])('names the login for %s "%s"', (host, name) => {
    expect(
      readFirst(`name,url,username,password\n${host},https://${host}/,sam,pw`)
        .name,
    ).toBe(name);
  });

  it('rejects only the row whose secret is over 32 KB', () => {
    const result = parse(
      `name,username,password\nA,sam,${'x'.repeat(32769)}\nB,sam,pw`,
    );

    expect(result).toMatchObject({
      services: [{ name: 'B' }],
      rowErrors: [{ rowNumber: 2 }],
    });
  });
});

describe('Bitwarden JSON', () => {
  const readItem = item => parseJson({ items: [{ name: 'Orbit', ...item }] });

  it.each([
    ['a secure note', { type: 2, notes: 'example-key', fields: null }],
    ['an SSH key', { type: 5, sshKey: { privateKey: 'example-key' } }],
    [
      'a hidden field',
      {
        type: 1,
        login: { uris: null },
        fields: [{ name: null, value: 'example-key', type: 1 }],
      },
    ],
  ])('reads %s as a key', (_kind, item) => {
    expect(readItem(item).services[0].keys).toMatchObject([
      { value: 'example-key' },
    ]);
  });

  it('records a passkey but imports none of it', () => {
    const result = readItem({
      login: { username: 'sam', fido2Credentials: [{ keyValue: 'MARKER' }] },
    });

    expect(result.services[0].accounts[0].signInMethod).toBe('passkey');
    expect(JSON.stringify(result)).not.toContain('MARKER');
  });

  it('leaves out a payment card', () => {
    expect(readItem({ type: 3, notes: '1234' }).services).toEqual([]);
  });
});
