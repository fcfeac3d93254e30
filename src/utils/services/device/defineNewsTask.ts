import type { Services } from '../services';

export function defineNewsTask(_services: Services): void {}
