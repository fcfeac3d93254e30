import type { Runtime } from '../store/runtime';

export async function syncAlerts(_runtime: Runtime): Promise<void> {}
