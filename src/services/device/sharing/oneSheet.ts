/** Long enough for a slow phone's share sheet to cover the button. */
const OPENING_TIME = 3000;

let opening: { since: number } | undefined;

/**
 * For a second tap, a phone would put another sheet over the first, and a browser would report a
 * failure. The guard ends by itself, since Android's library need not say that a sheet has closed.
 */
export async function oneSheet(open: () => Promise<unknown>): Promise<void> {
  if (opening && Math.abs(Date.now() - opening.since) < OPENING_TIME) return;
  const own = (opening = { since: Date.now() });
  try {
    await open();
  } finally {
    if (opening === own) opening = undefined;
  }
}
