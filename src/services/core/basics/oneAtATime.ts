/**
 * Wraps a task so that its runs never overlap. Calls made during a run share one further run,
 * so each caller's promise settles after a run that began later than its call.
 */
export function oneAtATime(task: () => Promise<void>): () => Promise<void> {
  let last: Promise<void> = Promise.resolve();
  let waiting = false;

  const start = (): Promise<void> => {
    waiting = false;
    return task();
  };

  return () => {
    if (!waiting) {
      waiting = true;
      last = last.then(start, start);
    }
    return last;
  };
}
