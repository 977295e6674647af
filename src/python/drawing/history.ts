/** The successive values of a property, each with the command count from which it applies. */
export interface History<Value> {
  commandCounts: number[];
  values: Value[];
}

/** Returns how many of `sortedValues` are at most `limit`. */
export function countUpTo(sortedValues: number[], limit: number): number {
  let low = 0;
  let high = sortedValues.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((sortedValues[middle] ?? Infinity) <= limit) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function createHistory<Value>(): History<Value> {
  return { commandCounts: [], values: [] };
}

export function recordValue<Value>(
  history: History<Value>,
  commandCount: number,
  value: Value,
): void {
  history.commandCounts.push(commandCount);
  history.values.push(value);
}

export function getValueAt<Value>(
  history: History<Value>,
  commandCount: number,
): Value | undefined {
  return history.values[countUpTo(history.commandCounts, commandCount) - 1];
}
