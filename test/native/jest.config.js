module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/native'],
  testTimeout: 120_000,
};
