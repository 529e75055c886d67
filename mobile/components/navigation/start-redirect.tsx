import type { Role } from '@hearthcut/core/schemas/accounts';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../store/hooks';

const FIRST_TAB_PATHS: Record<Role, string> = {
  client: '/home',
  stylist: '/today',
  admin: '/licences',
};

export function StartRedirect(): ReactNode {
  const user = useAppSelector((state) => state.session.user);
  if (!user) return <Redirect href="/sign-in" />;
  return <Redirect href={user.role ? FIRST_TAB_PATHS[user.role] : '/setup'} />;
}
