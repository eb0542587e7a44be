module.exports = {
  ...require('@cinque/mobile/tailwind.config'),
  // Tailwind otherwise sets 50 variables on every element, a cost that the phone does not have.
  experimental: { optimizeUniversalDefaults: true },
};
