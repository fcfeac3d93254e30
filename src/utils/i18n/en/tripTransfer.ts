export const tripTransfer = {};
