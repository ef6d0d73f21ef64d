import { memo } from 'react';
import type { ReactElement, ReactNode } from 'react';
import type { LeadingCard } from '../../services/core/fasts/leadingCard';
import { EidCard } from './EidCard';
import { FastCard } from './FastCard';
import { IftarCard } from './IftarCard';
import type { LargeCardProps } from './largeCardProps';
import { NowCard } from './NowCard';
import { RamadanCard } from './RamadanCard';

type Props = LargeCardProps & { card: LeadingCard; eidUndo: ReactNode };

export const LargeCard = memo(function LargeCard({
  card,
  eidUndo,
  ...shared
}: Props): ReactElement {
  switch (card.kind) {
    case 'iftar':
      return <IftarCard ended={card.ended} next={card.fast} {...shared} />;
    case 'sehri':
    case 'fasting':
      return <FastCard fast={card.fast} isDay={card.kind === 'fasting'} {...shared} />;
    case 'eid':
      return <EidCard date={card.date} ramadan={card.ramadan} undo={eidUndo} {...shared} />;
    case 'shaban':
      return (
        <RamadanCard ramadan={card.ramadan} startsAt={card.startsAt} isTight={shared.isTight} />
      );
    case 'prayer':
      return <NowCard began={card.began} ends={card.ends} ramadanAt={card.ramadanAt} {...shared} />;
  }
});
