import {
  MAX_CREDENTIAL_COUNT,
  MAX_SERVICE_COUNT,
} from '../../Constants/limits';
import { UserError } from '../../Utils/errors';
import { formatInteger } from '../../Utils/text';
import { selectCredentialCount, selectServices } from '../selectors/records';
import { selectIsLocked } from '../selectors/session';

export function assertUnlocked(state) {
  if (selectIsLocked(state)) {
    throw new UserError('Unlock Renewkey first.');
  }
}

/** The counts are those of the records about to be added. */
export function assertCapacity(
  state,
  { serviceCount = 0, credentialCount = 0 },
) {
  if (
    serviceCount > 0 &&
    selectServices(state).length + serviceCount > MAX_SERVICE_COUNT
  ) {
    throw new UserError(
      `Renewkey holds up to ${formatInteger(MAX_SERVICE_COUNT)} services. Delete some first.`,
    );
  }
  if (
    credentialCount > 0 &&
    selectCredentialCount(state) + credentialCount > MAX_CREDENTIAL_COUNT
  ) {
    throw new UserError(
      `Renewkey holds up to ${formatInteger(MAX_CREDENTIAL_COUNT)} keys and accounts. Delete some first.`,
    );
  }
}
