import type { settings as english } from '../en/settings';
import { backup } from './backup';

export const settings: typeof english = {
  ...backup,
  language: {
    title: 'ভাষা',
    failed: 'ভাষাটি লোড করা যায়নি। ইন্টারনেট সংযোগ দেখে অ্যাপটি আবার লোড করুন।',
    note: 'অ্যাপের অনুবাদ এআই মডেলের লেখা, মাতৃভাষী কেউ এখনো পড়ে দেখেননি। হাদিসের অর্থ ইংরেজিতে।',
    digits: 'সংখ্যা',
    mealWord: 'ভোররাতের খাবার',
  },

  settings: {
    title: 'সেটিংস',
    advanced: 'উন্নত সেটিংস',
    asrSchool: 'আসরের মাজহাব',
    asrSchools: {
      standard: { title: 'অন্যান্য মাজহাব', detail: 'শাফেয়ি, মালেকি ও হাম্বলি: আসর আগে শুরু হয়' },
      hanafi: { title: 'হানাফি', detail: 'আসর পরে শুরু হয়, দক্ষিণ এশিয়ায় প্রচলিত' },
    },
    highLatRule: 'উচ্চ অক্ষাংশের নিয়ম',
    highLatNote: 'যেসব দিনে আকাশ ফজর বা এশার জন্য যথেষ্ট অন্ধকার হয় না, শুধু সেসব দিনে প্রযোজ্য।',
    highLatRules: {
      angle: { title: 'কোণ অনুযায়ী', detail: 'প্রতি ডিগ্রিতে রাতের ষাট ভাগের এক ভাগ' },
      middle: { title: 'রাতের মাঝামাঝি', detail: 'ফজর সবচেয়ে আগে, এশা সবচেয়ে পরে' },
      seventh: { title: 'রাতের সাত ভাগের এক ভাগ', detail: 'ফজর সবচেয়ে পরে, এশা সবচেয়ে আগে' },
    },
    calendar: 'হিজরি ক্যালেন্ডার',
    calendars: {
      tabular: { title: 'গাণিতিক', detail: 'বাঁধা নিয়মে হিসাব করা ক্যালেন্ডার' },
      ummAlQura: { title: 'উম্মুল কুরা', detail: 'সৌদি আরবের, বেশির ভাগ উপসাগরীয় দেশেও চলে' },
    },
    clock24: '24 ঘণ্টার ঘড়ি',
    azanSound: 'আজানের শব্দ',
    azanSounds: { full: 'পূর্ণ আজান', short: 'ছোট আজান', chime: 'মৃদু টোন' },
    fullAzanOnIos: 'আইফোনে সর্বোচ্চ 30 সেকেন্ড বাজে, তাই অ্যালার্টে ছোট আজান বাজবে।',
    noRecording: 'এই বিল্ডে আজানের রেকর্ডিং নেই, তাই তার বদলে মৃদু টোন বাজবে।',
    preview: (name) => `${name} শুনুন`,
    stopPreview: (name) => `${name} থামান`,
    previewFailed: 'শব্দটি বাজানো যায়নি।',
    search: 'স্থান খোঁজা',
    searchUrl: 'সার্চ সার্ভিসের ঠিকানা',
    searchUrlHint:
      'যেকোনো Nominatim সার্ভার। আপনি যা খোঁজেন তা, আর প্রায় 1 কিমি পর্যন্ত আনুমানিক করা জিপিএস অবস্থান সেখানে যায়।',
    searchUrlReset: 'ডিফল্ট ঠিকানা নিন',
    credits: 'কৃতজ্ঞতা',
    creditList: {
      azan: {
        title: '“দ্য আজান - মুসলিম কল টু প্রেয়ার”',
        detail: 'আকিব আজিজ, উইকিমিডিয়া কমন্স। ছোট আজানটি এখান থেকে কেটে নেওয়া।',
      },
      azanLicence: {
        title: '\u2068CC BY-SA 4.0\u2069',
        detail: 'রেকর্ডিং ও তার কাটা অংশের লাইসেন্স',
      },
      places: {
        title: '© OpenStreetMap-এর অবদানকারীরা',
        detail: 'Nominatim দিয়ে স্থান খোঁজা, আর টাইম জোনের সীমানা। ওপেন ডেটাবেস লাইসেন্স।',
      },
      towns: {
        title: 'GeoNames, SimpleMaps, country-coder',
        detail: 'শহর, বাছাই করা ও নাম যোগ করা: \u2068CC BY 4.0\u2069। সীমান্ত: ISC লাইসেন্স।',
      },
      cldr: { title: 'ইউনিকোড সিএলডিআর', detail: 'দেশ, সপ্তাহ ও বহুবচন। ইউনিকোড লাইসেন্স।' },
      magnetism: { title: 'বিশ্ব চৌম্বক মডেল', detail: 'প্রকৃত উত্তর, magvar-এর মাধ্যমে' },
      sun: { title: 'অ্যাস্ট্রোনমি ইঞ্জিন', detail: 'সূর্যের অবস্থান। এমআইটি লাইসেন্স।' },
      zones: { title: 'আইএএনএ টাইম জোন ডেটাবেস', detail: 'ঘড়ির নিয়ম, মোমেন্ট টাইমজোনের মাধ্যমে' },
      icons: { title: 'Ionicons', detail: 'আইকন। এমআইটি লাইসেন্স।' },
    },
    version: (app, zones) => `সংস্করণ ${app} · টাইম জোনের নিয়ম ${zones}`,
  },
};
