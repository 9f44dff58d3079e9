/* global window */

// Browsers offer service workers on HTTPS and localhost only.
window.addEventListener('load', () => window.navigator.serviceWorker?.register('/sw.js'));
