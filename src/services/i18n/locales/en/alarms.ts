import type { MealWords } from '../../mealWord';
import { editAlarm } from './editAlarm';
import { plural } from './plural';

export const alarms = ({ meal, Meal }: MealWords) => ({
  ...editAlarm({ meal, Meal }),
  snooze: 'Snooze',

  alarmLine: {
    off: `${Meal} alarm is off`,
    next: (day: string, time: string) => `${Meal} alarm ${day} ${time}`,
    again: (time: string) => `Alarm rings again at ${time}`,
    failed: 'Some alarms could not be set',
    blocked: {
      unasked: 'Alarms will not ring: allow notifications',
      denied: 'Alarms will not ring: notifications are off',
      soundOff: 'Alarms will be silent: sounds are off',
      channel: 'An alarm is muted in system settings',
      inexact: 'Alarms may be late: allow exact alarms',
      battery: 'Battery saving may stop alarms',
    },
  },

  alarms: {
    title: 'Alarms',
    recordNames: {
      bells: 'prayer bells',
      alarms: 'alarms',
      alarmOptions: 'alarm options',
      rings: 'alarm history',
    },
    sehri: `${Meal} alarm`,
    next: {
      off: (day: string, time: string) => `Off. It would ring ${day} ${time}.`,
      set: (day: string, time: string) => `Rings ${day} ${time}`,
      waiting: (day: string, time: string) => `Due ${day} ${time}, and set nearer the time`,
    },
    cannot: {
      forbidden: 'On, but it cannot ring until notifications are allowed.',
      muted: 'On, but muted in system settings.',
      unset: 'On, but the system has not accepted it.',
    },
    needsPlace: 'It can ring once you have chosen a location.',
    sehriRings: (day: string, time: string, end: string) =>
      `Rings ${day} ${time} · ${meal} ends ${end}`,
    lead: `Minutes before ${meal} ends`,
    leadLess: 'Ring five minutes later',
    leadMore: 'Ring five minutes earlier',
    onlyInRamadan: 'Only on my fast days',
    onlyInRamadanOn: `The ${meal} alarm and the iftar alert are for Ramadan, and for the fasts that you plan.`,
    onlyInRamadanOff: `While this is off, the ${meal} alarm and the iftar alert apply all year.`,
    onlySehriInRamadan: `The ${meal} alarm is only for your fast days. The iftar alert applies all year.`,
    inCase: 'In case you are fasting',
    ringsAgain: 'Ring again until I’m up',
    ringsAgainDetail: 'Up to four more times, six minutes apart, until you tap Stop.',
    imUp: 'I’m up',
    open: 'Open',
    iftar: 'Iftar alert',
    yours: 'Your alarms',
    add: 'Add an alarm',
    addDetail: 'To start cooking, for a last call, or for any prayer',
    switchLabel: (label: string) => `${label}, on or off`,
    reminders: 'Reminders',
    hadith: 'Daily hadith',
    reminderTime: 'Time of day',
    everyAzan: 'Azan for all five prayers',
    someBells: 'Some bells are on, as you chose on Prayer Times.',
    bellsHint: 'To choose prayer by prayer, use the bells on Prayer Times.',
    bells: { off: 'Off', notify: 'Silent', vibrate: 'Vibrate', azan: 'Azan' },
    bellLabel: (name: string, mode: string) => `${name} alert: ${mode}`,
    check: 'Make sure',
    nothingSet: 'Nothing is set',
    noneCanRing: 'None can ring until notifications are allowed',
    setUntil: (day: string) => `Set until ${day}`,
    sehriSetUntil: (day: string) => `${Meal} alarm set until ${day}`,
    pendingTitle: 'Upcoming alarms',
    pendingNext: (day: string, time: string) => `Next: ${day} ${time}`,
    pendingIntro: 'These are the alarms that the system reports as set.',
    pendingEmpty: 'Nothing is set. Turn on an alarm or a prayer’s bell.',
    pendingRepeat: (what: string) => `${what}, again unless you stop it`,
    pendingRepeats: (times: string) => `Unless you stop it, again at ${times}`,
    test: 'Ring a test in 10 seconds',
    testSet: `The test rings in 10 seconds, the way the ${meal} alarm will.`,
    testProblems: {
      forbidden: 'The test cannot ring until notifications are allowed.',
      failed: 'The system refused the test alarm.',
    },
    failed: 'The system did not accept every alarm. Those that it did are under Upcoming alarms.',
    systemNotes: {
      android: `The ${meal} alarm uses the alarm volume. It rings for up to 5 minutes, but opening the notification shade or another app’s notification can cut it short. Unanswered, it rings again. Other alerts follow the notification volume.\nAfter a restart, nothing rings until you unlock the phone once.`,
      ios: 'A muted iPhone does not ring: turn silent mode off before you sleep. Each ring lasts half a minute.\nOpen the app when it reminds you to, and after changing time zone.',
      browser:
        'In a browser, alarms ring only while this tab is open and the device is awake. Tap the page once after loading it, or the browser may keep it silent.',
    },
    powerManager:
      'This phone has its own battery manager, which can stop alarms. Allow the app to start by itself there.',
    openSettings: 'Open settings',
    settingsFailed: 'The settings did not open. Find this app in the phone’s own Settings.',
    allow: 'Allow notifications',
    browserRemedy: 'Allow them in this site’s settings, beside the address bar.',
    obstacles: {
      unasked: 'Alarms need your permission to show notifications. None can ring until then.',
      denied: 'Notifications are off for this app, so no alarm can ring.',
      soundOff: 'Sounds are off for this app’s notifications, so alarms will be silent.',
      inexact:
        '“Alarms & reminders” is not allowed for this app, so alarms can be up to an hour late.',
      battery:
        'Battery optimisation is on for this app, and some phones stop its alarms. Choose “Don’t optimise” or “Unrestricted”.',
    },
    channelBlocked: (channel: string) =>
      `“${channel}” notifications are off or silent in system settings.`,
  },

  alarmQuestions: {
    before: {
      title: `Wake you for ${meal}?`,
      message: (minutes: number) =>
        plural(minutes, {
          one: `An alarm can ring ${minutes} minute before ${meal} ends, for each fast of Ramadan.`,
          other: `An alarm can ring ${minutes} minutes before ${meal} ends, for each fast of Ramadan.`,
        }),
      yes: 'Turn it on',
      no: 'No, thanks',
    },
    after: {
      title: 'Stop until next Ramadan?',
      message: `Your alarms for ${meal} and iftar apply to every day of the year.`,
      yes: 'Stop them',
      no: 'Keep ringing',
    },
    afterWithPlans: { title: 'Ring only on your fast days?', yes: 'Only on those' },
  },

  quiet: {
    title: 'Quiet until…',
    detail: 'Pause the bells and your own alarms',
    explanation: `The bells and your own alarms pause, and come back by themselves. The ${meal} alarm and the iftar alert are not paused.`,
    noWakeUp: `The ${meal} alarm is off, so nothing will wake you for ${meal} during the pause.`,
    hours: (hours: number) =>
      plural(hours, { one: `For ${hours} hour`, other: `For ${hours} hours` }),
    days: 'Or for days',
    fewerDays: 'Resume a day sooner',
    moreDays: 'Resume a day later',
    resumesOn: (day: string) => `They ring again on ${day}`,
    until: (day: string, time: string) => `Quiet until ${day} ${time}`,
    untilDay: (day: string) => `Quiet until ${day}`,
    paused: 'Bells and your own alarms',
    resume: 'Resume',
  },

  fajrAzan: {
    detail: 'Fajr has its own, of about four minutes',
    credit: {
      title: 'Fajr azan, Islamic Center Malmö',
      detail: 'From Wikimedia Commons, and edited: its end is cut. CC BY 3.0.',
    },
  },

  eventReminders: {
    title: 'Event reminders',
    count: (amount: number) =>
      amount === 0
        ? 'All are off'
        : plural(amount, { one: `${amount} is on`, other: `${amount} are on` }),
    intro:
      'Each rings at 10 in the morning. For a night, and for the start of Ramadan, the days count back from the evening on which it begins.',
    remindMe: 'Remind me',
    daysBefore: 'Days before',
    later: 'Remind a day later',
    earlier: 'Remind a day earlier',
  },

  channels: {
    sehri: `${Meal} alarm`,
    fajr: 'Fajr azan',
    full: 'Full azan',
    short: 'Short azan',
    chime: 'Chime',
    vibrate: 'Vibration only',
    silent: 'Silent prayer times',
  },

  notice: {
    sehri: (time: string) => `${Meal} ends at ${time}`,
    sehriIf: (time: string) => `If you are fasting today, ${meal} ends at ${time}`,
    iftarIf: (time: string) => `If you are fasting today, iftar is at ${time}`,
    notYetIftar: (time: string) => `Iftar is not until ${time}`,
    ifRamadan: 'If it is still Ramadan',
    event: (name: string, time: string) => `${name} at ${time}`,
    reminder: (day: string) => `Open the app to keep alarms ringing after ${day}`,
    lapsed: 'Alarms may have stopped. Open the app to set them again',
    hadith: 'Hadith of the day',
    nightBegins: (day: string) => `Expected to begin at Maghrib on ${day}`,
    expected: (day: string) => `Expected on ${day}`,
    noSnooze: 'Too little time is left to snooze. It will not ring again.',
    otherClock: (place: string, time: string) => `${place} (${time} on your phone)`,
    test: (time: string) => `Test alarm at ${time}`,
    testBody: `This is how the ${meal} alarm rings.`,
  },
});
