const MATCH_COLOR = 'rgba(255, 221, 0, 0.4)';
const ACTIVE_MATCH_COLOR = 'rgba(255, 122, 0, 0.55)';
const HOST_STYLE =
  'all:initial;position:absolute;top:0;left:0;z-index:2147483647;pointer-events:none';

function createBox(rect, origin, color) {
  const box = document.createElement('div');
  Object.assign(box.style, {
    position: 'absolute',
    left: `${rect.left - origin.left}px`,
    top: `${rect.top - origin.top}px`,
    width: `${rect.width}px`,
    height: `${rect.height}px`,
    borderRadius: '2px',
    background: color,
  });
  return box;
}

// A box outside the viewport could enlarge the scrollable area.
const isInViewport = rect =>
  rect.bottom > 0 &&
  rect.top < innerHeight &&
  rect.right > 0 &&
  rect.left < innerWidth;

/**
 * Draws boxes over ranges. Wrapping matches in elements would break pages that
 * keep references to their text nodes, and iOS 16 lacks the Highlight API.
 *
 * @returns {{showRanges: (ranges: Range[], activeIndex: number) => void, remove: () => void}}
 */
export function createHighlighter() {
  const host = document.createElement('beamlet-highlights');
  host.style.cssText = HOST_STYLE;
  const root = host.attachShadow({mode: 'open'});
  let shown = {ranges: [], activeIndex: -1};
  let frameId = 0;

  function drawBoxes() {
    const origin = host.getBoundingClientRect();
    const boxes = document.createDocumentFragment();
    shown.ranges.forEach((range, index) => {
      const color =
        index === shown.activeIndex ? ACTIVE_MATCH_COLOR : MATCH_COLOR;
      Array.from(range.getClientRects())
        .filter(isInViewport)
        .forEach(rect => boxes.appendChild(createBox(rect, origin, color)));
    });
    root.textContent = '';
    root.appendChild(boxes);
  }

  function scheduleDraw() {
    cancelAnimationFrame(frameId);
    frameId = requestAnimationFrame(drawBoxes);
  }

  document.documentElement.appendChild(host);
  addEventListener('scroll', scheduleDraw, true);
  addEventListener('resize', scheduleDraw);

  return {
    showRanges(ranges, activeIndex) {
      shown = {ranges, activeIndex};
      drawBoxes();
    },
    remove() {
      cancelAnimationFrame(frameId);
      removeEventListener('scroll', scheduleDraw, true);
      removeEventListener('resize', scheduleDraw);
      host.remove();
    },
  };
}
