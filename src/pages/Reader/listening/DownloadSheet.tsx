import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { ConsentSheet } from '../../../components/connected/ConsentSheet';
import { DownloadRow } from '../../../components/connected/DownloadRow';
import { Banner } from '../../../components/plain/Banner';
import { Button } from '../../../components/plain/Button';
import { Card } from '../../../components/plain/Card';
import { Choices } from '../../../components/plain/Choices';
import { Sheet } from '../../../components/plain/Sheet';
import { Text } from '../../../components/plain/Text';
import { Unloaded } from '../../../components/plain/Unloaded';
import { useDownloads, useStored } from '../../../contexts/downloads';
import { useStrings } from '../../../contexts/language';
import { usePrinted } from '../../../contexts/prints';
import { useField } from '../../../contexts/records';
import { useConsent } from '../../../contexts/useConsent';
import { useLoaded } from '../../../contexts/useLoaded';
import {
  PORTION_KINDS,
  estimateBytes,
  portionAt,
  recordingsOf,
} from '../../../services/core/quran/portions';
import type { Portion, PortionKind } from '../../../services/core/quran/portions';
import type { AyahRef, Outline } from '../../../services/core/quran/quranOutline';
import type { Reciter } from '../../../services/core/quran/recitation';
import { startDownload } from '../../../services/library/downloads/actions';
import { roomLeft } from '../../../services/library/downloads/stored';
import { estimateText, portionName, sizeText } from '../../../services/library/downloads/wording';
import { keyOf } from '../../../services/storage/records/downloads';
import { reader } from '../../../services/storage/records/reader';

type OfferProps = { outline: Outline; reciter: Reciter; portion: Portion; onStart: () => void };

function Offer({ outline, reciter, portion, onStart }: OfferProps): ReactElement {
  const t = useStrings();
  const ids = useMemo(() => recordingsOf(portion), [portion]);
  const stored = useStored(reciter, ids);
  const room = useLoaded(roomLeft).value ?? Infinity;
  if (!stored.value) return <Unloaded loaded={stored} />;

  const needed = estimateBytes(outline, reciter, stored.value.absent);
  if (needed === 0) {
    return <Banner tone="info" message={t.downloads.alreadyStored} testID="download-stored" />;
  }
  if (needed > room) {
    const message = t.downloads.noRoom(estimateText(needed), sizeText(room));
    return <Banner message={message} testID="download-no-room" />;
  }
  return (
    <Button
      icon="download-outline"
      label={t.downloads.start(estimateText(needed))}
      onPress={onStart}
      testID="download-start"
    />
  );
}

type Props = { outline: Outline; at: AyahRef; onClose: () => void };

export function DownloadSheet({ at, onClose, ...props }: Props): ReactElement {
  const t = useStrings();
  const navigation = useNavigation();
  const outline = usePrinted(props.outline);
  const reciter = useField(reader, 'reciter');
  const consent = useConsent();
  const [kind, setKind] = useState<PortionKind>('surah');
  const portion = useMemo(() => portionAt(outline, kind, at), [outline, kind, at]);
  const download = useDownloads().find((each) => keyOf(each) === keyOf({ reciter, ...portion }));

  if (consent.answer) return <ConsentSheet isDownload onAnswer={consent.answer} />;

  const describe = (option: PortionKind): { title: string; detail: string } => {
    const offered = portionAt(outline, option, at);
    const size = estimateText(estimateBytes(outline, reciter, recordingsOf(offered)));
    return { title: portionName(outline, offered), detail: t.downloads.about(size) };
  };
  const openAll = (): void => {
    onClose();
    navigation.navigate('Downloads');
  };

  return (
    <Sheet title={t.downloads.offer} onClose={onClose}>
      <Choices
        title={t.recitation.reciters[reciter]}
        name="portion"
        options={PORTION_KINDS}
        describe={describe}
        value={kind}
        onChange={setKind}
      />
      <Text variant="caption" color="muted">
        {t.downloads.note}
      </Text>
      {download ? (
        <Card>
          <DownloadRow outline={outline} download={download} ask={consent.ask} />
        </Card>
      ) : (
        <Offer
          outline={outline}
          reciter={reciter}
          portion={portion}
          onStart={() => consent.ask(() => startDownload(reciter, portion))}
        />
      )}
      <Button kind="secondary" label={t.downloads.all} onPress={openAll} testID="open-downloads" />
      <Button kind="plain" label={t.done} onPress={onClose} testID="sheet-done" />
    </Sheet>
  );
}
