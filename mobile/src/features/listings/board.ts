import { BOARDS, type Board } from '@hanin/contract/listings';
import { useLocalSearchParams } from 'expo-router';

/** The board that the address names, or the first. */
export function useBoard(): Board {
  const { board } = useLocalSearchParams<{ board?: string }>();
  return BOARDS.find((each) => each === board) ?? BOARDS[0];
}
