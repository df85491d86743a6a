const path = require('node:path');
const { generateSW } = require('workbox-build');

const [webDirectory] = process.argv.slice(2);

// Precaches the web build, so that the web app opens without a connection.
generateSW({
  globDirectory: webDirectory,
  globPatterns: ['**/*.{html,js,css,ttf,png,ico}'],
  globIgnores: [],
  maximumFileSizeToCacheInBytes: 10 * 1024 ** 2,
  swDest: path.join(webDirectory, 'service-worker.js'),
  inlineWorkboxRuntime: true,
  sourcemap: false,
  clientsClaim: true,
  navigateFallback: '/index.html',
  // The API routes that a browser can open as a page.
  navigateFallbackDenylist: [/^\/(payments|images|health|ready|metrics)\b/, /^\/\w+\.(csv|json)\b/],
}).then(({ count }) => console.log(`The service worker precaches ${count} files.`));
