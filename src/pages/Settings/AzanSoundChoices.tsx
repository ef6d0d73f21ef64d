import type { ReactElement } from 'react';
import { Banner } from '../../components/plain/Banner';
import { Card } from '../../components/plain/Card';
import { Choices } from '../../components/plain/Choices';
import { IconButton } from '../../components/plain/IconButton';
import { Row } from '../../components/plain/Row';
import type { RowProps } from '../../components/plain/Row';
import { Note } from '../../components/plain/Section';
import { useStrings } from '../../contexts/language';
import { useSetting } from '../../contexts/records';
import { playableSound } from '../../services/alarms/inputs';
import { AZAN_SOUNDS } from '../../services/core/alarms/sounds';
import type { AudibleSound, AzanSound } from '../../services/core/alarms/sounds';
import { hasAzanRecording, playableAzan } from '../../services/device/audio/bundledSounds';
import { notifications } from '../../services/device/notifications/notifications';
import { setFields } from '../../services/storage/record';
import { settings } from '../../services/storage/records/settings';
import { usePreview } from './usePreview';

export function AzanSoundChoices(): ReactElement {
  const t = useStrings();
  const { playing, failed, toggle } = usePreview();
  const chosen = playableAzan(useSetting('azanSound'));

  const previewButton = (sound: AudibleSound, title: string): ReactElement => (
    <IconButton
      icon={playing === sound ? 'stop-circle' : 'play-circle-outline'}
      label={playing === sound ? t.settings.stopPreview(title) : t.settings.preview(title)}
      onPress={() => toggle(sound)}
      testID={`preview-${sound}`}
    />
  );
  const describe = (sound: AzanSound): RowProps => {
    const title = t.settings.azanSounds[sound];
    return {
      title,
      detail:
        sound === 'full' && !notifications.playsLongSounds ? t.settings.fullAzanOnIos : undefined,
      action: previewButton(sound, title),
    };
  };

  return (
    <Choices
      title={t.settings.azanSound}
      name="sound"
      options={AZAN_SOUNDS.filter((sound) => playableAzan(sound) === sound)}
      describe={describe}
      value={chosen}
      onChange={(azanSound) => hasAzanRecording() && setFields(settings, { azanSound })}
    >
      {playableSound({ sound: chosen, anchor: 'fajr' }) === 'fajr' && (
        <Card>
          <Row
            title={t.channels.fajr}
            detail={t.fajrAzan.detail}
            onPress={() => toggle('fajr')}
            end={null}
            action={previewButton('fajr', t.channels.fajr)}
          />
        </Card>
      )}
      {!hasAzanRecording() && <Note testID="no-recording">{t.settings.noRecording}</Note>}
      {failed && <Banner message={t.settings.previewFailed} testID="preview-failed" />}
    </Choices>
  );
}
