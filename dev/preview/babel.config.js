module.exports = require('@cinque/mobile/babel.config');
