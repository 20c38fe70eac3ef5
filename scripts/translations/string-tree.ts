export type StringTree = string | object;

/** Texts by dotted key. */
export type Strings = Record<string, string>;

function joinKey(parentKey: string, name: string): string {
  return parentKey ? `${parentKey}.${name}` : name;
}

export function flattenTree(tree: StringTree, key = ''): Strings {
  if (typeof tree === 'string') return {[key]: tree};
  const children = Object.entries(tree).map(([name, child]) =>
    flattenTree(child, joinKey(key, name)),
  );
  return Object.assign({}, ...children);
}

/** Nests `strings` in the shape and order of `template`. Keys that either lacks are omitted. */
export function nestStrings(
  strings: Strings,
  template: StringTree,
  key = '',
): StringTree | undefined {
  if (typeof template === 'string') return strings[key];
  const entries = Object.entries(template)
    .map(([name, child]) => [
      name,
      nestStrings(strings, child, joinKey(key, name)),
    ])
    .filter(([, child]) => child !== undefined);
  if (entries.length === 0) return undefined;
  const isWholeArray =
    Array.isArray(template) && entries.length === template.length;
  return isWholeArray
    ? entries.map(([, child]) => child)
    : Object.fromEntries(entries);
}
