import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CaptionedPictureUpdate } from '@/components/features/pictures/captionedPicture';
import { PicturePicker } from '@/components/features/pictures/PicturePicker';
import { PictureTile } from '@/components/features/pictures/PictureTile';
import { usePictureEditing } from '@/components/features/pictures/usePictureEditing';
import { Sheet } from '@/components/layout/Sheet';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/layout';
import { useAction } from '@/hooks/useAction';
import { useAdapters } from '@/hooks/useAdapters';
import type { Card } from '@/services/api/generated';
import { FALLBACK_SYMBOL_ID, findSymbolLabel } from '@/utils/symbols';

import { cardTextSchema, findTextError, hasMultipleActions, MAX_LENGTHS } from '../routineRules';
import { findCard, moveCard, removeCard, updateCard } from './routineContent';
import type { RoutineEditor } from './useRoutineEditor';

interface CardSheetProps {
  editor: RoutineEditor;
  card: Card;
  onClose: () => void;
}

/** Edits one card. Each change goes straight to the editor, so closing the sheet loses nothing. */
export function CardSheet({ editor, card, onClose }: CardSheetProps): ReactNode {
  const { state, editContent, editUnsubmittedContent } = editor;
  const { dialogs } = useAdapters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [textWithoutAlternative, setTextWithoutAlternative] = useState<string | null>(null);
  const { cards } = state.content;
  const index = cards.indexOf(card);
  const isBlank = card.text.trim() === '';
  const textError = findTextError(cardTextSchema, card.text);
  const isUntouched =
    isBlank &&
    card.image_id === null &&
    card.symbol_id === FALLBACK_SYMBOL_ID &&
    !findCard(state.savedContent, card.id);

  function changeCard(update: CaptionedPictureUpdate): void {
    editUnsubmittedContent((content) => {
      const { text, symbol_id, image_id } = update(findCard(content, card.id) ?? card);
      return updateCard(content, card.id, { text, symbol_id: symbol_id ?? FALLBACK_SYMBOL_ID, image_id });
    });
  }
  const { changeText, choosePicture, regeneratePicture } = usePictureEditing(card, changeCard);
  const regeneration = useAction(async () => setTextWithoutAlternative((await regeneratePicture()) ? null : card.text));

  const deletion = useAction(async () => {
    const isConfirmed =
      isUntouched ||
      (await dialogs.requestConfirmation({
        title: 'Delete this card?',
        message: `${isBlank ? 'It' : `“${card.text.trim()}”`} will be taken out of the routine.`,
        confirmLabel: 'Delete',
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    editContent((content) => removeCard(content, card.id));
    onClose();
  });

  function submitCard(): void {
    if (textError === undefined) onClose();
    else setIsSubmitted(true);
  }

  function moveBy(offset: number): void {
    editContent((content) => moveCard(content, index, index + offset));
  }

  return (
    <Sheet
      title={`Card ${index + 1} of ${cards.length}`}
      onClose={isUntouched ? deletion.runAction : onClose}
      footer={<Button label="Done" onPress={submitCard} />}
    >
      <TextField
        label="What to do"
        placeholder="Like “Wash your face”"
        value={card.text}
        error={isSubmitted || !isBlank ? textError : undefined}
        characterLimit={MAX_LENGTHS.card}
        autoFocus={textError !== undefined}
        autoComplete="off"
        enterKeyHint="done"
        onChangeText={changeText}
      />
      {hasMultipleActions(card.text) && (
        <Notice
          tone="warning"
          title="This looks like two actions"
          message="One action on each card is easier to follow. You can keep it if you like."
        />
      )}
      <View style={styles.picture}>
        <Touchable
          aria-label={`Picture: ${card.image_id === null ? (findSymbolLabel(card.symbol_id) ?? card.text) : 'your photo'}`}
          onPress={() => setIsPickerOpen(true)}
        >
          <PictureTile source={card} size={124} color="stripTile" />
        </Touchable>
        <View style={styles.pictureActions}>
          <Chip label="Choose picture" icon="images" variant="filled" onPress={() => setIsPickerOpen(true)} />
          <Chip
            label="Regenerate picture"
            icon="refresh"
            variant="filled"
            isDisabled={isBlank || regeneration.isRunning}
            onPress={regeneration.runAction}
          />
        </View>
      </View>
      {textWithoutAlternative === card.text && (
        <Notice message="No other picture matches these words. Choose one, or use your own photo." />
      )}
      <ChipGroup>
        <Chip label="Move up" icon="arrow-up" isDisabled={index === 0} onPress={() => moveBy(-1)} />
        <Chip label="Move down" icon="arrow-down" isDisabled={index === cards.length - 1} onPress={() => moveBy(1)} />
        <Chip label="Delete" icon="trash" onPress={deletion.runAction} />
      </ChipGroup>
      {isPickerOpen && <PicturePicker value={card} onSelect={choosePicture} onClose={() => setIsPickerOpen(false)} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picture: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap, paddingVertical: spacing.tiny },
  pictureActions: { flex: 1, gap: spacing.small },
});
