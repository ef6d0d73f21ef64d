import notifee, { AndroidImportance, AndroidVisibility } from 'react-native-notify-kit';
import type { AndroidChannel } from 'react-native-notify-kit';
import { SOUNDS, isAudible } from '../../core/alarms/sounds';
import type { Sound } from '../../core/alarms/sounds';
import { strings } from '../../i18n/language';
import { SOUND_FILES } from '../audio/soundFiles';
import { VIBRATION } from './ringTime';

/** A channel's sound can never change, so a new sound needs a new version in its id. */
export const CHANNEL_IDS: Record<Sound, string> = {
  sehri: 'sehri-v1',
  fajr: 'azan-fajr-v1',
  full: 'azan-full-v1',
  short: 'azan-short-v1',
  chime: 'chime-v1',
  vibrate: 'vibrate-v1',
  silent: 'silent-v1',
};

function mannerOf(sound: Sound): Partial<AndroidChannel> {
  if (sound === 'silent') return { importance: AndroidImportance.DEFAULT, vibration: false };
  if (sound === 'vibrate')
    return { importance: AndroidImportance.HIGH, vibrationPattern: VIBRATION };
  return { importance: AndroidImportance.HIGH, sound: SOUND_FILES[sound] };
}

/** Making a channel again changes only its name, which so follows the language. */
export async function createChannels(sounds: Sound[]): Promise<void> {
  const existing = (await notifee.getChannels()).map(({ id }) => id);
  await notifee.createChannels(
    SOUNDS
      // Only SehriChannel.kt may make the sehri one, because the library cannot ask for alarm audio.
      .filter(
        (sound) =>
          existing.includes(CHANNEL_IDS[sound]) || (sound !== 'sehri' && sounds.includes(sound)),
      )
      .map((sound) => ({
        id: CHANNEL_IDS[sound],
        name: strings().channels[sound],
        visibility: AndroidVisibility.PUBLIC,
        ...mannerOf(sound),
      })),
  );
}

/** The sounds whose channel the user has turned off or made silent. */
export async function blockedChannels(sounds: Sound[]): Promise<Sound[]> {
  const channels = await notifee.getChannels();
  return sounds.filter((sound) => {
    const channel = channels.find(({ id }) => id === CHANNEL_IDS[sound]);
    if (!channel) return false;
    const { blocked, importance = AndroidImportance.DEFAULT, soundURI, vibration } = channel;
    const muted =
      importance < AndroidImportance.DEFAULT || !(isAudible(sound) ? soundURI : vibration);
    return blocked || (sound !== 'silent' && muted);
  });
}
