import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useApi } from '../../../hooks/useApi';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsScreenFocused } from '../../../hooks/useIsScreenFocused';
import { readData } from '../../../services/api/readData';
import { getServerTime } from '../../../services/serverClock';

const TYPING_DEBOUNCE_MS = 300;

/** The query's data is the student's last scan today, or null if there is none. */
export function useLastStudentScan(studentRef: string) {
  const api = useApi();
  const date = useFormatters().getDateKey(getServerTime());
  const [settledStudentRef, setSettledStudentRef] = useState<string>();

  useEffect(() => {
    const timer = setTimeout(() => setSettledStudentRef(studentRef), TYPING_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [studentRef]);

  return useQuery({
    queryKey: ['attendance', 'student', studentRef, date],
    queryFn: async ({ signal }) => {
      const scans = await readData(
        api.GET('/attendance', { params: { query: { studentRef, date } }, signal }),
      );
      return scans[scans.length - 1] ?? null;
    },
    enabled: studentRef === settledStudentRef,
    subscribed: useIsScreenFocused(),
    // An old answer about where a child is would mislead, so none is kept.
    gcTime: 0,
    meta: { isPersisted: false },
  });
}
