import type {PatternNode, Range} from './pattern-parser';

/**
 * Whether all of `text` matches `pattern`. `RegExp` backtracks, so a partner's
 * `(\d+)+` could block the thread for hours. This evaluates each node once per
 * start index, which takes polynomial time for every pattern.
 */
export function matchesPattern(pattern: PatternNode, text: string): boolean {
  const cache = new Map<PatternNode, number[][]>();

  /** The indexes at which a match of `node` from any of `starts` can end. */
  function findEnds(node: PatternNode, starts: number[]): number[] {
    const endsByStart = cache.get(node) ?? [];
    cache.set(node, endsByStart);
    const ends = new Set<number>();
    for (const start of starts) {
      endsByStart[start] ??= computeEnds(node, start);
      for (const end of endsByStart[start]) ends.add(end);
    }
    return [...ends];
  }

  function findRepetitionEnds(
    child: PatternNode,
    {min, max}: Range,
    start: number,
  ): number[] {
    // Beyond `text.length + 1`, further repetitions can only match empty text.
    const requiredCount = Math.min(min, text.length + 1);
    let frontier = [start];
    for (let count = 0; count < requiredCount; count++)
      frontier = findEnds(child, frontier);

    const ends = new Set(frontier);
    for (let count = min; count < max && frontier.length > 0; count++) {
      frontier = findEnds(child, frontier).filter(end => !ends.has(end));
      for (const end of frontier) ends.add(end);
    }
    return [...ends];
  }

  function computeEnds(node: PatternNode, start: number): number[] {
    switch (node.type) {
      case 'character':
        return node.expression.test(text.charAt(start)) ? [start + 1] : [];
      case 'start':
        return start === 0 ? [start] : [];
      case 'end':
        return start === text.length ? [start] : [];
      case 'sequence':
        return node.children.reduce(
          (starts, child) => findEnds(child, starts),
          [start],
        );
      case 'alternation':
        return node.children.flatMap(child => findEnds(child, [start]));
      case 'lookahead': {
        const isMatch = findEnds(node.child, [start]).length > 0;
        return isMatch === node.isNegative ? [] : [start];
      }
      case 'repetition':
        return findRepetitionEnds(node.child, node, start);
    }
  }

  return findEnds(pattern, [0]).includes(text.length);
}

/** Bounds on the length of any text that `node` matches. */
export function getMatchLengthRange(node: PatternNode): Range {
  switch (node.type) {
    case 'character':
      return {min: 1, max: 1};
    case 'sequence':
      return node.children
        .map(getMatchLengthRange)
        .reduce(
          (sum, {min, max}) => ({min: sum.min + min, max: sum.max + max}),
          {min: 0, max: 0},
        );
    case 'alternation': {
      const ranges = node.children.map(getMatchLengthRange);
      return {
        min: Math.min(...ranges.map(({min}) => min)),
        max: Math.max(...ranges.map(({max}) => max)),
      };
    }
    case 'repetition': {
      const {min, max} = getMatchLengthRange(node.child);
      const isAlwaysEmpty = max === 0 || node.max === 0;
      return {min: min * node.min, max: isAlwaysEmpty ? 0 : max * node.max};
    }
    default:
      return {min: 0, max: 0};
  }
}
