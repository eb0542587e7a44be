module.exports = require('@cinque/mobile/createMetroConfig')(__dirname);
