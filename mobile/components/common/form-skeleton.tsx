import type { ReactNode } from 'react';
import { ScreenBody } from './screen-body';
import { Skeleton, SkeletonBlock } from './skeleton';

export function FormSkeleton(): ReactNode {
  return (
    <ScreenBody>
      <Skeleton>
        <SkeletonBlock className="h-14" />
        <SkeletonBlock className="h-14" />
        <SkeletonBlock className="h-44" />
      </Skeleton>
    </ScreenBody>
  );
}
