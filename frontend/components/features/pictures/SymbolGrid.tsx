import type { ReactElement, ReactNode } from 'react';
import { SectionList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { contentStyles } from '@/components/layout/contentStyles';
import { CheckBadge } from '@/components/ui/CheckBadge';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/constants/layout';
import { findSymbolLabel } from '@/utils/symbols';

import { PictureTile } from './PictureTile';

const MIN_CELL_WIDTH = 78;
const CELL_GAP = 10;

export interface SymbolSection {
  title: string;
  symbolIds: string[];
}

interface SymbolGridProps {
  sections: SymbolSection[];
  selectedId: string | null;
  onSelect: (symbolId: string) => void;
  header: ReactElement | null;
  emptyState: ReactElement;
}

function splitIntoRows(symbolIds: string[], columnCount: number): string[][] {
  return Array.from({ length: Math.ceil(symbolIds.length / columnCount) }, (_, rowIndex) =>
    symbolIds.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

/** A virtualized grid of labelled symbols. Larger text gets fewer columns. */
export function SymbolGrid({ sections, selectedId, onSelect, header, emptyState }: SymbolGridProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const availableWidth = Math.min(width, sizes.contentMaxWidth) - 2 * spacing.screen + CELL_GAP;
  const columnCount = Math.max(2, Math.floor(availableWidth / (MIN_CELL_WIDTH * Math.max(1, fontScale) + CELL_GAP)));
  const cellWidth = Math.floor(availableWidth / columnCount) - CELL_GAP;

  function renderCell(symbolId: string): ReactNode {
    const label = findSymbolLabel(symbolId) ?? symbolId;
    const isSelected = symbolId === selectedId;
    return (
      <Touchable
        key={symbolId}
        aria-label={isSelected ? `${label}, selected` : label}
        onPress={() => onSelect(symbolId)}
        style={[styles.cell, { width: cellWidth }]}
      >
        <View>
          <PictureTile source={{ symbol_id: symbolId, image_id: null }} size={cellWidth} color="stripTile" />
          {isSelected && <CheckBadge size={26} />}
        </View>
        <Text variant="caption" color={isSelected ? 'text' : 'textSecondary'} isCentered>
          {label}
        </Text>
      </Touchable>
    );
  }

  return (
    <SectionList
      sections={sections
        .filter(({ symbolIds }) => symbolIds.length > 0)
        .map(({ title, symbolIds }) => ({ key: title, data: splitIntoRows(symbolIds, columnCount) }))}
      keyExtractor={(row) => row.join()}
      renderSectionHeader={({ section }) => <SectionTitle>{section.key}</SectionTitle>}
      renderItem={({ item: row }) => <View style={styles.row}>{row.map(renderCell)}</View>}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      initialNumToRender={8}
      maxToRenderPerBatch={4}
      windowSize={5}
      stickySectionHeadersEnabled={false}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyles.column}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: CELL_GAP, paddingVertical: spacing.small },
  cell: { gap: 6 },
});
