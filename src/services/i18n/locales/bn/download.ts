import type { download as english } from '../en/download';

export const download: typeof english = {
  download: {
    underWay: 'ডাউনলোড হচ্ছে, যাতে ইন্টারনেট ছাড়াও চলে…',
    needsConnection: 'প্রথমবার ইন্টারনেট সংযোগ লাগবে। সংযোগ দিয়ে আবার বেছে নিন।',
  },
};
