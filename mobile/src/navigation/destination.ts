import type { Href } from 'expo-router';
import { create } from 'zustand';

/** Where a signed-out visitor was heading, such as a shared meetup. Signing in or up leads there. */
export const useDestination = create<{ href: Href | null }>(() => ({ href: null }));
