const compileStyles = require('./compileStyles');
const startServer = require('./startServer');

module.exports = async function setUpSuite() {
  const serverStart = startServer();
  compileStyles();
  await serverStart;
};
