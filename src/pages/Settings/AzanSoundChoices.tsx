import type { ReactElement } from 'react';
import { Banner } from '../../components/plain/Banner';
import { Choices } from '../../components/plain/Choices';
import { IconButton } from '../../components/plain/IconButton';
import type { RowProps } from '../../components/plain/Row';
import { Note } from '../../components/plain/Section';
import { useStrings } from '../../contexts/language';
import { useSetting } from '../../contexts/records';
import { AZAN_SOUNDS } from '../../services/core/alarms/sounds';
import type { AzanSound } from '../../services/core/alarms/sounds';
import { hasAzanRecording, playableAzan } from '../../services/device/audio/bundledSounds';
import { notifications } from '../../services/device/notifications/notifications';
import { setFields } from '../../services/storage/record';
import { settings } from '../../services/storage/records/settings';
import { usePreview } from './usePreview';

export function AzanSoundChoices(): ReactElement {
  const t = useStrings();
  const { playing, failed, toggle } = usePreview();

  const describe = (sound: AzanSound): RowProps => {
    const { title, detail } = t.settings.azanSounds[sound];
    const isPlaying = playing === sound;
    return {
      title,
      detail:
        sound === 'full' && !notifications.playsLongSounds ? t.settings.fullAzanOnIos : detail,
      action: (
        <IconButton
          icon={isPlaying ? 'stop-circle' : 'play-circle-outline'}
          label={isPlaying ? t.settings.stopPreview(title) : t.settings.preview(title)}
          onPress={() => toggle(sound)}
          testID={`preview-${sound}`}
        />
      ),
    };
  };

  return (
    <Choices
      title={t.settings.azanSound}
      name="sound"
      options={AZAN_SOUNDS.filter((sound) => playableAzan(sound) === sound)}
      describe={describe}
      value={playableAzan(useSetting('azanSound'))}
      onChange={(azanSound) => hasAzanRecording() && setFields(settings, { azanSound })}
    >
      <Note>{t.settings.creditList.azan.detail}</Note>
      {!hasAzanRecording() && <Note testID="no-recording">{t.settings.noRecording}</Note>}
      {failed && <Banner message={t.settings.previewFailed} testID="preview-failed" />}
    </Choices>
  );
}
