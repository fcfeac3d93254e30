import type { Runtime } from '../store/runtime';

export async function publishWidgetSnapshot(_runtime: Runtime): Promise<void> {}
