import { router } from 'expo-router';

export const openList = (id: string): void => router.push({ pathname: '/list/[id]', params: { id } });
