let holder: (() => void) | undefined;

function silenceSpeaker(): void {
  const silence = holder;
  holder = undefined;
  silence?.();
}

/** One sound plays at a time across the app: taking the speaker silences whoever held it. */
export function takeSpeaker(silence: () => void): void {
  if (holder !== silence) silenceSpeaker();
  holder = silence;
}

export function releaseSpeaker(silence: () => void): void {
  if (holder === silence) holder = undefined;
}
