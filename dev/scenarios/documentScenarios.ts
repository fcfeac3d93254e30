export const documentScenarios = {};
