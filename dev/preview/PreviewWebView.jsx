import {useEffect, useImperativeHandle, useRef} from 'react';

const FRAME_STYLE = {flex: 1, width: '100%', border: 0, background: 'white'};

const isOwnOrigin = url => new URL(url).origin === window.location.origin;

/**
 * Drives an iframe as a web view. It keeps its own back stack, because the
 * history of every iframe is joined with the preview's.
 */
function createFrameController(frame, getProps) {
  const urls = [];
  let index = -1;

  function reportState(isLoading) {
    getProps().onNavigationChange({
      url: urls[index],
      title: isLoading ? '' : frame.contentDocument.title,
      canGoBack: index > 0,
      canGoForward: index < urls.length - 1,
      isLoading,
    });
  }

  function showEntry(nextIndex) {
    index = nextIndex;
    const url = urls[index];
    reportState(true);
    if (isOwnOrigin(url)) {
      getProps().onProgress(0.3);
      frame.contentWindow.location.replace(url);
    } else {
      frame.contentWindow.location.replace('about:blank');
      const description = `The preview loads ${window.location.origin} only`;
      getProps().onLoadError({url, description});
    }
  }

  function loadUrl(url) {
    if (url !== urls[index]) {
      urls.splice(index + 1, Infinity, url);
      index += 1;
    }
    showEntry(index);
  }

  function handleClick(event) {
    const link = event.target.closest('a[href]');
    if (!link || event.defaultPrevented) {
      return;
    }
    event.preventDefault();
    if (link.target === '_blank') {
      getProps().onOpenWindow(link.href);
    } else if (
      getProps().onShouldNavigate({url: link.href, isTopFrame: true})
    ) {
      loadUrl(link.href);
    }
  }

  // The dev server makes each page dispatch this before its own scripts.
  frame.addEventListener('documentstart', () => {
    const pageWindow = frame.contentWindow;
    pageWindow.ReactNativeWebView = {
      postMessage: data => getProps().onMessage(data),
    };
    pageWindow.eval(getProps().documentStartScript);
    pageWindow.addEventListener('click', handleClick);
  });
  frame.addEventListener('load', () => {
    if (frame.contentDocument?.URL.startsWith('http')) {
      getProps().onProgress(1);
      reportState(false);
    }
  });

  return {
    loadUrl,
    goBack: () => showEntry(index - 1),
    goForward: () => showEntry(index + 1),
    reload: () => showEntry(index),
    stopLoading: () => frame.contentWindow.stop(),
    injectJavaScript: source => frame.contentWindow.eval(source),
  };
}

/**
 * The preview's web view. It loads the dev server's origin only, and has no
 * profiles, ad blocking or desktop mode.
 *
 * @param {import('../../src/platform/platformTypes.js').WebViewProps} props
 */
export function PreviewWebView({ref, ...props}) {
  const frameRef = useRef(null);
  const controllerRef = useRef(null);
  const propsRef = useRef(props);
  propsRef.current = props;

  useImperativeHandle(ref, () => {
    controllerRef.current ??= createFrameController(
      frameRef.current,
      () => propsRef.current,
    );
    return controllerRef.current;
  }, []);

  useEffect(() => {
    controllerRef.current.loadUrl(propsRef.current.initialUrl);
  }, []);

  return (
    <iframe
      ref={frameRef}
      title="Web page"
      allow="autoplay; fullscreen"
      style={FRAME_STYLE}
    />
  );
}
