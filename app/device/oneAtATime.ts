/** Makes a function that runs work of the same name in the order asked, each after the last has ended. */
export function oneAtATime() {
  const lastOf = new Map<string, Promise<unknown>>();
  return <T>(name: string, work: () => Promise<T>): Promise<T> => {
    const result = (lastOf.get(name) ?? Promise.resolve()).then(work);
    lastOf.set(
      name,
      result.then(
        () => undefined,
        () => undefined,
      ),
    );
    return result;
  };
}
