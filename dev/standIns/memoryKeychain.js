/** Stands in for the `keychain` service. */
export function createMemoryKeychain() {
  let savedToken = null;
  return {
    getToken: async () => savedToken,
    saveToken: async token => {
      savedToken = token;
    },
    clearToken: async () => {
      savedToken = null;
    },
  };
}
