import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { AtPlace } from '../../components/connected/AtPlace';
import { Screen } from '../../components/connected/Screen';
import { Button } from '../../components/plain/Button';
import { Card } from '../../components/plain/Card';
import { Message } from '../../components/plain/Message';
import { QrCode, qrPattern } from '../../components/plain/QrCode';
import { Note } from '../../components/plain/Section';
import { ShareBanner } from '../../components/plain/ShareBanner';
import { Text } from '../../components/plain/Text';
import { Unloaded } from '../../components/plain/Unloaded';
import { space } from '../../components/theme';
import { useStrings } from '../../contexts/language';
import { useMosqueLink } from '../../contexts/mosqueLink';
import type { MosqueLink } from '../../contexts/mosqueLink';
import { datesOf } from '../../services/core/mosque/mosqueTable';
import { hasTyped } from '../../services/core/times/congregations';
import { shareText } from '../../services/device/sharing/share';
import type { ShareOutcome } from '../../services/device/sharing/shareTypes';
import { isolate } from '../../services/i18n/format';
import { present } from '../../services/i18n/present';
import { spanOf } from '../../services/mosque/tableText';
import type { PlaceAlmanac } from '../../services/times/almanac';
import { NameForm } from './NameForm';

const WIDEST_CODE = 420;

function Link({ almanac, name, town, link }: MosqueLink & { almanac: PlaceAlmanac }): ReactElement {
  const t = useStrings();
  const words = t.mosqueLink;
  const size = Math.min(WIDEST_CODE, useWindowDimensions().width - 2 * space.lg);
  const pattern = useMemo(() => qrPattern(link), [link]);
  const [outcome, setOutcome] = useState<ShareOutcome>();
  const { table, offsets = {} } = almanac.calculation;
  const share = async (): Promise<void> =>
    setOutcome(await shareText(`${words.message(isolate(name), t.appName)}\n${link}`));
  return (
    <Screen
      title={words.share}
      footer={
        <View style={styles.footer}>
          <ShareBanner outcome={outcome} words={words} />
          <Button
            icon="share-social-outline"
            label={words.send}
            onPress={() => void share()}
            testID="send-link"
          />
        </View>
      }
    >
      <View>
        <Text variant="heading" centered>
          {isolate(name)}
        </Text>
        <Text variant="caption" color="muted" centered>
          {spanOf(datesOf(table?.days ?? {})) ?? t.congregation.title}
        </Text>
      </View>
      <View style={styles.code}>
        {pattern && <QrCode pattern={pattern} size={size} label={words.code} />}
      </View>
      <Note testID="link-holds">
        {present(
          !pattern && words.noCode,
          words.holds(isolate(town)),
          Object.values(offsets).some(Boolean) && words.noOffsets,
        ).join(' ')}
      </Note>
      <Card padded tabIndex={0}>
        <Text
          selectable
          verbatim
          lang="en"
          variant="tag"
          color="muted"
          style={styles.link}
          testID="mosque-link"
        >
          {link}
        </Text>
      </Card>
    </Screen>
  );
}

function Share({ almanac }: { almanac: PlaceAlmanac }): ReactElement {
  const t = useStrings();
  const navigation = useNavigation();
  const link = useMosqueLink(almanac);
  if (link.value) return <Link almanac={almanac} {...link.value} />;
  if (link.state === 'ready' && hasTyped(almanac.congregations))
    return <NameForm place={almanac.site} />;
  return (
    <Screen title={t.mosqueLink.share}>
      {link.state === 'ready' ? (
        <Message
          icon="document-text-outline"
          title={t.mosque.title}
          body={t.mosqueLink.nothing}
          actionLabel={t.mosque.follow}
          onAction={() => navigation.navigate('Mosque', { placeId: almanac.site.id })}
        />
      ) : (
        <Unloaded loaded={link} />
      )}
    </Screen>
  );
}

export function ShareMosquePage({ placeId }: { placeId?: string }): ReactElement {
  return (
    <AtPlace placeId={placeId} title={useStrings().mosqueLink.share}>
      {(almanac) => <Share almanac={almanac} />}
    </AtPlace>
  );
}

const styles = StyleSheet.create({
  footer: { gap: space.sm },
  code: { alignItems: 'center' },
  link: { writingDirection: 'ltr' },
});
