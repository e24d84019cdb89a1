import type { ReactNode } from 'react';

import { PictureTile } from '@/components/features/pictures/PictureTile';

import { SpokenMessage } from './SpokenMessage';

const contentByKind = {
  empty: { heading: 'No tasks today', symbolId: 'sun-behind-cloud' },
  outsideCache: { heading: 'Ask for help to connect', symbolId: 'ask-for-help' },
  loading: { heading: 'Getting ready', symbolId: 'hourglass-not-done' },
};

interface IdleViewProps {
  kind: keyof typeof contentByKind;
  speechRate: number | null;
}

/** The states without a routine to show. */
export function IdleView({ kind, speechRate }: IdleViewProps): ReactNode {
  const { heading, symbolId } = contentByKind[kind];
  return (
    <SpokenMessage
      heading={heading}
      speechRate={speechRate}
      renderPicture={(size) => <PictureTile source={{ symbol_id: symbolId, image_id: null }} size={size} />}
    />
  );
}
