import { memo, type ReactNode } from 'react';
import { parse, SvgAst, type JsxAST } from 'react-native-svg';

import { getSymbolArtwork } from '@/utils/symbols';

const astBySymbolId = new Map<string, JsxAST | null>();

function getSymbolAst(symbolId: string): JsxAST | null {
  const ast = astBySymbolId.get(symbolId) ?? parse(getSymbolArtwork(symbolId));
  astBySymbolId.set(symbolId, ast);
  return ast;
}

interface SymbolImageProps {
  symbolId: string;
  size: number | `${number}%`;
}

/** Draws a built-in symbol. It is decorative: the enclosing view carries the label. */
export const SymbolImage = memo(function SymbolImage({ symbolId, size }: SymbolImageProps): ReactNode {
  return (
    <SvgAst
      ast={getSymbolAst(symbolId)}
      override={{ width: size, height: size, 'aria-hidden': true, testID: `symbol-${symbolId}` }}
    />
  );
});
