import { useEffect, type ReactNode } from 'react';

import { useDb } from '@/shared/hooks/useDb';

import { useWiring } from './useWiring';

/** Runs what works behind the screens, such as reminders and sync. */
export function Services(): ReactNode {
  const db = useDb();
  const parts = useWiring('afterFirstScreen')?.parts;
  useEffect(() => {
    const stops = parts?.map((part) => part.start?.(db));
    return () => stops?.forEach((stop) => stop?.());
  }, [db, parts]);
  return parts?.map(({ Overlay }, index) => Overlay && <Overlay key={index} />);
}
