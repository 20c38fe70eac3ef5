import {doc, onSnapshot, type Unsubscribe} from 'firebase/firestore';

import {RequestError} from './errors';
import {getDatabase} from './firestore-connection';
import {
  buildQuery,
  type DocumentSource,
  type ListSource,
  readSnapshot,
  toReadError,
} from './sources';

/** Metadata changes report when a cached snapshot is confirmed by the server. */
const LISTEN_OPTIONS = {includeMetadataChanges: true};

export interface Observer<Data> {
  onData(data: Data): void;
  onError(error: RequestError): void;
}

/**
 * Reports each version of one document, or `null` if it does not exist. Snapshots from
 * Firestore's memory cache are ignored, so going offline never replaces saved data.
 */
export function listenToDocument<Data>(
  source: DocumentSource<Data>,
  {onData, onError}: Observer<Data | null>,
): Unsubscribe {
  return onSnapshot(doc(getDatabase(), source.path), LISTEN_OPTIONS, {
    next(snapshot) {
      if (!snapshot.metadata.fromCache)
        onData(snapshot.exists() ? readSnapshot<Data>(snapshot) : null);
      else if (!snapshot.exists()) onError(new RequestError('unreachable'));
    },
    error: error => onError(toReadError(error)),
  });
}

/** Reports each version of a list, with the same cache rule as `listenToDocument`. */
export function listenToList<Data>(
  source: ListSource<Data>,
  {onData, onError}: Observer<Data[]>,
): Unsubscribe {
  return onSnapshot(buildQuery(source), LISTEN_OPTIONS, {
    next(snapshot) {
      if (!snapshot.metadata.fromCache)
        onData(snapshot.docs.map(readSnapshot<Data>));
      else if (snapshot.empty) onError(new RequestError('unreachable'));
    },
    error: error => onError(toReadError(error)),
  });
}
