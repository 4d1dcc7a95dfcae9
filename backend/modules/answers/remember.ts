/** Works a result out once for each object, and keeps it for as long as the object lives. */
export function remember<Source extends object, Result>(workOut: (source: Source) => Result) {
  const results = new WeakMap<Source, Result>();
  return (source: Source): Result => {
    const result = results.get(source) ?? workOut(source);
    results.set(source, result);
    return result;
  };
}
