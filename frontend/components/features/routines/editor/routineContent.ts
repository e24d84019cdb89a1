import { isSamePicture, type CaptionedPicture } from '@/components/features/pictures/captionedPicture';
import type { Card, Routine } from '@/services/api/generated';

/** The part of a routine that the editor changes. */
export type RoutineContent = Pick<Routine, 'title' | 'reward' | 'cards'>;

export function getCardIds({ cards }: RoutineContent): string[] {
  return cards.map(({ id }) => id);
}

export function findCard({ cards }: RoutineContent, cardId: string): Card | undefined {
  return cards.find(({ id }) => id === cardId);
}

/** The server trims text, so surrounding spaces are not a difference. */
export function isSameText(first: string, second: string): boolean {
  return first.trim() === second.trim();
}

/** Compares the text and picture of two cards or rewards. */
export function isSameCard(first: CaptionedPicture, second: CaptionedPicture): boolean {
  return isSameText(first.text, second.text) && isSamePicture(first, second);
}

export function isSameContent(first: RoutineContent, second: RoutineContent): boolean {
  return (
    isSameText(first.title, second.title) &&
    isSameCard(first.reward, second.reward) &&
    first.cards.length === second.cards.length &&
    first.cards.every((card, index) => {
      const otherCard = second.cards[index];
      return otherCard?.id === card.id && isSameCard(card, otherCard);
    })
  );
}

export function updateCard(content: RoutineContent, cardId: string, changes: Partial<Card>): RoutineContent {
  return { ...content, cards: content.cards.map((card) => (card.id === cardId ? { ...card, ...changes } : card)) };
}

export function removeCard(content: RoutineContent, cardId: string): RoutineContent {
  return { ...content, cards: content.cards.filter(({ id }) => id !== cardId) };
}

export function moveCard(content: RoutineContent, fromIndex: number, toIndex: number): RoutineContent {
  const cards = [...content.cards];
  cards.splice(toIndex, 0, ...cards.splice(fromIndex, 1));
  return { ...content, cards };
}
