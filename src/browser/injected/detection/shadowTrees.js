// Reaches into shadow trees, closed ones included.
import {observeMethod} from './hooks.js';

const shadowRootByHost = new WeakMap();

/**
 * @param {Document | ShadowRoot} root
 * @param {(element: Element) => void} onElement Called for each element, in every tree under `root`.
 * @param {(root: ShadowRoot) => void} [onShadowRoot]
 */
export function walkTrees(root, onElement, onShadowRoot) {
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_ELEMENT);
  let element;
  while ((element = walker.nextNode())) {
    onElement(element);
    const shadowRoot = element.shadowRoot ?? shadowRootByHost.get(element);
    if (shadowRoot) {
      onShadowRoot?.(shadowRoot);
      walkTrees(shadowRoot, onElement, onShadowRoot);
    }
  }
}

/** @param {(root: ShadowRoot) => void} onAttached */
export function observeShadowRoots(onAttached) {
  observeMethod(Element.prototype, 'attachShadow', ({receiver, result}) => {
    shadowRootByHost.set(receiver, result);
    onAttached(result);
  });
}
