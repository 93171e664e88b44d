export const RETURN_TO = 'web';

/** Leaves for a sign-in provider's page, which comes back to the app's return screen. */
export async function openProviderPage(url: string): Promise<null> {
  window.location.assign(url);
  return null;
}
