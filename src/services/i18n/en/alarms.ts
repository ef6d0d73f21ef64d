import { plural } from './plural';

export const alarms = {
  alarmLine: {
    off: 'Sehri alarm is off',
    next: (day: string, time: string) => `Sehri alarm ${day} ${time}`,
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
    recordNames: { bells: 'prayer bells', alarms: 'alarms' },
    sehri: 'Sehri alarm',
    wouldRing: (day: string, time: string) => `Off. It would ring ${day} ${time}.`,
    sehriRings: (day: string, time: string, end: string) =>
      `Rings ${day} ${time} · sehri ends ${end}`,
    lead: 'Minutes before sehri ends',
    leadLess: 'Ring five minutes later',
    leadMore: 'Ring five minutes earlier',
    onlyInRamadan: 'Only in Ramadan',
    onlyInRamadanOn: 'Set for the next seven fasts, and never for Eid.',
    onlyInRamadanOff: 'While this is off, the alarm rings every day.',
    iftar: 'Iftar alert',
    iftarRings: (day: string, time: string) => `Rings ${day} ${time}`,
    cannotRing: 'On, but it cannot ring until notifications are allowed.',
    bellsHint: 'For the azan, use the bells on Prayer Times.',
    bells: { off: 'Off', notify: 'Silent', azan: 'Azan' },
    bellLabel: (name: string, mode: string) => `${name} alert: ${mode}`,
    check: 'Make sure',
    nothingSet: 'Nothing is set',
    setUntil: (day: string) => `Set until ${day}`,
    sehriSetUntil: (day: string) => `Sehri alarm set until ${day}`,
    pendingCount: (amount: number) =>
      plural(amount, { one: `${amount} pending notice`, other: `${amount} pending notices` }),
    pendingTitle: 'Pending notices',
    pendingIntro: 'These are the notices that the system reports as waiting.',
    pendingEmpty: 'Nothing is waiting. Turn on an alarm or a prayer’s bell.',
    pendingWhen: (day: string, time: string) => `${day} · ${time}`,
    test: 'Ring a test in 10 seconds',
    testSet: 'The test rings in 10 seconds, the way the sehri alarm will.',
    testProblems: {
      forbidden: 'The test cannot ring until notifications are allowed.',
      failed: 'The system refused the test alarm.',
    },
    failed: 'The system did not accept every alarm. Those that it did are under pending notices.',
    systemNotes: {
      android:
        'The sehri alarm uses the alarm volume, and rings for up to 5 minutes. The azan and the iftar alert follow the notification volume. Each ring sets the days that follow.',
      ios: 'A muted iPhone does not ring: turn silent mode off before you sleep. Open the app once a week to keep alarms set; it will remind you.',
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
      unasked: 'Alarms need your permission to show notifications. None is set until then.',
      denied: 'Notifications are off for this app, so no alarm is set.',
      soundOff: 'Sounds are off for this app’s notifications, so alarms will be silent.',
      inexact:
        '“Alarms & reminders” is not allowed for this app, so alarms can be up to an hour late.',
      battery:
        'Battery optimisation is on for this app, and some phones stop its alarms. Choose “Don’t optimise” or “Unrestricted”.',
    },
    channelBlocked: (channel: string) =>
      `“${channel}” notifications are off or silent in system settings.`,
  },

  channels: {
    sehri: 'Sehri alarm',
    full: 'Full azan',
    short: 'Short azan',
    chime: 'Chime',
    silent: 'Silent prayer times',
  },

  notice: {
    sehri: (time: string) => `Sehri ends at ${time}`,
    event: (name: string, time: string) => `${name} at ${time}`,
    reminder: (day: string) => `Open the app to keep alarms ringing after ${day}`,
    otherClock: (place: string, time: string) => `${place} (${time} on your phone)`,
    test: (time: string) => `Test alarm at ${time}`,
    testBody: 'This is how the sehri alarm rings.',
  },
};
