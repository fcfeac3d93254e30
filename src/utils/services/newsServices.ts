export type NewsServices = object;
