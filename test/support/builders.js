import {
  createAccount,
  createSecretRef,
  createService,
} from '../../src/Domain/records';
import { serializeSecretItem } from '../../src/Domain/secretItem';

const OLD_TIMESTAMP = '2020-01-01T12:00:00.000Z';

export function buildService(fields) {
  return createService({
    name: 'Nimbus',
    price: 1000,
    renewalAnchorDay: fields?.nextRenewal
      ? Number(fields.nextRenewal.slice(8))
      : null,
    createdAt: OLD_TIMESTAMP,
    updatedAt: OLD_TIMESTAMP,
    ...fields,
  });
}

export function buildKey(service, fields) {
  return createSecretRef({
    serviceId: service.id,
    label: 'prod',
    secretUpdatedAt: OLD_TIMESTAMP,
    updatedAt: OLD_TIMESTAMP,
    ...fields,
  });
}

export function buildAccount(service, fields) {
  return createAccount({
    serviceId: service.id,
    username: 'admin@example.com',
    updatedAt: OLD_TIMESTAMP,
    ...fields,
  });
}

/** A `[key, text]` entry for the `keychainItems` of a seed. */
export function buildKeychainItem(secretRef, value, fields) {
  return [
    secretRef.keychainKey,
    serializeSecretItem({
      value,
      secretUpdatedAt: secretRef.secretUpdatedAt,
      ...fields,
    }),
  ];
}

export const KEY_VALUE = 'example-key-1';
export const PASSWORD = 'example-password-1';

/** A service with the key "prod" and one account with a password, and the `seed` that stores them. */
export function buildCard({
  service: serviceFields,
  key: keyFields,
  account: accountFields,
} = {}) {
  const service = buildService(serviceFields);
  const key = buildKey(service, keyFields);
  const passwordRef = buildKey(service, {
    kind: 'consolePassword',
    label: 'admin@example.com',
  });
  const account = buildAccount(service, {
    passwordRefId: passwordRef.id,
    ...accountFields,
  });
  const seed = {
    records: {
      services: [service],
      secretRefs: [key, passwordRef],
      accounts: [account],
    },
    keychainItems: [
      buildKeychainItem(key, KEY_VALUE),
      buildKeychainItem(passwordRef, PASSWORD),
    ],
  };
  return { service, key, passwordRef, account, seed };
}
