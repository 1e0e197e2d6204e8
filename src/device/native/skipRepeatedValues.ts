type Listener = (value: boolean) => void;

/** Returns a listener that forwards a value only when it has changed. */
export function skipRepeatedValues(
  listener: Listener,
  initialValue?: boolean,
): Listener {
  let previousValue = initialValue;
  return value => {
    if (value !== previousValue) {
      previousValue = value;
      listener(value);
    }
  };
}
