import { Redirect } from 'expo-router';
import { useState } from 'react';
import { NoAccountPage } from '@/components/account/NoAccountPage';
import { SignInFlow } from '@/components/account/SignInFlow';
import { useAccountStore } from '@/stores/accountStore';

export default function SignInRoute() {
  const [statusOnArrival] = useState(() => useAccountStore.getState().status);
  if (statusOnArrival === 'signedIn') return <Redirect href="/profile" />;
  return statusOnArrival === 'unconfigured' ? <NoAccountPage /> : <SignInFlow />;
}
