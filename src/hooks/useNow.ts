import { useEffect, useState } from 'react';

import { MILLISECONDS_PER_MINUTE } from '../utils/dateFormat';
import { useIsForeground } from './useIsForeground';

/** Returns the device time, updated as each minute begins and on a return to the foreground. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isForeground) {
      return;
    }
    let timer: ReturnType<typeof setTimeout>;
    function updateNow(): void {
      const time = Date.now();
      setNow(time);
      timer = setTimeout(
        updateNow,
        MILLISECONDS_PER_MINUTE - (time % MILLISECONDS_PER_MINUTE),
      );
    }

    updateNow();
    return () => clearTimeout(timer);
  }, [isForeground]);

  return now;
}
