import type { Role } from 'react-native';

/** Phones activate every role from an attached keyboard by themselves. */
export function keyPressFor(_role: Role): object | undefined {
  return undefined;
}
