import { readReactionCounts } from '@/lib/people/reactions';
import { useLive } from './useLive';

const NONE = {};

/** By review id, for the user's own meals and their friends'. */
export const useReactionCounts = (): Record<string, number> => useLive(readReactionCounts, ['reactions']).data ?? NONE;
