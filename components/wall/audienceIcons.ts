import type { IconName } from '@/components/ui/Icon';
import type { Audience } from '@/lib/base/types';

export const AUDIENCE_ICONS: Record<Audience, IconName> = { followers: 'people', private: 'lock-closed' };
