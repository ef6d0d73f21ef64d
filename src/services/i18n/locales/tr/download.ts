import type { download as english } from '../en/download';

export const download: typeof english = {
  download: {
    underWay: 'Çevrimdışı da çalışması için indiriliyor…',
    needsConnection: 'İlk seferde bağlantı gerekir. İnternete bağlanıp yeniden seçin.',
  },
};
