import { trimToNull } from '../Utils/text';
import { checkLength, checkRequiredText, checkSecret } from './fieldRules';
import { isValidShortcutUrl, normalizeShortcutUrl } from './shortcutUrl';

export function getKeyFormValues({ label, kind, expiryDate }) {
  return { label, kind, expiryDate, accessKeyId: '', secretValue: '' };
}

export function validateKeyForm(values, isNew) {
  return {
    label: checkRequiredText(values.label, 'Enter a label, such as “prod”.'),
    accessKeyId:
      values.kind === 'accessKey' ? checkLength(values.accessKeyId) : null,
    secretValue:
      isNew && values.secretValue === ''
        ? 'Paste or type the key.'
        : checkSecret(values.secretValue),
  };
}

export function getKeyFields({ label, kind, expiryDate }) {
  return { label: label.trim(), kind, expiryDate };
}

export function getAccountFormValues(account) {
  return {
    role: account.role,
    username: account.username,
    accountId: account.accountId ?? '',
    password: '',
    isPasswordRemoved: false,
    signInMethod: account.signInMethod,
    passkeyLocation: account.passkeyLocation,
    shortcutUrl: account.shortcutUrl ?? '',
  };
}

export function validateAccountForm(values) {
  const isLocationMissing =
    values.signInMethod === 'passkey' && !values.passkeyLocation;
  const isUrlValid =
    values.shortcutUrl.trim() === '' || isValidShortcutUrl(values.shortcutUrl);
  return {
    username: checkRequiredText(
      values.username,
      'Enter the username or email.',
    ),
    accountId: checkLength(values.accountId),
    password: checkSecret(values.password),
    passkeyLocation: isLocationMissing
      ? 'Choose where the passkey is kept.'
      : null,
    shortcutUrl: isUrlValid
      ? null
      : 'Use an https address with no username or password in it.',
  };
}

export function getAccountFields(values) {
  return {
    role: values.role,
    username: values.username.trim(),
    accountId: trimToNull(values.accountId),
    signInMethod: values.signInMethod,
    passkeyLocation:
      values.signInMethod === 'passkey' ? values.passkeyLocation : null,
    shortcutUrl: normalizeShortcutUrl(values.shortcutUrl) || null,
  };
}
