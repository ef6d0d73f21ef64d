/** Has the browser ask before a reload or a closed tab. Returns how to stop. */
export function holdPage(): () => void {
  const ask = (event: Event): void => event.preventDefault();
  addEventListener('beforeunload', ask);
  return () => removeEventListener('beforeunload', ask);
}
