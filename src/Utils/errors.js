/** An error whose message is written for the user and holds no secret. */
export class UserError extends Error {
  /** @param {string} [fieldName] The form field that shows the message. */
  constructor(message, fieldName) {
    super(message);
    this.name = 'UserError';
    this.fieldName = fieldName;
  }
}

/** The message of any other error can quote its input, so it is never shown. */
export function getUserMessage(error) {
  return error instanceof UserError
    ? error.message
    : 'Something went wrong. Try again.';
}
