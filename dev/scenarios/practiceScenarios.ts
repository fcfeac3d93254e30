export const practiceScenarios = {};
