const { fork } = require('node:child_process');

/** Starts one real backend for the whole run. Each test creates its own users on it. */
module.exports = async function startBackend() {
  const backend = fork(require.resolve('@tallygrove/dev/testing/testServerProcess'), {
    execArgv: ['--import', 'tsx'],
  });
  const { apiUrl, controlUrl } = await new Promise((resolve, reject) => {
    backend.once('message', resolve);
    backend.once('exit', (exitCode) =>
      reject(new Error(`test server exited with code ${exitCode}`)),
    );
  });
  process.env.TEST_API_URL = apiUrl;
  process.env.TEST_CONTROL_URL = controlUrl;
  globalThis.backendProcess = backend;
};
