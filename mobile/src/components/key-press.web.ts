import type { KeyboardEvent } from 'react';
import type { Role } from 'react-native';

/** react-native-web leaves these keys to the browser, which acts on them only for real links and inputs. */
const KEYS: Partial<Record<Role, string>> = { link: 'Enter', checkbox: ' ', radio: ' ', tab: ' ' };

export function keyPressFor(role: Role): object | undefined {
  if (!KEYS[role]) return undefined;
  return {
    onKeyDown(event: KeyboardEvent<HTMLElement>): void {
      if (event.key !== KEYS[role] || event.target !== event.currentTarget) return;
      event.preventDefault();
      event.currentTarget.click();
    },
  };
}
