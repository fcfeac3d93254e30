// These tests read the output of `npm run bundle` and `npm run prebuild`.
module.exports = { roots: ['<rootDir>/test/nativeBuild'] };
