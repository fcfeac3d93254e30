import * as v from 'valibot';
import type { Services } from '../services/services';
import type { Runtime } from './runtime';

const PREFERENCES_KEY = 'viewPreferences';

const viewPreferencesSchema = v.object({
  selectedPersonId: v.optional(v.nullable(v.string()), null),
  isTranslationVisible: v.optional(v.boolean(), true),
});

export type ViewPreferences = v.InferOutput<typeof viewPreferencesSchema>;

export const DEFAULT_VIEW_PREFERENCES: ViewPreferences = v.getDefaults(viewPreferencesSchema);

/** Unreadable preferences give the defaults, since they hold no records. */
export async function loadViewPreferences(services: Services): Promise<ViewPreferences> {
  try {
    const json = await services.preferences.getItem(PREFERENCES_KEY);
    return v.parse(viewPreferencesSchema, JSON.parse(json ?? '{}'));
  } catch (error) {
    services.logError(error);
    return DEFAULT_VIEW_PREFERENCES;
  }
}

export function updateViewPreferences(
  { services, store }: Runtime,
  changes: Partial<ViewPreferences>,
): void {
  store.setState(changes);
  const preferences = v.parse(viewPreferencesSchema, store.getState());
  services.preferences
    .setItem(PREFERENCES_KEY, JSON.stringify(preferences))
    .catch(services.logError);
}
