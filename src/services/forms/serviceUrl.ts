/** People leave out the scheme, and paste the address with its last slash or search path. */
export function tidyServiceUrl(typed: string): string {
  const address = typed.trim().replace(/(\/search)?\/*$/, '');
  // A bare word, such as the `http` that begins an address, is no host.
  return /^([\w-]+\.\w|localhost\b)/i.test(address) ? `https://${address}` : address;
}
