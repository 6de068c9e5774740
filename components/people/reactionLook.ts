import type { IconName } from '@/components/ui/Icon';
import type { Emoji } from '@/lib/people/tables';
import type { Accent } from '@/theme';

/** None of these takes a verdict's colour. */
export const reactionLook = {
  yum: { color: 'highlight', icon: 'happy', outline: 'happy-outline' },
  want: { color: 'hazard', icon: 'heart', outline: 'heart-outline' },
  wow: { color: 'action', icon: 'sparkles', outline: 'sparkles-outline' },
} as const satisfies Record<Emoji, { color: Accent; icon: IconName; outline: IconName }>;
