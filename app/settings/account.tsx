import { EditProfile } from '@/components/account/EditProfile';
import { NoAccountPage } from '@/components/account/NoAccountPage';
import { useAccountStore } from '@/stores/accountStore';

export default function AccountRoute() {
  const me = useAccountStore((state) => state.me);
  return me ? <EditProfile me={me} /> : <NoAccountPage />;
}
