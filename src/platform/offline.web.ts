export function keepAppOffline(): void {
  // Only the release build has a service worker, and only a secure address may run one.
  if (!__DEV__ && "serviceWorker" in navigator)
    void navigator.serviceWorker.register("/service-worker.js");
}
