import { Image } from 'expo-image';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SymbolImage } from '@/components/ui/SymbolImage';
import { isActionSymbol } from '@/utils/symbols';

import { usePhotoUri } from './usePhotoUri';

/** Only a reward's symbol_id can be null. */
const DEFAULT_REWARD_SYMBOL_ID = 'star';

/** The picture fields of a card or a reward. */
export interface PictureSource {
  symbol_id: string | null;
  image_id: string | null;
}

interface PictureProps {
  source: PictureSource;
  /** `contain` shows the whole photo in a parent that is not square. */
  photoFit?: 'cover' | 'contain';
}

interface PhotoPictureProps extends Pick<PictureProps, 'photoFit'> {
  imageId: string;
  fallback: ReactNode;
}

function SymbolPicture({ symbolId }: { symbolId: string }): ReactNode {
  // Action symbols have a margin inside their viewBox; object symbols do not.
  return (
    <View style={styles.centered}>
      <SymbolImage symbolId={symbolId} size={isActionSymbol(symbolId) ? '88%' : '70%'} />
    </View>
  );
}

function PhotoPicture({ imageId, photoFit, fallback }: PhotoPictureProps): ReactNode {
  const uri = usePhotoUri(imageId);
  const [hasFailed, setHasFailed] = useState(false);
  if (uri === null || hasFailed) return fallback;
  return (
    <Image
      testID="photo"
      accessibilityLabel=""
      source={{ uri }}
      cachePolicy="memory"
      contentFit={photoFit}
      onError={() => setHasFailed(true)}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** Fills its parent with the photo, or with the symbol while there is no usable photo. */
export const Picture = memo(function Picture({ source, photoFit = 'cover' }: PictureProps): ReactNode {
  const symbol = <SymbolPicture symbolId={source.symbol_id ?? DEFAULT_REWARD_SYMBOL_ID} />;
  if (source.image_id === null) return symbol;
  return <PhotoPicture key={source.image_id} imageId={source.image_id} photoFit={photoFit} fallback={symbol} />;
});

const styles = StyleSheet.create({
  centered: { ...StyleSheet.absoluteFillObject, alignItems: 'center', justifyContent: 'center' },
});
