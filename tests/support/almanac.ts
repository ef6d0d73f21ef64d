import moment from 'moment-timezone';

export const MWL = { method: 'MWL', asrSchool: 'standard', highLatRule: 'angle' };
export const TABULAR = { hijriAdjust: 0, shortRamadans: [] };

export const almanacFor = (site, calculation = {}, calendar = {}) => ({
  site,
  calculation: { ...MWL, ...calculation },
  calendar: { ...TABULAR, ...calendar },
});

// Clocks are read with Moment Timezone, not with the app's own code.
export const clock = (instant, { timezone }, format = 'HH:mm') =>
  moment.tz(instant, timezone).format(format);
export const instantAt = (wallClock, { timezone }) => moment.tz(wallClock, timezone).valueOf();
