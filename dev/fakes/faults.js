/** Throws while the flag `operation` of a fake's `faults` is set. */
export function assertNoFault(faults, operation) {
  if (faults[operation]) {
    throw new Error(`The fake's ${operation} fault is set.`);
  }
}
