import { create } from 'zustand';

interface ConnectionState {
  /** Whether the server answered the last request. */
  online: boolean;
}

export const useConnectionStore = create<ConnectionState>(() => ({ online: true }));
