import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { ConsentSheet } from '../../components/connected/ConsentSheet';
import { DownloadRow } from '../../components/connected/DownloadRow';
import { Banner } from '../../components/plain/Banner';
import { ConfirmSheet } from '../../components/plain/ConfirmSheet';
import { IconButton } from '../../components/plain/IconButton';
import { ListCard } from '../../components/plain/ListCard';
import { Message } from '../../components/plain/Message';
import { Text } from '../../components/plain/Text';
import { Unloaded } from '../../components/plain/Unloaded';
import { space, themedStyles } from '../../components/theme';
import { useDownloads, useStored } from '../../contexts/downloads';
import { useStrings } from '../../contexts/language';
import { useConsent } from '../../contexts/useConsent';
import { useLoaded } from '../../contexts/useLoaded';
import type { Outline } from '../../services/core/quran/quranOutline';
import { RECITERS } from '../../services/core/quran/recitation';
import type { Reciter } from '../../services/core/quran/recitation';
import {
  deleteDownload,
  deleteReciter,
  ownRecordings,
} from '../../services/library/downloads/actions';
import {
  ALL_RECORDINGS,
  bytesOf,
  inventory,
  readEveryShelf,
} from '../../services/library/downloads/stored';
import { portionName, sizeText } from '../../services/library/downloads/wording';
import { keyOf } from '../../services/storage/records/downloads';
import type { Download } from '../../services/storage/records/downloads';

/** A reciter heads their downloads. */
type Entry = Reciter | Download;

function DeleteButton(props: { name: string; onPress: () => void; testID: string }): ReactElement {
  const t = useStrings();
  return <IconButton icon="trash-outline" label={t.downloads.deleteOne(props.name)} {...props} />;
}

function ReciterRow({ reciter, onDelete }: { reciter: Reciter; onDelete(): void }): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  const stored = useStored(reciter, ALL_RECORDINGS).value;
  const name = t.recitation.reciters[reciter];
  return (
    <View style={styles.reciter} testID={`stored-${reciter}`}>
      <View accessible style={styles.texts}>
        <Text role="heading" variant="strong" color="accent">
          {name}
        </Text>
        <Text variant="caption">{stored ? t.downloads.inAll(sizeText(stored.bytes)) : '…'}</Text>
      </View>
      <DeleteButton name={name} onPress={onDelete} testID={`delete-${reciter}`} />
    </View>
  );
}

export function DownloadList({ outline }: { outline: Outline }): ReactElement {
  const t = useStrings();
  const navigation = useNavigation();
  const all = useDownloads();
  const consent = useConsent();
  const shelves = useLoaded(readEveryShelf);
  const [toDelete, setToDelete] = useState<Entry>();
  const [hasFailed, setHasFailed] = useState(false);
  // Files outlive their list if it is damaged, or a deletion is cut off.
  const withFiles = useStore(inventory, () =>
    RECITERS.filter((reciter) => bytesOf(reciter, ALL_RECORDINGS) > 0).join(),
  ).split(',');
  const entries = RECITERS.flatMap((reciter): Entry[] => {
    const theirs = all.filter((each) => each.reciter === reciter);
    theirs.sort((a, b) => a.first - b.first || b.last - a.last);
    return theirs.length > 0 || withFiles.includes(reciter) ? [reciter, ...theirs] : [];
  });

  if (shelves.state === 'failed' || (entries.length === 0 && shelves.state === 'loading')) {
    return <Unloaded loaded={shelves} />;
  }
  if (entries.length === 0) {
    return (
      <Message
        icon="download-outline"
        title={t.downloads.emptyTitle}
        body={t.downloads.empty}
        actionLabel={t.bookmarks.openQuran}
        onAction={() => navigation.navigate('Quran')}
      />
    );
  }

  const question = (entry: Entry): { title: string; message: string } => {
    const [name, bytes] =
      typeof entry === 'string'
        ? [t.recitation.reciters[entry], bytesOf(entry, ALL_RECORDINGS)]
        : [portionName(outline, entry), bytesOf(entry.reciter, ownRecordings(entry))];
    return { title: t.downloads.deleteOne(name), message: t.downloads.frees(sizeText(bytes)) };
  };
  const remove = (entry: Entry): void => {
    setHasFailed(false);
    const deleting = typeof entry === 'string' ? deleteReciter(entry) : deleteDownload(entry);
    deleting.catch(() => setHasFailed(true));
  };

  return (
    <>
      {hasFailed && <Banner message={t.downloads.deleteFailed} testID="delete-failed" />}
      <ListCard
        data={entries}
        keyExtractor={(entry) => (typeof entry === 'string' ? entry : keyOf(entry))}
        getItemType={(entry) => typeof entry}
        renderItem={({ item: entry }) =>
          typeof entry === 'string' ? (
            <ReciterRow reciter={entry} onDelete={() => setToDelete(entry)} />
          ) : (
            <DownloadRow
              outline={outline}
              download={entry}
              ask={consent.ask}
              action={
                <DeleteButton
                  name={portionName(outline, entry)}
                  onPress={() => setToDelete(entry)}
                  testID="download-delete"
                />
              }
            />
          )
        }
        testID="downloads"
      />
      {toDelete && (
        <ConfirmSheet
          {...question(toDelete)}
          confirmLabel={t.downloads.delete}
          onConfirm={() => remove(toDelete)}
          onClose={() => setToDelete(undefined)}
        />
      )}
      {consent.answer && <ConsentSheet isDownload onAnswer={consent.answer} />}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  reciter: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.lg,
    paddingEnd: space.xs,
    paddingVertical: space.sm,
    backgroundColor: colors.accentWash,
  },
  texts: { flex: 1 },
}));
