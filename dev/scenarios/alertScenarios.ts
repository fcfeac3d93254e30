export const alertScenarios = {};
