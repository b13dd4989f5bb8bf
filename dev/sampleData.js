import catalog from '../src/assets/catalog.json';
import { addDays, getDayOfMonth } from '../src/Domain/dates';
import {
  createAccount,
  createSecretRef,
  createService,
} from '../src/Domain/records';
import { serializeSecretItem } from '../src/Domain/secretItem';

const PLANS = [
  'Pro',
  'Team',
  'Starter',
  'Business',
  'Plus',
  'Individual',
  null,
];
const MONTHLY_PRICES = [299, 500, 799, 999, 1200, 1500, 2000, 2600, 4900];
const CURRENCIES = ['USD', 'USD', 'USD', 'USD', 'USD', 'EUR', 'EUR', 'JPY'];
const PAYMENT_METHODS = [
  'Visa 4242',
  'Visa 4242',
  'Mastercard 4444',
  'PayPal',
  null,
];
const KEY_LABELS = [
  'prod',
  'staging',
  'CI token',
  'terraform',
  'deploy',
  'webhooks',
  'local dev',
];
const PROJECT_NAMES = [
  'Shop',
  'Blog',
  'Labs',
  'Staging',
  'Studio',
  'Archive',
  'Docs',
  'Mobile',
  'Data',
  'Ops',
];
const CYCLES = [
  ...Array(6).fill({ cycle: 'monthly', days: 28, priceFactor: 1 }),
  ...Array(4).fill({ cycle: 'yearly', days: 360, priceFactor: 10 }),
  { cycle: 'quarterly', days: 89, priceFactor: 3 },
  { cycle: 'weekly', days: 7, priceFactor: 0.25 },
];
const OVERDUE_SERVICE_INDEX = 3;
const SORTED_CATALOG = [
  ...catalog.filter(entry => entry.isPopular),
  ...catalog.filter(entry => !entry.isPopular),
];

// A Park–Miller generator, so that the same seed gives the same data.
function createRandom(seed) {
  let state = seed;
  function getInteger(limit) {
    state = (state * 48271) % 2147483647;
    return state % limit;
  }
  const getHex = length =>
    Array.from({ length }, () => getInteger(16).toString(16)).join('');
  return {
    getInteger,
    getHex,
    pickItem: items => items[getInteger(items.length)],
    createId: () => [8, 4, 4, 4, 12].map(getHex).join('-'),
  };
}

function getTimestamp(date) {
  return `${date}T12:00:00.000Z`;
}

function getServiceName(entry, round) {
  const projectName = PROJECT_NAMES[round - 1] ?? `Client ${round}`;
  return round === 0 ? entry.name : `${entry.name} ${projectName}`;
}

function createSampleService(index, random, today) {
  const entry = SORTED_CATALOG[index % SORTED_CATALOG.length];
  const { cycle, days, priceFactor } = random.pickItem(CYCLES);
  const currency = index === 0 ? 'USD' : random.pickItem(CURRENCIES);
  const price = Math.round(random.pickItem(MONTHLY_PRICES) * priceFactor);
  const isManual = index % 8 === OVERDUE_SERVICE_INDEX;
  // Half of the auto plans were last saved years ago.
  const isLapsed = !isManual && index % 2 === 1;
  const dayOffset =
    index === OVERDUE_SERVICE_INDEX
      ? -2
      : 1 + random.getInteger(days) - (isLapsed ? 1100 : 0);
  const nextRenewal = addDays(today, dayOffset);
  const timestamp = getTimestamp(addDays(today, -1200));
  const oldTerms = {
    price: Math.round(price * 0.8),
    currency,
    cycle,
    customMonths: null,
    customDays: null,
  };
  return createService({
    id: random.createId(),
    name: getServiceName(entry, Math.floor(index / SORTED_CATALOG.length)),
    catalogId: entry.id,
    category: entry.category,
    plan: random.pickItem(PLANS),
    price,
    currency,
    cycle,
    nextRenewal,
    renewalAnchorDay: getDayOfMonth(nextRenewal),
    renewalMode: isManual ? 'manual' : 'auto',
    trialEndDate: index % 40 === 6 ? nextRenewal : null,
    cancellationNoticeDays: cycle === 'yearly' && index % 4 === 0 ? 30 : null,
    paymentMethod: random.pickItem(PAYMENT_METHODS),
    notes: index % 5 === 2 ? 'Covers the shop and the blog.' : null,
    status: index % 24 === 11 ? 'cancelled' : 'active',
    priceHistory:
      index % 9 === 2 ? [{ ...oldTerms, endDate: addDays(today, -90) }] : [],
    createdAt: timestamp,
    updatedAt: timestamp,
  });
}

/** Services with 2.5 keys and one account each, and the `[key, text]` keychain items of their secrets. */
export function createSampleData(serviceCount, today, seed = 20) {
  const random = createRandom(seed);
  const records = { services: [], secretRefs: [], accounts: [] };
  const keychainItems = [];

  function addSecret(fields) {
    const timestamp = getTimestamp(addDays(today, -1 - random.getInteger(400)));
    const secretRef = createSecretRef({
      id: random.createId(),
      secretUpdatedAt: timestamp,
      updatedAt: timestamp,
      ...fields,
    });
    const accessKeyId =
      fields.kind === 'accessKey'
        ? `EXAMPLE${random.getHex(12).toUpperCase()}`
        : null;
    const item = {
      value: `example_${random.getHex(24)}`,
      secretUpdatedAt: timestamp,
      accessKeyId,
    };
    records.secretRefs.push(secretRef);
    keychainItems.push([secretRef.keychainKey, serializeSecretItem(item)]);
    return secretRef;
  }

  for (let index = 0; index < serviceCount; index += 1) {
    const service = createSampleService(index, random, today);
    const serviceId = service.id;
    records.services.push(service);
    for (let keyIndex = 0; keyIndex < 2 + (index % 2); keyIndex += 1) {
      addSecret({
        serviceId,
        label: KEY_LABELS[keyIndex === 0 ? 0 : 1 + ((index + keyIndex) % 6)],
        kind: random.getInteger(5) === 0 ? 'accessKey' : 'apiKey',
        expiryDate:
          random.getInteger(8) === 0
            ? addDays(today, random.getInteger(240) - 10)
            : null,
      });
    }
    const role = index % 3 === 1 ? 'user' : 'admin';
    const username = role === 'admin' ? 'admin@example.com' : 'dev@example.com';
    const signInMethod = random.pickItem([
      'password',
      'authenticator',
      'authenticator',
      'sms',
      'passkey',
    ]);
    records.accounts.push(
      createAccount({
        id: random.createId(),
        serviceId,
        role,
        username,
        accountId:
          index % 2 === 0
            ? `${1000 + random.getInteger(9000)}-${1000 + random.getInteger(9000)}`
            : null,
        passwordRefId: addSecret({
          serviceId,
          label: username,
          kind: 'consolePassword',
        }).id,
        signInMethod,
        passkeyLocation: signInMethod === 'passkey' ? 'securityKey' : null,
        shortcutUrl: `https://${service.catalogId}.example/login`,
        updatedAt: service.updatedAt,
      }),
    );
  }
  return { records, keychainItems };
}
