const ERROR_CODE_PATTERN = /^E_[A-Z_]+$/;

export function createAdapterError(operationName, code) {
  const error = new Error(`${operationName} failed with code ${code}`);
  error.code = code;
  return error;
}

// A library's message or cause can quote its arguments, so only the code is kept.
export async function runOperation(operationName, operation) {
  try {
    return await operation();
  } catch (error) {
    const code = ERROR_CODE_PATTERN.test(error?.code)
      ? error.code
      : 'E_UNKNOWN';
    throw createAdapterError(operationName, code);
  }
}
