/** Works a result out once for each object, and keeps it for as long as the object lives. */
export function remember<Source extends object, Result>(workOut: (source: Source) => Result) {
  const results = new WeakMap<Source, Result>();
  return (source: Source): Result => {
    const known = results.get(source);
    if (known !== undefined) return known;
    const result = workOut(source);
    results.set(source, result);
    return result;
  };
}
