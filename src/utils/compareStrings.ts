/** Orders by code unit. On Hermes, `localeCompare` is a slow native call. */
export function compareStrings(first: string, second: string): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}
