import { router, type Href } from 'expo-router';
import { create } from 'zustand';

/** Where a signed-out visitor was heading, such as a shared meetup. Signing in or up leads there. */
export const useDestination = create<{ href: Href | null }>(() => ({ href: null }));

/** Opens it over Home, so that there is somewhere to go back to. */
export function goToDestination(): void {
  const { href } = useDestination.getState();
  useDestination.setState({ href: null });
  if (href && href !== '/') router.navigate(href);
}
