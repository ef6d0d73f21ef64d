/**
 * Chromium 156 can drop a script that is handed over straight from the store while garbage is being
 * collected, which leaves the page blank. It drops no copy.
 */
export function copyOf(stored: Response | undefined): Response | undefined {
  return stored && new Response(stored.body, stored);
}
