import type {Service} from '@contract';
import {createUserStore} from '@store/persisted.store';

/** A money request whose result the agent has not seen. It holds nothing about the customer. */
export interface SavedReference {
  clientRef: string;
  service: Service;
  /** Amount plus charge. */
  totalPaise: number;
  /**
   * `active`: a checkout is handling it. `unresolved`: the server must be asked.
   * `cancelled`: the server never received it, and now never will run it.
   */
  status: 'active' | 'unresolved' | 'cancelled';
}

export const useReferencesStore = createUserStore<{
  references: SavedReference[];
}>(
  'references',
  {references: []},
  // After a restart no checkout is running, so an active reference is saved as unresolved.
  ({references}) => ({
    references: references.map(saved =>
      saved.status === 'active' ? {...saved, status: 'unresolved'} : saved,
    ),
  }),
);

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

/** Does nothing if the reference is not saved. */
export function setReferenceStatus(
  clientRef: string,
  status: SavedReference['status'],
): void {
  useReferencesStore.setState(({references}) => ({
    references: references.map(saved =>
      saved.clientRef === clientRef ? {...saved, status} : saved,
    ),
  }));
}

export function removeReference(clientRef: string): void {
  useReferencesStore.setState({references: listOtherReferences(clientRef)});
}
