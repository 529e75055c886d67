import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { CARD_SURFACES, type CardProps } from './card';
import { Divider } from './divider';

/** A card of `ListRow`s with a rule between each two. */
export function RowGroup({
  variant = 'outline',
  className = '',
  children,
  ...props
}: CardProps): ReactNode {
  return (
    <View className={`px-3 ${CARD_SURFACES[variant]} ${className}`} {...props}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider className="-mx-3" />}
          {row}
        </>
      ))}
    </View>
  );
}
