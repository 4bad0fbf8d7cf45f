import { create } from 'zustand';

/** The count on each tab, by route name. Zero shows nothing. */
export const useTabBadges = create<Record<string, number>>(() => ({}));
