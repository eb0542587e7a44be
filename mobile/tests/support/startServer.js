const { fork } = require('node:child_process');

module.exports = async function startServer() {
  const serverProcess = fork(require.resolve('@cinque/dev/testing/demoServerProcess'), {
    execArgv: ['--import', 'tsx'],
  });
  const { apiUrl, controlUrl } = await new Promise((resolve, reject) => {
    serverProcess
      .once('message', resolve)
      .once('exit', (code) => reject(new Error(`server process exited with code ${code}`)));
  });
  Object.assign(process.env, { TEST_API_URL: apiUrl, TEST_CONTROL_URL: controlUrl });
  globalThis.serverProcess = serverProcess;
};
