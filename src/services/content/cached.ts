/** Loads each thing once, and keeps it. A failure is not kept, so the next call tries again. */
export function cached<Subject, Value>(
  load: (subject: Subject) => Promise<Value>,
  keyOf: (subject: Subject) => unknown = (subject) => subject,
): (subject: Subject) => Promise<Value> {
  const loads = new Map<unknown, Promise<Value>>();
  return (subject) => {
    const key = keyOf(subject);
    const known = loads.get(key);
    if (known) return known;
    const loading = load(subject);
    loads.set(key, loading);
    loading.catch(() => loads.delete(key));
    return loading;
  };
}
