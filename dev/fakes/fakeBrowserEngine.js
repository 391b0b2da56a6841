/** A `BrowserEngine` that holds one Cookie header per profile and origin. */
export function createFakeBrowserEngine() {
  const cookiesByProfile = {default: new Map(), private: new Map()};
  const engine = {
    blockedHosts: [],
    supportsPrivateProfile: true,
    setCookies(url, profile, cookieHeader) {
      cookiesByProfile[profile].set(new URL(url).origin, cookieHeader);
    },
    getCookies: async (url, profile) =>
      cookiesByProfile[profile].get(new URL(url).origin) ?? '',
    isPrivateProfileSupported: async () => engine.supportsPrivateProfile,
    async clearProfile(profile) {
      cookiesByProfile[profile].clear();
    },
    async setBlockedHosts(hosts) {
      engine.blockedHosts = hosts;
    },
  };
  return engine;
}
