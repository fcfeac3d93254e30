// These tests read the projects that `npm run prebuild` generates.
module.exports = { roots: ['<rootDir>/test/nativeBuild'] };
