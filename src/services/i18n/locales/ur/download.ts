import type { download as english } from '../en/download';

export const download: typeof english = {
  download: {
    underWay: 'ڈاؤن لوڈ جاری ہے، تاکہ انٹرنیٹ کے بغیر بھی چلے…',
    needsConnection: 'پہلی بار اس کے لیے انٹرنیٹ چاہیے۔ انٹرنیٹ سے جڑیں، پھر اسے دوبارہ چنیں۔',
  },
};
