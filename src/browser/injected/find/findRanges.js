const MAX_MATCH_COUNT = 1000;
const SKIPPED_ELEMENT = /^(script|style|noscript|textarea|select|video|audio)$/;
// Not white space, so that no query matches across two blocks.
const BLOCK_SEPARATOR = '\0';

function getRenderedChildren(element) {
  const assignedNodes =
    element.localName === 'slot' ? element.assignedNodes() : [];
  if (assignedNodes.length > 0) {
    return assignedNodes;
  }
  return element.localName === 'details' && !element.open
    ? element.querySelectorAll(':scope > summary')
    : (element.shadowRoot ?? element).childNodes;
}

/** Appends the visible text under `element` to `content`. */
function collectText(element, content) {
  const {display, visibility} = getComputedStyle(element);
  if (display === 'none' || SKIPPED_ELEMENT.test(element.localName)) {
    return;
  }
  const isInline = display.startsWith('inline') || display === 'contents';
  const separator = isInline ? '' : BLOCK_SEPARATOR;
  content.text += element.localName === 'br' ? '\n' : separator;
  for (const node of getRenderedChildren(element)) {
    if (node.nodeType === Node.ELEMENT_NODE) {
      collectText(node, content);
    } else if (node.nodeType === Node.TEXT_NODE && visibility === 'visible') {
      content.parts.push({node, startIndex: content.text.length});
      content.text += node.data;
    }
  }
  content.text += separator;
}

function createPattern(query) {
  const source = query
    .replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')
    .replace(/[\s\0]+/g, '\\s+');
  return new RegExp(source, 'gi');
}

/**
 * Finds `query` in the visible text, ignoring case. A match may span inline
 * elements.
 *
 * @param {string} query Not blank.
 * @returns {Range[]} The first MAX_MATCH_COUNT matches, in reading order.
 */
export function findRanges(query) {
  const content = {text: '', parts: []};
  collectText(document.body ?? document.documentElement, content);
  const {text, parts} = content;

  let partIndex = 0;
  function locateCharacter(index) {
    while (parts[partIndex + 1]?.startIndex <= index) {
      partIndex += 1;
    }
    const {node, startIndex} = parts[partIndex];
    return {node, offset: index - startIndex};
  }

  const pattern = createPattern(query.trim());
  const ranges = [];
  let match;
  while (ranges.length < MAX_MATCH_COUNT && (match = pattern.exec(text))) {
    const first = locateCharacter(match.index);
    const last = locateCharacter(pattern.lastIndex - 1);
    const range = document.createRange();
    range.setStart(first.node, first.offset);
    range.setEnd(last.node, last.offset + 1);
    ranges.push(range);
  }
  return ranges;
}
