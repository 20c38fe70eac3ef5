import type {Service} from '@contract';
import {useProfile} from '@providers/profile.context';
import {createDeviceStore} from '@store/persisted.store';

/**
 * - `active`: a checkout is handling it.
 * - `delivered`: its receipt is open, but the agent may not have seen it yet.
 * - `unresolved`: the server must be asked.
 * - `cancelled`: the server never received it, and now never will run it.
 */
type ReferenceStatus = 'active' | 'delivered' | 'unresolved' | 'cancelled';

/** A money request whose result the agent has not seen. It holds nothing about the customer. */
export interface SavedReference {
  clientRef: string;
  userId: string;
  service: Service;
  /** Amount plus charge. */
  totalPaise: number;
  status: ReferenceStatus;
}

/** It survives sign-out, because the server can end a session while a result is unknown. */
const useReferencesStore = createDeviceStore<{references: SavedReference[]}>(
  'references',
  {references: []},
  // After a restart, no checkout or receipt is open.
  ({references}) => ({
    references: references.map(saved =>
      saved.status === 'cancelled' ? saved : {...saved, status: 'unresolved'},
    ),
  }),
);

/** The signed-in user's saved references. */
export function useSavedReferences(): SavedReference[] {
  const userId = useProfile().id;
  return useReferencesStore(state => state.references).filter(
    saved => saved.userId === userId,
  );
}

function findReference(clientRef: string): SavedReference | undefined {
  return useReferencesStore
    .getState()
    .references.find(saved => saved.clientRef === clientRef);
}

function listOtherReferences(clientRef: string): SavedReference[] {
  return useReferencesStore
    .getState()
    .references.filter(saved => saved.clientRef !== clientRef);
}

/** Resolves once the reference is in storage. */
export async function saveReference(reference: SavedReference): Promise<void> {
  await useReferencesStore.setState({
    references: [...listOtherReferences(reference.clientRef), reference],
  });
}

/** Does nothing unless the reference is saved with status `from`. */
export function changeReferenceStatus(
  clientRef: string,
  {from, to}: {from: ReferenceStatus; to: ReferenceStatus},
): void {
  const saved = findReference(clientRef);
  if (saved?.status === from) void saveReference({...saved, status: to});
}

export function removeReference(clientRef: string): void {
  useReferencesStore.setState({references: listOtherReferences(clientRef)});
}

export function isReferenceDelivered(clientRef: string): boolean {
  return findReference(clientRef)?.status === 'delivered';
}
