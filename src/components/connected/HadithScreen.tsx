import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useStrings } from '../../contexts/language';
import { useLoaded } from '../../contexts/useLoaded';
import type { Loaded } from '../../contexts/useLoaded';
import type { ShareOutcome } from '../../services/device/sharing/shareTypes';
import { isolate } from '../../services/i18n/format';
import { HADITH_VERSIONS } from '../../services/library/hadith/files';
import { hasHadith } from '../../services/library/hadith/hadith';
import type { Hadith } from '../../services/library/hadith/hadith';
import { shareHadith } from '../../services/library/hadith/shareHadith';
import { Absent } from '../plain/Absent';
import { Card } from '../plain/Card';
import { Fact } from '../plain/Fact';
import { IconButton } from '../plain/IconButton';
import { Section } from '../plain/Section';
import { ShareBanner } from '../plain/ShareBanner';
import { Unloaded } from '../plain/Unloaded';
import { WebLinkRow } from '../plain/WebLinkRow';
import { ArabicText } from './ArabicText';
import { BookmarkButton } from './BookmarkButton';
import { Gone } from './Gone';
import { InEnglishNote } from './InEnglishNote';
import { Meaning } from './Meaning';
import { Screen } from './Screen';

const AT_SOURCE = 'https://hadeethenc.com';

function Reading({ hadith }: { hadith: Hadith }): ReactElement {
  const t = useStrings();
  const { language, arabic, text, grade, reference, explanation } = hadith;
  return (
    <>
      <InEnglishNote language={language} />
      <Card padded testID="hadith-detail">
        <ArabicText size={22}>{arabic}</ArabicText>
        {language !== 'ar' && <Meaning language={language}>{text}</Meaning>}
      </Card>
      <Card>
        <Fact label={t.hadith.grade} lang={language} testID="hadith-grade">
          {grade}
        </Fact>
        <Fact label={t.hadith.reference} lang={language} testID="hadith-reference">
          {reference}
        </Fact>
        <WebLinkRow
          title={t.hadith.number(hadith.id)}
          detail={t.hadith.version(isolate(HADITH_VERSIONS[language]))}
          url={`${AT_SOURCE}/${language}/browse/hadith/${hadith.id}`}
          testID="hadith-credit"
        />
      </Card>
      <Section title={t.hadith.explanation}>
        <Card padded>
          {language === 'ar' ? (
            <ArabicText size={18} testID="hadith-explanation">
              {explanation}
            </ArabicText>
          ) : (
            <Meaning language={language} testID="hadith-explanation">
              {explanation}
            </Meaning>
          )}
        </Card>
      </Section>
    </>
  );
}

function NoSuchHadith(): ReactElement {
  const presence = useLoaded(hasHadith);
  if (presence.state !== 'ready') return <Unloaded loaded={presence} />;
  return presence.value ? <Gone /> : <Absent what="hadith" />;
}

type Props = { title: string; loaded: Loaded<Hadith | undefined>; children?: ReactNode };

export function HadithScreen({ title, loaded, children }: Props): ReactElement {
  const t = useStrings();
  const [outcome, setOutcome] = useState<ShareOutcome>();
  const hadith = loaded.value;
  if (!hadith) {
    return (
      <Screen title={title}>
        {loaded.state === 'ready' ? <NoSuchHadith /> : <Unloaded loaded={loaded} />}
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      titleAction={
        <>
          <BookmarkButton type="hadith" refId={`${hadith.id}`} name={t.hadith.number(hadith.id)} />
          <IconButton
            icon="share-social-outline"
            label={t.hadith.share}
            onPress={async () => setOutcome(await shareHadith(hadith))}
            testID="share-hadith"
          />
        </>
      }
      footer={outcome && outcome !== 'shared' && <ShareBanner outcome={outcome} words={t.hadith} />}
    >
      {children}
      <Reading hadith={hadith} />
    </Screen>
  );
}
