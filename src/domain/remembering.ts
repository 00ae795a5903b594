/** Computes once for each input, which must never be mutated. */
export function remembering<Input extends object, Result>(compute: (input: Input) => Result) {
  const known = new WeakMap<Input, Result>();
  return (input: Input): Result => {
    let result = known.get(input);
    if (result === undefined) known.set(input, (result = compute(input)));
    return result;
  };
}
