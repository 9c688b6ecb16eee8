import {
  useContext,
  useDeferredValue,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';

import { OpenProfileContext, profileKey } from '@/features/profiles/ui/useOpenProfile';
import { queryClient } from '@/shared/hooks/queryClient';
import { useDb } from '@/shared/hooks/useDb';
import { localDay } from '@/shared/utils/days';

import { upperHalf } from './homeQueries';

const UNSEEN = { opacity: 0, pointerEvents: 'none' } as const;

/**
 * Builds the navigator out of sight while SQLite is at work, and hands it the profile once Home's
 * upper half has been read.
 */
export function HeadStart({ children }: { children: ReactNode }): ReactElement {
  const db = useDb();
  const profile = useContext(OpenProfileContext);
  const [homeIsRead, setHomeIsRead] = useState(false);
  // A deferred render pauses for SQLite's answers, and is dropped if the Lock screen comes instead.
  const hasTimeToSpare = useDeferredValue(true, false);

  useEffect(() => {
    if (!profile || homeIsRead) return;
    const [key, load] = upperHalf(localDay());
    // This never rejects. Home asks again, and shows the failure.
    void queryClient
      .prefetchQuery({ queryKey: profileKey(profile, key), queryFn: () => load(db, profile) })
      .then(() => setHomeIsRead(true));
  }, [db, profile, homeIsRead]);

  return (
    <View aria-hidden={!homeIsRead} className="flex-1" style={!homeIsRead && UNSEEN}>
      <OpenProfileContext value={homeIsRead ? profile : undefined}>
        {(homeIsRead || hasTimeToSpare) && children}
      </OpenProfileContext>
    </View>
  );
}

/** Inside `HeadStart`, holds back what needs the profile. */
export function ForOpenProfile({ children }: { children: ReactNode }): ReactNode {
  return useContext(OpenProfileContext) && children;
}
