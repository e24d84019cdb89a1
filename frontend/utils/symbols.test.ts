import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'react-native-svg';

import { symbolArtwork } from '@/assets/symbols.generated';

const CATALOG_DIRECTORY = path.resolve(__dirname, '../../backend/apps/symbols/catalog');

const catalogIds = readdirSync(CATALOG_DIRECTORY)
  .flatMap((fileName) => JSON.parse(readFileSync(path.join(CATALOG_DIRECTORY, fileName), 'utf8')).symbols)
  .map(({ id }) => id);

/** react-native-svg replaces an unsupported element with its `missingTag` component. */
function isSupported(element) {
  return element.type.name !== 'missingTag' && element.props.children.every(isSupported);
}

function isDrawable(symbolId) {
  const elements = parse(symbolArtwork[symbolId])?.children ?? [];
  return elements.length > 0 && elements.every(isSupported);
}

describe('symbol artwork', () => {
  it('exists for exactly the IDs in the server catalog', () => {
    expect(Object.keys(symbolArtwork).sort()).toEqual([...catalogIds].sort());
  });

  it('parses into elements that react-native-svg supports', () => {
    expect(catalogIds.filter((symbolId) => !isDrawable(symbolId))).toEqual([]);
  });
});
