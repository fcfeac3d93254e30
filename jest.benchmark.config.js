const { projects } = require('./jest.config');

const appProject = projects.find((project) => project.displayName === 'app');

module.exports = { ...appProject, testMatch: ['**/*.benchmark.tsx'], testTimeout: 600_000 };
