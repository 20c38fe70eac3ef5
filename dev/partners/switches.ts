import {FieldValue, type Firestore} from 'firebase-admin/firestore';

/** Switches of this scope apply to every agent who has none of their own. */
const ALL_AGENTS = 'all';

const optionsByName = new Map<string, readonly [string, ...string[]]>();

export interface PartnerSwitchState {
  name: string;
  options: readonly string[];
  value: string;
}

function getScopeRef(db: Firestore, scope: string) {
  return db.collection('devSwitches').doc(scope);
}

/**
 * Registers a switch whose default is its first option, and returns its reader.
 * A name that starts with `next_` resets after one read. Values live in Firestore
 * because the emulator may run each function in its own process.
 */
export function definePartnerSwitch<const Option extends string>(
  name: string,
  options: readonly [Option, ...Option[]],
): (db: Firestore, agentId?: string) => Promise<Option> {
  optionsByName.set(name, options);
  return async (db, agentId = ALL_AGENTS) => {
    const scopes = await db.getAll(
      getScopeRef(db, agentId),
      getScopeRef(db, ALL_AGENTS),
    );
    const scope = scopes.find(snapshot => snapshot.get(name) !== undefined);
    if (!scope) return options[0];
    if (name.startsWith('next_'))
      await scope.ref.update({[name]: FieldValue.delete()});
    return scope.get(name) as Option;
  };
}

/** Sets a switch for one agent, so that parallel tests stay independent, or for all. */
export async function setPartnerSwitch(
  db: Firestore,
  name: string,
  value: string,
  agentId = ALL_AGENTS,
): Promise<void> {
  if (!optionsByName.get(name)?.includes(value)) {
    throw new Error(`Partner switch "${name}" has no option "${value}"`);
  }
  await getScopeRef(db, agentId).set({[name]: value}, {merge: true});
}

export async function listPartnerSwitches(
  db: Firestore,
): Promise<PartnerSwitchState[]> {
  const snapshot = await getScopeRef(db, ALL_AGENTS).get();
  return [...optionsByName].map(([name, options]) => ({
    name,
    options,
    value: snapshot.get(name) ?? options[0],
  }));
}
