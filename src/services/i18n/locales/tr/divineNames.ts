import type { divineNames as english } from '../en/divineNames';

export const divineNames: typeof english = {
  divineNames: {
    title: 'Esmâ-i Hüsnâ',
    detail: 'Allah’ın 99 ismi ve anlamları',
    meanings: async () => (await import('./nameMeanings')).nameMeanings,
    spellings: async () => (await import('./nameSpellings')).nameSpellings,
    number: (number) => `${number}`,
    position: (number, count) => `${number} / ${count}`,
    play: 'Dinle',
    playAll: 'Tümünü dinle',
    pause: 'Duraklat',
    previous: 'Önceki isim',
    next: 'Sonraki isim',
    failed: 'Kayıt çalınamadı. Yeniden denemek için Dinle’ye dokunun.',
    note: 'Tirmizî’nin rivayet ettiği sırayla. Listeler birkaç isimde ayrılır; kısa bir anlam da her ismin yalnızca bir yönünü verir.',
  },
};
