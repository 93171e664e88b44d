const KEY = 'token';

export async function loadToken(): Promise<string | null> {
  return localStorage.getItem(KEY);
}

export async function saveToken(token: string | null): Promise<void> {
  if (token) localStorage.setItem(KEY, token);
  else localStorage.removeItem(KEY);
}

/** Browser tabs share the token. */
export function onTokenChangedElsewhere(listener: (token: string | null) => void): void {
  window.addEventListener('storage', ({ key }) => (key === KEY || key === null) && listener(localStorage.getItem(KEY)));
}
