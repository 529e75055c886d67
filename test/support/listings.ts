import { HOME_ADDRESS } from './defaults';
import type { HttpClient } from './http-client';

export const BROWSE_FROM_HOME_PATH = `/stylists?lat=${HOME_ADDRESS.lat}&lng=${HOME_ADDRESS.lng}`;

/** The ids on the first page of the list at `path`. */
export async function listIds(user: HttpClient, path: string): Promise<string[]> {
  const { items } = await user.get(path);
  return items.map(({ id }: { id: string }) => id);
}
