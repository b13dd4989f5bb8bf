// The keys of each table are the stored enum values, in display order.
export const CATEGORY_LABELS = {
  dev: 'Developer',
  cloud: 'Cloud',
  media: 'Media',
  productivity: 'Productivity',
  other: 'Other',
};

export const CYCLE_LABELS = {
  weekly: 'Weekly',
  monthly: 'Monthly',
  quarterly: 'Quarterly',
  yearly: 'Yearly',
  custom: 'Custom',
};

export const RENEWAL_MODE_LABELS = { auto: 'Automatic', manual: 'By hand' };

export const STATUS_LABELS = { active: 'Active', cancelled: 'Cancelled' };

export const SECRET_KIND_LABELS = {
  apiKey: 'API key',
  accessKey: 'Access key',
  consolePassword: 'Password',
};

export const ROLE_LABELS = { admin: 'Administrator', user: 'User' };

export const SIGN_IN_METHOD_LABELS = {
  password: 'Password only',
  authenticator: 'Authenticator app',
  sms: 'SMS',
  passkey: 'Passkey',
};

export const PASSKEY_LOCATION_LABELS = {
  platformKeychain: 'Platform keychain',
  thisDevice: 'This phone',
  securityKey: 'Security key',
  other: 'Other',
};

export const SECRET_MASK = '••••••••';
