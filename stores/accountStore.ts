import { create } from 'zustand';
import type { AccountState } from '@/lib/account/state';
import { accountState, onAccountChange } from '@/lib/boot/account';

export const useAccountStore = create<AccountState>(accountState);

onAccountChange((state) => useAccountStore.setState(state));
