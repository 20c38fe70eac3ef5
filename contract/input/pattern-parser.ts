const MAX_PATTERN_LENGTH = 500;

/** Back-references, lookbehind, inline flags, and syntax that only Java or POSIX understands. */
const UNSUPPORTED_SYNTAX = /\\(?![dDsSwW])[A-Za-z\d]|\(\?[^:=!]|&&|\[\[:/;

/** A class, an escape, a group opening, a quantifier or any other character. */
const TOKEN =
  /\[(?:\\.|[^\]\\])*\]|\\.|\((?:\?[:=!])?|(?:[*+?]|\{\d+(?:,\d*)?\})\??|[^]/g;

/** JavaScript reads these as literals, but they come from a mistyped class or quantifier. */
const STRAY_BRACKETS = ['{', '}', ']'];

export interface Range {
  min: number;
  max: number;
}

export type PatternNode =
  | {type: 'character'; expression: RegExp}
  | {type: 'start' | 'end'}
  | {type: 'sequence' | 'alternation'; children: PatternNode[]}
  | {type: 'lookahead'; child: PatternNode; isNegative: boolean}
  | ({type: 'repetition'; child: PatternNode} & Range);

function parseQuantifier(token = ''): Range | null {
  if (token.startsWith('*')) return {min: 0, max: Infinity};
  if (token.startsWith('+')) return {min: 1, max: Infinity};
  if (token.startsWith('?')) return {min: 0, max: 1};
  if (!token.startsWith('{')) return null;
  const [min, max = min] = token.replace(/[{}?]/g, '').split(',');
  return {min: Number(min), max: max ? Number(max) : Infinity};
}

function parseAtom(tokens: string[]): PatternNode {
  const token = tokens.shift() ?? '';
  if (token === '^') return {type: 'start'};
  if (token === '$') return {type: 'end'};
  if (!token.startsWith('('))
    return {type: 'character', expression: new RegExp(token)};

  const child = parseAlternation(tokens);
  tokens.shift(); // The closing parenthesis.
  return token === '(?=' || token === '(?!'
    ? {type: 'lookahead', child, isNegative: token === '(?!'}
    : child;
}

function parseSequence(tokens: string[]): PatternNode {
  const children: PatternNode[] = [];
  while (tokens.length > 0 && tokens[0] !== '|' && tokens[0] !== ')') {
    const child = parseAtom(tokens);
    const range = parseQuantifier(tokens[0]);
    if (range) tokens.shift();
    children.push(range ? {type: 'repetition', child, ...range} : child);
  }
  return {type: 'sequence', children};
}

function parseAlternation(tokens: string[]): PatternNode {
  const children = [parseSequence(tokens)];
  while (tokens[0] === '|') {
    tokens.shift();
    children.push(parseSequence(tokens));
  }
  return {type: 'alternation', children};
}

function isValidRegExp(source: string): boolean {
  try {
    RegExp(source);
    return true;
  } catch {
    return false;
  }
}

/** Parses a partner's regular expression; `null` if it is empty, malformed or unsupported. */
export function parsePattern(pattern: string): PatternNode | null {
  if (pattern.length > MAX_PATTERN_LENGTH) return null;
  const source = pattern.trim().replace(/^\/(.+)\/$/, '$1');
  if (UNSUPPORTED_SYNTAX.test(source) || !isValidRegExp(source)) return null;
  const tokens = source.match(TOKEN);
  if (!tokens || tokens.some(token => STRAY_BRACKETS.includes(token)))
    return null;
  return parseAlternation(tokens);
}
