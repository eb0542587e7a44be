module.exports = { getCrashlytics: jest.fn(() => ({})), recordError: jest.fn() };
