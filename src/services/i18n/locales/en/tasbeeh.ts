import { plural } from './plural';

export const tasbeeh = {
  tasbeeh: {
    title: 'Tasbeeh',
    detail: 'Count your dhikr',
    recordNames: { dhikrs: 'adhkar', tallies: 'tasbeeh counts', tasbeeh: 'tasbeeh settings' },
    presets: {
      tasbih: { name: 'Subhan Allah', meaning: 'Glory be to Allah' },
      tahmid: { name: 'Alhamdulillah', meaning: 'All praise is for Allah' },
      takbir: { name: 'Allahu akbar', meaning: 'Allah is the greatest' },
      istighfar: { name: 'Astaghfirullah', meaning: 'I ask Allah’s forgiveness' },
      tahlil: { name: 'La ilaha illallah', meaning: 'There is no god but Allah' },
      glory: { name: 'Subhan Allahi wa bihamdihi', meaning: 'Glory and praise be to Allah' },
      hawqala: {
        name: 'La hawla wa la quwwata illa billah',
        meaning: 'There is no might or power but through Allah',
      },
      salawat: {
        name: 'Allahumma salli ‘ala Muhammad wa ‘ala ali Muhammad',
        meaning: 'O Allah, bless Muhammad and the family of Muhammad',
      },
    },
    round: 'The hundred after prayer',
    roundDetail: '33, 33 and 34, moving on by itself',

    number: (count: number) => `${count}`,
    ofTarget: (target: number) => `of ${target}`,
    start: 'Tap anywhere here',
    part: (part: number, parts: number) => `Part ${part} of ${parts}`,
    reached: (times: number) =>
      plural(times, { one: 'Target reached', other: `Target reached ${times} times` }),
    allTime: (total: number) => `All time: ${total}`,
    undo: 'Undo',
    reset: 'Reset',
    resetTitle: 'Reset the count?',
    resetMessage: 'The count goes back to 0. The all-time total stays.',

    choose: 'Choose a dhikr',
    progress: (count: number, target: number) => `${count} of ${target}`,
    tick: 'Vibrate at each tap',
    tickDetail: 'The target always vibrates, and more strongly.',
    add: 'Add your own',
    full: (limit: number) =>
      plural(limit, {
        one: `You can keep ${limit} of your own. Delete one to add another.`,
        other: `You can keep ${limit} of your own. Delete one to add another.`,
      }),
    edit: (name: string) => `Edit ${name}`,
    newTitle: 'New dhikr',
    editTitle: 'Edit dhikr',
    name: 'Name or words',
    nameMissing: 'Enter the words, or a name for them.',
    arabic: 'Arabic (optional)',
    target: 'Target',
    targetHint: (max: number) => `From 1 to ${max}`,
    targetInvalid: (max: number) => `Enter a whole number from 1 to ${max}.`,
    delete: 'Delete',
    deleteTitle: (name: string) => `Delete ${name}?`,
    deleteMessage: 'Its count and its all-time total go with it.',
  },
};
