import type { ReactElement } from 'react';
import { LoadFailedBanner } from '../../components/plain/Unloaded';
import { useMosqueLink } from '../../contexts/mosqueLink';
import type { NoticeSheet } from '../../services/mosque/noticeSheet';
import type { PlaceAlmanac } from '../../services/times/almanac';
import { SheetPicture } from './SheetPicture';

type Props = {
  almanac: PlaceAlmanac;
  sheet: NoticeSheet;
  isDrawing: boolean;
  onDrawn: (picture: Promise<string>) => void;
};

/** Only the picture has the link, which may need the towns. Without them it has no code, and says so. */
export function LinkedPicture({ almanac, sheet, isDrawing, onDrawn }: Props): ReactElement {
  const link = useMosqueLink(almanac);
  return (
    <>
      <LoadFailedBanner loaded={link} />
      {isDrawing && link.state !== 'loading' && (
        <SheetPicture sheet={sheet} link={link.value} onDrawn={onDrawn} />
      )}
    </>
  );
}
