/** Each `queryUrl` is followed by the percent-encoded search text. */
export const SEARCH_ENGINES = {
  duckduckgo: {name: 'DuckDuckGo', queryUrl: 'https://duckduckgo.com/?q='},
  google: {name: 'Google', queryUrl: 'https://www.google.com/search?q='},
  bing: {name: 'Bing', queryUrl: 'https://www.bing.com/search?q='},
  brave: {name: 'Brave Search', queryUrl: 'https://search.brave.com/search?q='},
};
