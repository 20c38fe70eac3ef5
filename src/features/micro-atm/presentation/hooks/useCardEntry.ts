import {useEffect, useState} from 'react';

import type {CardData} from '@contract';
import {useDevices} from '@providers/devices.context';
import type {
  CardReaderDriver,
  ReaderPrompt,
} from '@services/card-reader/card-reader.types';
import {
  openReaderSession,
  type ReaderSession,
} from '@services/card-reader/reader-session';

export type EntryPrompt = ReaderPrompt | 'connecting';

type CardEntry =
  | {status: 'waiting'; prompt: EntryPrompt}
  | {status: 'failed'; error: unknown}
  | {status: 'read'; card: CardData; session: ReaderSession};

export interface CardEntryOptions {
  driver: CardReaderDriver;
  readerId: string;
  amountPaise: number;
}

/** Connects and reads one card on mount. Unmounting cancels on the reader and disconnects. */
export function useCardEntry({
  driver,
  readerId,
  amountPaise,
}: CardEntryOptions): CardEntry {
  const {bluetooth} = useDevices();
  const [entry, setEntry] = useState<CardEntry>({
    status: 'waiting',
    prompt: 'connecting',
  });

  useEffect(() => {
    let isMounted = true;
    let session: ReaderSession | undefined;

    const readCard = async () => {
      session = await openReaderSession(bluetooth, driver, readerId);
      if (!isMounted) return session.close();
      const card = await session.readCard(amountPaise, prompt =>
        setEntry({status: 'waiting', prompt}),
      );
      setEntry({status: 'read', card, session});
    };
    readCard().catch(async error => {
      await session?.close();
      setEntry({status: 'failed', error});
    });

    return () => {
      isMounted = false;
      void session?.close();
    };
  }, [bluetooth, driver, readerId, amountPaise]);

  return entry;
}
