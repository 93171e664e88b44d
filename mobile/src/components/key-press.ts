import type { Role } from 'react-native';

/** On a phone the system already lets an attached keyboard press every kind of control. */
export function keyPressFor(_role: Role): object | undefined {
  return undefined;
}
