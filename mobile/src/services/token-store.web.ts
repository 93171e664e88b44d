const KEY = 'token';

export async function loadToken(): Promise<string | null> {
  return localStorage.getItem(KEY);
}

export async function saveToken(token: string | null): Promise<void> {
  if (token) localStorage.setItem(KEY, token);
  else localStorage.removeItem(KEY);
}
