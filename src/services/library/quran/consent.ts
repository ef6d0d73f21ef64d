import { setFields } from '../../storage/record';
import { reader } from '../../storage/records/reader';

/** Nothing is asked of a recitation service before the user has agreed to its address. */
export function hasAgreed(): boolean {
  const { agreedUrl, recitationUrl } = reader.get();
  return agreedUrl === recitationUrl;
}

export function agree(): void {
  setFields(reader, { agreedUrl: reader.get().recitationUrl });
}
