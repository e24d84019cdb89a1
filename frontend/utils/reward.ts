import type { Reward } from '@/services/api/generated';

export const NO_REWARD: Reward = { text: '', symbol_id: null, image_id: null };

export function isRewardSet({ text, symbol_id, image_id }: Reward): boolean {
  return text.trim() !== '' || symbol_id !== null || image_id !== null;
}

export function getRewardLabel(reward: Reward): string {
  return reward.text.trim() || (isRewardSet(reward) ? 'Picture only' : 'No reward');
}
