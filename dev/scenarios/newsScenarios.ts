export const newsScenarios = {};
