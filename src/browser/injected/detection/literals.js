// A tolerant scanner for the strings in JSON, JavaScript and markup. It never
// evaluates the text, and runs in linear time.
import {MAX_URL_LENGTH} from '../../detection/protocol.js';

const TOKEN = new RegExp(
  [
    /"(?:[^"\\\n]+|\\.)*"?/,
    /'(?:[^'\\\n]+|\\.)*'?/,
    /`[^`]*`?/,
    /https?:\\*\/\\*\/[^\s"'`<>[\]]*[\w/=%-]/,
    // An escape in a regular expression, which must not start a string or comment.
    /\\./,
    /\/\/.*|\/\*[^]*?(?:\*\/|$)/,
    /[\w$-]+/,
    /[{}[\]:=,;+]/,
  ]
    .map(pattern => pattern.source)
    .join('|'),
  'g',
);
const ESCAPE = /\\(?:u([\da-f]{4})|x([\da-f]{2})|(.))/gi;
const MAX_DEPTH = 40;

/**
 * @typedef {object} Scope An object, array or block.
 * @property {string} key The property or variable that holds it.
 * @property {Scope | null} parent
 * @property {boolean} isArray
 * @property {number} depth
 * @property {Map<string, string>} fields String and number properties, by lowercase name.
 *
 * @typedef {{key: string, value: string, scope: Scope, isProperty: boolean}} Literal
 */

function unescapeText(text) {
  return text.replace(ESCAPE, (_escape, unicode, hex, character) => {
    if (character) {
      return 'nrt'.includes(character) ? '\n' : character;
    }
    return String.fromCharCode(parseInt(unicode ?? hex, 16));
  });
}

const isQuoted = token => /^["'`]/.test(token);
const isComment = token => token[0] === '/';

function removeQuotes(token) {
  // An apostrophe in prose opens a string that only the line's end closes.
  return token.slice(1, token.endsWith(token[0]) ? -1 : token.length);
}

const readToken = token =>
  unescapeText(isQuoted(token) ? removeQuotes(token) : token);

/** Joins `base + '/a.mp4'` and `${base}/a.mp4` into one token where the text assigns `base` a string. */
function foldConstants(tokens) {
  const textByVariable = new Map();
  const getText = token =>
    isQuoted(token) ? removeQuotes(token) : textByVariable.get(token);
  const fillTemplate = token => {
    const filled = token.replace(
      /\$\{(\w+)\}/g,
      (match, name) => textByVariable.get(name) ?? match,
    );
    return filled.length > MAX_URL_LENGTH ? token : filled;
  };
  const folded = [];
  const getLast = offset => folded[folded.length - offset] ?? '';

  for (const token of tokens) {
    if (getLast(2) === '=' && token !== '+') {
      textByVariable.set(getLast(3), getText(getLast(1)));
    }
    const left = getLast(1) === '+' ? getText(getLast(2)) : undefined;
    const right = left === undefined ? undefined : getText(token);
    if (right !== undefined && left.length + right.length <= MAX_URL_LENGTH) {
      folded.splice(-2, 2, `"${left}${right}"`);
    } else {
      folded.push(token[0] === '`' ? fillTemplate(token) : token);
    }
  }
  return folded;
}

function createScope(key, parent, isArray) {
  const depth = parent ? parent.depth + 1 : 0;
  return {key, parent, isArray, depth, fields: new Map()};
}

function getKeyBefore(tokens, index) {
  const isAssigned = tokens[index - 1] === ':' || tokens[index - 1] === '=';
  return isAssigned && index >= 2 ? readToken(tokens[index - 2]) : '';
}

/**
 * @param {string} text
 * @returns {Literal[]} Every whole string or bare URL. An operand of `+` is not whole.
 */
export function findLiterals(text) {
  const tokens = foldConstants(
    (text.match(TOKEN) ?? []).filter(token => !isComment(token)),
  );
  const literals = [];
  let scope = createScope('', null, false);

  tokens.forEach((token, index) => {
    if (token === '{' || token === '[') {
      const parent = scope.depth < MAX_DEPTH ? scope : scope.parent;
      scope = createScope(getKeyBefore(tokens, index), parent, token === '[');
      return;
    }
    if (token === '}' || token === ']') {
      scope = scope.parent ?? scope;
      return;
    }
    const isText = isQuoted(token) || /^https?:/.test(token);
    const isProperty = tokens[index - 1] === ':';
    const isOperand = tokens[index - 1] === '+' || tokens[index + 1] === '+';
    if (isOperand || !(isText || (isProperty && /^\d+$/.test(token)))) {
      return;
    }
    const key = getKeyBefore(tokens, index);
    const value = readToken(token);
    if (isProperty) {
      scope.fields.set(key.toLowerCase(), value);
    }
    if (isText) {
      literals.push({key, value, scope, isProperty});
    }
  });
  return literals;
}

/**
 * @param {Scope} scope
 * @returns {Scope[]} `scope` and its ancestors, innermost first.
 */
export function listScopes(scope) {
  return scope ? [scope, ...listScopes(scope.parent)] : [];
}
