import type { VerdictFilter } from '@/lib/base/types';
import { SignedIn } from './SignedIn';
import { WallList } from './WallList';

interface Props {
  filter: VerdictFilter;
}

export function FriendsWall({ filter }: Props) {
  return (
    <SignedIn>
      <WallList key={filter} query={{ verdict: filter }} />
    </SignedIn>
  );
}
