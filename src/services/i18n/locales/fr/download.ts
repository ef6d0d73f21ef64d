import type { download as english } from '../en/download';

export const download: typeof english = {
  download: {
    underWay: 'Téléchargement pour l’usage hors ligne…',
    needsConnection:
      'Une connexion est nécessaire la première fois. Connectez-vous à Internet, puis refaites ce choix.',
  },
};
