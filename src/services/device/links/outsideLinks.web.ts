export function appAddress(): string {
  return location.origin + location.pathname;
}

export function onOutsideLink(listener: (link: string) => void): () => void {
  const take = (link: string): void => {
    if (!link.includes('#')) return;
    // Left on this entry of the history, Back would open it again.
    history.replaceState(history.state, '', location.pathname + location.search);
    listener(link);
  };
  const onChange = ({ newURL }: HashChangeEvent): void => take(newURL);
  take(location.href);
  addEventListener('hashchange', onChange);
  return () => removeEventListener('hashchange', onChange);
}
