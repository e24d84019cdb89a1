import { useDeferredValue, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { symbolCategories } from '@/assets/symbols.generated';
import { contentStyles } from '@/components/layout/contentStyles';
import { Sheet } from '@/components/layout/Sheet';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { spacing } from '@/constants/layout';
import { searchSymbols } from '@/utils/symbolSearch';
import { formatCount } from '@/utils/text';

import type { CaptionedPicture } from './captionedPicture';
import { PhotoButtons } from './PhotoButtons';
import { PhotoUploadPanel } from './PhotoUploadPanel';
import type { PictureSource } from './Picture';
import { SymbolGrid, type SymbolSection } from './SymbolGrid';
import { useSymbolSuggestions } from './symbolSuggestions';
import { usePhotoUpload } from './usePhotoUpload';

const ALL_CATEGORIES_TITLE = 'All';

interface PicturePickerProps {
  value: CaptionedPicture;
  /** Lists this category before the others. */
  firstCategoryId?: string;
  onSelect: (picture: PictureSource) => void;
  onClose: () => void;
}

function getCategorySections(firstCategoryId: string | undefined): SymbolSection[] {
  return [...symbolCategories]
    .sort((first, second) => Number(second.id === firstCategoryId) - Number(first.id === firstCategoryId))
    .map(({ label, symbols }) => ({ title: label, symbolIds: symbols.map(({ id }) => id) }));
}

/** Chooses a built-in symbol or uploads a photo, then closes. */
export function PicturePicker({ value, firstCategoryId, onSelect, onClose }: PicturePickerProps): ReactNode {
  const [query, setQuery] = useState('');
  const [categoryTitle, setCategoryTitle] = useState(ALL_CATEGORIES_TITLE);
  const { upload, startUpload, cancelUpload } = usePhotoUpload((imageId) =>
    selectPicture({ symbol_id: value.symbol_id, image_id: imageId }),
  );
  const searchText = useDeferredValue(query.trim());
  const suggestedIds = useSymbolSuggestions(value.text);
  const categories = getCategorySections(firstCategoryId);
  const isSearching = searchText !== '';
  const isShowingAll = !isSearching && categoryTitle === ALL_CATEGORIES_TITLE;

  function getSections(): SymbolSection[] {
    if (isShowingAll)
      return [{ title: `Suggested for “${value.text.trim()}”`, symbolIds: suggestedIds }, ...categories];
    if (!isSearching) return categories.filter(({ title }) => title === categoryTitle);
    const symbolIds = searchSymbols(searchText);
    return [{ title: formatCount(symbolIds.length, 'picture'), symbolIds }];
  }

  function selectCategory(title: string): void {
    setCategoryTitle(title);
    setQuery('');
  }

  function selectPicture(picture: PictureSource): void {
    onSelect(picture);
    onClose();
  }

  if (upload) {
    return (
      <Sheet title="Your photo" onClose={onClose}>
        <PhotoUploadPanel
          upload={upload}
          onRetry={() => startUpload(upload.uri, upload.imageId)}
          onCancel={cancelUpload}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title="Choose a picture" isFullHeight onClose={onClose}>
      <View style={contentStyles.column}>
        <TextField
          label="Search pictures"
          placeholder="Soap, shoes, bus…"
          value={query}
          onChangeText={setQuery}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          leading={
            <View style={styles.searchIcon}>
              <Icon name="search" color="textSecondary" />
            </View>
          }
          trailing={
            query !== '' && <IconButton label="Clear search" icon="close-circle" onPress={() => setQuery('')} />
          }
        />
      </View>
      <View>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.categories}
        >
          {[ALL_CATEGORIES_TITLE, ...categories.map(({ title }) => title)].map((title) => (
            <Chip
              key={title}
              label={title}
              variant={title === categoryTitle && !isSearching ? 'selected' : 'outlined'}
              onPress={() => selectCategory(title)}
            />
          ))}
        </ScrollView>
      </View>
      <SymbolGrid
        // Remounting resets the scroll offset.
        key={`${categoryTitle}:${searchText}`}
        sections={getSections()}
        selectedId={value.image_id === null ? value.symbol_id : null}
        onSelect={(symbolId) => selectPicture({ symbol_id: symbolId, image_id: null })}
        header={isShowingAll ? <PhotoButtons onPicked={startUpload} /> : null}
        emptyState={
          <View>
            <EmptyState
              symbolId="magnifying-glass-tilted-left"
              title="No pictures found"
              message="Try a simpler word, or use your own photo."
            />
            <PhotoButtons onPicked={startUpload} />
          </View>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  searchIcon: { paddingLeft: 10 },
  categories: { gap: spacing.small, paddingHorizontal: spacing.screen, paddingVertical: spacing.gap },
});
