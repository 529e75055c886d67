export interface DevSettings {
  apiUrl: string;
  hasPanel: boolean;
}

declare global {
  /** Set by browser tests before the bundle runs, so that one build serves every test's API. */
  var hearthcutDevSettings: DevSettings | undefined;
}

export function getDevSettings(): DevSettings {
  if (globalThis.hearthcutDevSettings) return globalThis.hearthcutDevSettings;
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set. Start the app with `npm run dev`.');
  return { apiUrl, hasPanel: true };
}
