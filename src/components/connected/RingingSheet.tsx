/** A phone shows a ringing alarm, and its Stop action, in the system's own notification. */
export function RingingSheet(): null {
  return null;
}
