import { BOARDS, type Board } from '@hanin/contract/listings';
import { useParams } from '@/navigation/params';

/** The board that the address names, or the first. */
export function useBoard(): Board {
  const { board } = useParams<'Community' | 'WriteListing'>();
  return BOARDS.find((each) => each === board) ?? BOARDS[0];
}
