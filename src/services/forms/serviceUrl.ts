/** People leave out the scheme, and paste the address with its last slash or search path. */
export function tidyServiceUrl(typed: string): string {
  const address = typed.trim().replace(/(\/search)?\/*$/, '');
  return address === '' || address.includes('://') ? address : `https://${address}`;
}
