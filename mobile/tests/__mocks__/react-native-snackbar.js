module.exports = { Snackbar: { show: jest.fn(), dismiss: jest.fn() } };
