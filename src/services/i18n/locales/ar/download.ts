import type { download as english } from '../en/download';

export const download: typeof english = {
  download: {
    underWay: 'جارٍ التنزيل للعمل دون اتصال…',
    needsConnection: 'يلزم اتصال بالإنترنت في المرة الأولى. اتصل، ثم أعد الاختيار.',
  },
};
