import type { ColorName } from '@/constants/colors';

import type { IconName } from './Icon';

export const tones = {
  info: { content: 'infoText', background: 'infoTint', icon: 'information-circle' },
  success: { content: 'successText', background: 'successTint', icon: 'checkmark-circle' },
  warning: { content: 'warningText', background: 'warningTint', icon: 'warning' },
  error: { content: 'accent', background: 'accentTint', icon: 'alert-circle' },
} satisfies Record<string, { content: ColorName; background: ColorName; icon: IconName }>;

export type Tone = keyof typeof tones;
