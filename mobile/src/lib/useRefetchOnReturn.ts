import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

/** For a feed that the server sends no signal about: refetches it when its screen is shown again. */
export function useRefetchOnReturn({ refetch }: { refetch(): unknown }): void {
  const wasShown = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (wasShown.current) refetch();
      wasShown.current = true;
    }, [refetch]),
  );
}
