/** Reports what the app's other tabs write to AsyncStorage, which is `localStorage` in a browser. */
export function watchOtherTabs(listener: (key: string, value: string | null) => void): void {
  // The value is read again, since this tab may have written a newer one while the event was on its way.
  window.addEventListener('storage', ({ key }) => key !== null && listener(key, localStorage.getItem(key)));
}
