import type { InboxItem } from '@hearthcut/core/schemas/notifications';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsScreenVisible } from '../../hooks/use-is-screen-visible';
import { useVisitTime } from '../../hooks/use-visit-time';
import { flattenPages } from '../../store/api/base-api';
import {
  useListNotificationsInfiniteQuery,
  useMarkNotificationsReadMutation,
} from '../../store/api/notifications-api';
import { Card } from '../common/card';
import { EmptyState } from '../common/empty-state';
import { PagedList } from '../common/paged-list';
import { DetailScreen } from '../common/screen';
import { SectionHeader } from '../common/section-header';
import { Skeleton, SkeletonRow } from '../common/skeleton';
import { InboxRow } from './inbox-row';

export function InboxScreen(): ReactNode {
  const { t } = useTranslation('inbox');
  const { formatDay } = useVisitTime();
  const isVisible = useIsScreenVisible();
  const query = useListNotificationsInfiniteQuery();
  const [markNotificationsRead] = useMarkNotificationsReadMutation();
  const newestUnreadId = flattenPages(query.currentData).find((item) => !item.isRead)?.id;

  useEffect(() => {
    if (isVisible && newestUnreadId) void markNotificationsRead();
  }, [isVisible, newestUnreadId, markNotificationsRead]);

  function renderItem(item: InboxItem, previousItem: InboxItem | undefined): ReactNode {
    const day = formatDay(item.createdAt);
    const startsNewDay = !previousItem || formatDay(previousItem.createdAt) !== day;
    return (
      <View className="gap-2">
        {startsNewDay && <SectionHeader size="small" title={day} />}
        <InboxRow item={item} />
      </View>
    );
  }

  return (
    <DetailScreen title={t('title')}>
      <PagedList
        query={query}
        getKey={(item) => item.id}
        renderItem={renderItem}
        estimatedItemHeight={90}
        skeleton={
          <Skeleton repeatCount={6}>
            <Card>
              <SkeletonRow />
            </Card>
          </Skeleton>
        }
        emptyState={<EmptyState drawing="bell" title={t('empty')} message={t('emptyAdvice')} />}
      />
    </DetailScreen>
  );
}
