const collator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

/** Orders names as people do: "Bus 9" before "Bus 14". */
export function compareNames(first: string, second: string): number {
  return collator.compare(first, second);
}
