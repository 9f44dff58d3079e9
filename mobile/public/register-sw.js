/* global navigator, window */

// Browsers offer service workers on HTTPS and localhost only.
window.addEventListener('load', () => navigator.serviceWorker?.register('/sw.js'));
