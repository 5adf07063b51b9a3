import { parse } from '@babel/parser';
import { decode } from 'vlq';

// A map's `names` tell the token at a position, never the function around it. That is found from
// marks: `[line, column, name]` in order, each holding until the next. Lines and columns count
// from 0. A callback with no name counts as part of the function that it is written in.

const FUNCTION = /Function(?:Declaration|Expression)$|Method$/;
const CLASS = /^Class(?:Declaration|Expression)$/;
// `const Cart = memo(() => …)` names the function, as far as a reader is concerned.
const WRAPPER = /^(?:memo|forwardRef|useCallback|useMemo|debounce|throttle)$/;
const TRANSPARENT = /^(?:TSAs|TSSatisfies|TypeCast)Expression$/;

const positionOf = ({ line, column }) => [line - 1, column];

function nameIn(node) {
  if (node?.type === 'MemberExpression') return node.computed ? undefined : nameIn(node.property);
  if (node?.type === 'PrivateName') return nameIn(node.id);
  const text = node?.type === 'StringLiteral' ? node.value : node?.name;
  return typeof text === 'string' ? { text, at: positionOf(node.loc.start) } : undefined;
}

const keyOf = (node) => (node.computed ? undefined : nameIn(node.key));

/** The name that a node gives to the value under one of its fields. */
function nameGiven(node, field, given) {
  if (field === 'init') return nameIn(node.id);
  if (field === 'right') return node.type.startsWith('Assignment') ? nameIn(node.left) : undefined;
  if (field === 'value') return keyOf(node);
  if (field === 'arguments') return WRAPPER.test(nameIn(node.callee)?.text) ? given : undefined;
  return TRANSPARENT.test(node.type) ? given : undefined;
}

function pluginsFor(path) {
  if (/\.[cm]?ts$/.test(path)) return ['typescript', 'decorators-legacy'];
  return [path.endsWith('.tsx') ? 'typescript' : 'flow', 'jsx', 'decorators-legacy'];
}

/** The marks of some code. `spell({text, at})` may know a minified name's original. */
export function marksOfCode(code, path, spell = ({ text }) => text) {
  const marks = [];
  function visit(node, { given, inside, owner }) {
    let name;
    if (CLASS.test(node.type)) {
      const className = nameIn(node.id) ?? given;
      owner = className && spell(className);
    } else if (FUNCTION.test(node.type)) {
      const own = nameIn(node.id) ?? keyOf(node) ?? given;
      name = own && [owner, spell(own)].filter(Boolean).join('.');
      owner = undefined;
    }
    if (name) marks.push([...positionOf(node.loc.start), name]);
    for (const field of Object.keys(node)) {
      const value = node[field];
      for (const child of Array.isArray(value) ? value : [value]) {
        if (typeof child?.type !== 'string') continue;
        visit(child, { given: nameGiven(node, field, given), inside: name ?? inside, owner });
      }
    }
    if (name) marks.push([...positionOf(node.loc.end), inside]);
  }
  const { program } = parse(code, {
    sourceType: 'unambiguous',
    errorRecovery: true,
    attachComment: false,
    plugins: pluginsFor(path),
  });
  visit(program, { inside: null });
  return marks.sort(byPosition);
}

export const byPosition = (a, b) => a[0] - b[0] || a[1] - b[1];

/** Metro lists each source's functions in its maps, and Hermes's keep that list. */
export function marksOfMetro({ names, mappings }) {
  const marks = [];
  let line = 0;
  let name = 0;
  for (const group of mappings.split(';')) {
    let column = 0;
    for (const mapping of group.split(',').filter(Boolean)) {
      const [columns, nameStep, lines = 0] = decode(mapping);
      column += columns;
      name += nameStep;
      line += lines;
      marks.push([line, column, names[name] === '<global>' ? null : names[name].replace('#', '.')]);
    }
  }
  return marks;
}
