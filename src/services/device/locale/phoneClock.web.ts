// A formatter keeps the zone that it was made in, so each reading makes a new one.
function clockOptions(): Intl.ResolvedDateTimeFormatOptions {
  return new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
}

export function readPhoneZone(): string {
  return clockOptions().timeZone;
}

export function phoneUses24Hours(): boolean {
  return !clockOptions().hour12;
}
