import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

export const CARD_SURFACES = {
  outline: 'rounded-card border border-hairline',
  raised: 'rounded-card border border-hairline bg-raised',
  form: 'rounded-card bg-field',
};

export interface CardProps extends ViewProps {
  variant?: keyof typeof CARD_SURFACES;
}

export function Card({ variant = 'outline', className = '', ...props }: CardProps): ReactNode {
  return <View className={`gap-2 p-3 ${CARD_SURFACES[variant]} ${className}`} {...props} />;
}
