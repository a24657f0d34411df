export function createFakeConnectivity() {
  const connectivity = {
    isOffline: false,
    checkIsOffline: () => Promise.resolve(connectivity.isOffline),
  };
  return connectivity;
}
