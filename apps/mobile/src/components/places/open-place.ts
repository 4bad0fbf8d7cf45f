import { router } from 'expo-router';

export const placePath = (id: string): `/providers/${string}` => `/providers/${id}`;

// Navigating, unlike pushing, opens one page for a double tap.
export const openPlace = (id: string): void => router.navigate(placePath(id));
