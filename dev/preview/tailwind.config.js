module.exports = require('@cinque/mobile/tailwind.config');
