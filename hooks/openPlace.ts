import { router } from 'expo-router';

export const openPlace = (id: string): void => router.push({ pathname: '/place/[id]', params: { id } });
