import {decodeHTMLStrict} from 'entities/decode';

const COMMENT = {opener: '<!--', closer: '-->', convert: () => ''};
const CDATA = {
  opener: '<![CDATA[',
  closer: ']]>',
  convert: text => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;'),
};
const START_TAG_REST = /(?:[^>"']|"[^"]*"|'[^']*')*>/y;
const GREATER_THAN = 0x3e;
const SLASH = 0x2f;
const SPACE = 0x20;

/**
 * Removes comments and turns CDATA into escaped text, so that in the result
 * every `<` starts a tag and `indexOf` can find elements.
 *
 * @returns {(text: string, isLast: boolean) => string} Takes pieces that may end anywhere.
 */
export function createSectionFilter() {
  let section = null;
  let heldBack = '';

  return function filterSections(piece, isLast) {
    const text = heldBack + piece;
    // A delimiter that starts past this index may be incomplete.
    const safeEnd = text.length - (isLast ? 0 : CDATA.opener.length);
    let output = '';
    let index = 0;
    while (index < safeEnd) {
      const foundIndex = text.indexOf(section ? section.closer : '<!', index);
      const isFound = foundIndex !== -1 && foundIndex < safeEnd;
      const content = text.slice(index, isFound ? foundIndex : safeEnd);
      output += section ? section.convert(content) : content;
      if (!isFound) {
        index = safeEnd;
      } else if (section) {
        index = foundIndex + section.closer.length;
        section = null;
      } else {
        section = [CDATA, COMMENT].find(({opener}) =>
          text.startsWith(opener, foundIndex),
        );
        index = foundIndex + (section?.opener ?? '<!').length;
      }
    }
    heldBack = text.slice(index);
    return output;
  };
}

/**
 * A slice keeps its whole parent string alive in V8. Slicing a concatenation
 * copies the characters instead.
 */
export const copyString = text => ` ${text}`.slice(1);

/** Guides use HTML's named entities too, although XML defines only five. */
const decodeEntities = text =>
  text.includes('&') ? decodeHTMLStrict(text) : text;

/**
 * @param {string} text
 * @param {string} opener `<` and an element name.
 * @returns {number} The index of the next start tag with exactly that name, or -1.
 */
export function findStartTag(text, opener, fromIndex) {
  let index = text.indexOf(opener, fromIndex);
  while (index !== -1) {
    const nextCode = text.charCodeAt(index + opener.length);
    if (nextCode <= SPACE || nextCode === GREATER_THAN || nextCode === SLASH) {
      return index;
    }
    index = text.indexOf(opener, index + 1);
  }
  return -1;
}

/** @returns {number} The index after the start tag at `tagIndex`, or -1 when it is incomplete. */
export function findStartTagEnd(text, tagIndex) {
  const index = text.indexOf('>', tagIndex);
  if (index === -1) {
    return -1;
  }
  if (text[index - 1] === '"' && text[index - 2] !== '=') {
    return index + 1;
  }
  // The `>` may be inside an attribute value.
  START_TAG_REST.lastIndex = tagIndex;
  return START_TAG_REST.test(text) ? START_TAG_REST.lastIndex : -1;
}

/**
 * @param {string} name
 * @returns {(startTag: string) => string} Reads that attribute's value; '' when absent.
 */
export function createAttributeReader(name) {
  const usualPrefix = ` ${name}="`;
  const anySpelling = new RegExp(`\\s${name}\\s*=\\s*(?:"([^"]*)"|'([^']*)')`);
  return function readAttribute(startTag) {
    const prefixIndex = startTag.indexOf(usualPrefix);
    if (prefixIndex !== -1) {
      const start = prefixIndex + usualPrefix.length;
      return decodeEntities(
        startTag.slice(start, startTag.indexOf('"', start)),
      );
    }
    const match = startTag.includes(name) && anySpelling.exec(startTag);
    return match ? decodeEntities(match[1] ?? match[2]) : '';
  };
}

/**
 * @param {string} body The content of the parent element.
 * @param {string} opener `<` and the child's name.
 * @param {string} closer `</` and the child's name.
 * @param {number} maxCount
 * @returns {{startTag: string, text: string}[]} The children that hold text.
 */
export function readChildren(body, opener, closer, maxCount) {
  const children = [];
  let tagIndex = findStartTag(body, opener, 0);
  while (tagIndex !== -1) {
    const textStart = body.indexOf('>', tagIndex) + 1;
    const isEmpty = body.charCodeAt(textStart - 2) === SLASH;
    const textEnd = isEmpty ? textStart : body.indexOf(closer, textStart);
    if (textStart === 0 || textEnd === -1) {
      break;
    }
    const text = decodeEntities(body.slice(textStart, textEnd)).trim();
    if (text !== '') {
      const startTag = body.slice(tagIndex, textStart);
      if (children.push({startTag, text: copyString(text)}) === maxCount) {
        break;
      }
    }
    tagIndex = findStartTag(body, opener, textEnd);
  }
  return children;
}
