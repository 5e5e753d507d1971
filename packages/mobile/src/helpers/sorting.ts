// Intl.Collator is avoided: on Android each comparison is a call from Hermes into Java.

const PADDED_NUMBER_LENGTH = 12;

/** A key whose code unit order is the order that people expect: "Bus 9" before "Bus 14". */
export function getSortKey(name: string): string {
  return name.toLowerCase().replace(/\d+/g, digits => digits.padStart(PADDED_NUMBER_LENGTH, '0'));
}

export function compareSortKeys(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

export function compareNames(first: string, second: string): number {
  return compareSortKeys(getSortKey(first), getSortKey(second));
}
