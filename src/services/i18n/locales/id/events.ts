import type { events as english } from '../en/events';

export const events: ReturnType<typeof english> = {
  eventTitles: {
    newYear: 'Tahun Baru Islam',
    ashura: 'Asyura',
    arbain: 'Arbain',
    mawlid: 'Maulid Nabi',
    israMiraj: 'Isra Mikraj',
    midShaban: 'Nisfu Syakban',
    ramadan: 'Awal Ramadan',
    lastTenNights: 'Sepuluh malam terakhir Ramadan',
    night19: 'Lailatulqadar (malam 19)',
    night21: 'Lailatulqadar (malam 21)',
    night23: 'Lailatulqadar (malam 23)',
    night27: 'Lailatulqadar (malam 27)',
    eidAlFitr: 'Idulfitri',
    arafah: 'Hari Arafah',
    eidAlAdha: 'Iduladha',
    ghadir: 'Idul Ghadir',
  },

  eventDescriptions: {
    newYear:
      'Tanggal 1 Muharam membuka tahun Hijriah. Tahunnya dihitung sejak hijrah Nabi dari Makkah ke Madinah.',
    ashura:
      'Banyak muslim Sunni berpuasa pada tanggal ini, sering ditambah sehari sebelum atau sesudahnya. Muslim Syiah berkabung atas Husain, cucu Nabi, yang terbunuh di Karbala.',
    arbain:
      'Hari keempat puluh sejak Asyura. Muslim Syiah berkabung atas Husain dan mereka yang gugur bersamanya, dan banyak yang berjalan kaki ke Karbala.',
    mawlid:
      'Banyak muslim memperingati kelahiran Nabi pada tanggal ini, dan banyak muslim Syiah pada tanggal 17. Sebagian lain tidak memperingatinya.',
    israMiraj:
      'Mengenang perjalanan malam Nabi ke Baitulmaqdis dan naiknya beliau ke langit. Umat berbeda pendapat tentang tanggalnya dan tentang peringatannya.',
    midShaban:
      'Disebut juga malam Baraah. Banyak yang menghidupkan malam ini dengan ibadah, dan muslim Syiah juga memperingati kelahiran Imam Mahdi. Sebagian lain tidak memperingatinya.',
    ramadan:
      'Hari pertama bulan puasa. Bulan ini dimulai saat Magrib sehari sebelumnya, dan sahur pertama dilakukan sebelum fajar pada tanggal ini.',
    lastTenNights:
      'Lailatulqadar dicari pada malam-malam ini, terutama malam ganjil. Banyak yang menambah ibadah, dan sebagian beriktikaf di masjid.',
    night19:
      'Malam pertama dari tiga malam yang dihidupkan muslim Syiah sebagai Lailatulqadar. Mereka juga berkabung atas Ali, yang diserang saat salat pada subuh ini.',
    night21:
      'Malam kedua dari tiga malam yang dihidupkan muslim Syiah sebagai Lailatulqadar. Mereka juga berkabung atas wafatnya Ali.',
    night23:
      'Malam terakhir dari tiga malam yang dihidupkan muslim Syiah sebagai Lailatulqadar, dan yang mereka pandang paling besar kemungkinannya.',
    night27:
      'Banyak dihidupkan sebagai Lailatulqadar, malam Al-Qur’an pertama kali diturunkan. Tanggalnya tidak pasti, dan muslim Syiah menghidupkan malam 19, 21, dan 23.',
    eidAlFitr:
      'Hari raya penutup Ramadan. Umat Islam menunaikan zakat fitrah dan berkumpul untuk salat Id pada pagi hari.',
    arafah:
      'Jemaah haji wukuf di Padang Arafah, dan banyak yang tidak berhaji berpuasa. Sebagian mengikuti tanggal Makkah, sebagian lagi tanggal setempat.',
    eidAlAdha:
      'Hari raya kurban mengenang ketaatan Nabi Ibrahim. Diawali salat Id, lalu daging dibagikan kepada keluarga dan yang membutuhkan.',
    ghadir:
      'Mengenang sabda Nabi tentang Ali di Ghadir Khum. Muslim Syiah merayakannya sebagai penunjukan pengganti beliau. Muslim Sunni memahaminya secara berbeda.',
  },

  shiaDates: {
    title: 'Tanggal yang diperingati muslim Syiah',
    detail: 'Malam 19, 21, dan 23 Ramadan, Ghadir, dan Arbain',
  },
};
