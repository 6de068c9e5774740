import { router } from 'expo-router';

export const openReview = (id: string): void => router.push({ pathname: '/review/[id]', params: { id } });
