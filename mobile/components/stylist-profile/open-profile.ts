import { router } from 'expo-router';

export function openStylistProfile(stylistId: string): void {
  router.push(`/stylist/${stylistId}`);
}
