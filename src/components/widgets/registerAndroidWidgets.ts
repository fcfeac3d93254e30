import type { Services } from '../../utils/services/services';

export function registerAndroidWidgets(_services: Services): void {}
