import type { Verdict } from '@/lib/base/types';
import type { Accent } from '@/theme';
import type { IconName } from './Icon';

/** A verdict's colour never shows without its glyph. */
export const verdictLook = {
  gem: { color: 'gem', icon: 'diamond', outline: 'diamond-outline' },
  disappointment: { color: 'letdown', icon: 'rainy', outline: 'rainy-outline' },
} as const satisfies Record<Verdict, { color: Accent; icon: IconName; outline: IconName }>;
