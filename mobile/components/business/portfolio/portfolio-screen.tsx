import { LIMITS } from '@hearthcut/core/limits';
import type { Photo } from '@hearthcut/core/schemas/photos';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListPortfolioQuery } from '../../../store/api/photos-api';
import { Banner } from '../../common/banner';
import { Button, type ButtonProps } from '../../common/button';
import { EmptyState } from '../../common/empty-state';
import { PinnedFooter } from '../../common/pinned-footer';
import { QueryState } from '../../common/query-state';
import { DetailScreen } from '../../common/screen';
import { ScreenBody } from '../../common/screen-body';
import { Text } from '../../common/text';
import { PhotoSourceSheet } from '../../photos/photo-source-sheet';
import { usePhotoUpload } from '../../photos/use-photo-upload';
import { PortfolioGrid, PortfolioGridSkeleton } from './portfolio-grid';

function PortfolioEditor({ photos }: { photos: Photo[] }): ReactNode {
  const { t } = useTranslation(['business', 'common']);
  const { uploadPhotos, pendingUploads, failedPhotos } = usePhotoUpload('portfolio');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const photoCount = photos.length + pendingUploads.length;
  const remainingCount = LIMITS.maxPortfolioPhotos - photoCount;
  const isFull = remainingCount <= 0;

  const addButton: ButtonProps = {
    label: t('portfolio.add'),
    icon: 'camera-plus-outline',
    onPress: () => setIsSheetOpen(true),
    requiresNetwork: true,
  };
  const footer = (
    <PinnedFooter note={isFull ? t('portfolio.full') : undefined}>
      <Button {...addButton} size="large" isDisabled={isFull} />
    </PinnedFooter>
  );

  return (
    <>
      {failedPhotos.length > 0 && (
        <Banner
          tone="danger"
          title={t('portfolio.failed', { count: failedPhotos.length })}
          className="mx-4 mb-3"
        >
          <Button
            label={t('common:actions.retry')}
            variant="muted"
            onPress={() => uploadPhotos(failedPhotos)}
            requiresNetwork
          />
        </Banner>
      )}
      {photoCount === 0 ? (
        <ScreenBody>
          <EmptyState
            drawing="scissors"
            title={t('portfolio.empty')}
            message={t('portfolio.advice')}
            action={addButton}
          />
        </ScreenBody>
      ) : (
        <ScreenBody footer={footer}>
          <PortfolioGrid photos={photos} pendingUploads={pendingUploads} />
          <Text color="secondary">{t('portfolio.advice')}</Text>
        </ScreenBody>
      )}
      {isSheetOpen && (
        <PhotoSourceSheet
          title={t('portfolio.add')}
          maxCount={remainingCount}
          onPick={uploadPhotos}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

export function PortfolioScreen(): ReactNode {
  const { t } = useTranslation('business');
  const query = useListPortfolioQuery();
  const subtitle =
    query.currentData &&
    t('portfolio.usage', { used: query.currentData.length, limit: LIMITS.maxPortfolioPhotos });
  return (
    <DetailScreen title={t('portfolio.title')} subtitle={subtitle}>
      <QueryState
        query={query}
        skeleton={
          <ScreenBody>
            <PortfolioGridSkeleton />
          </ScreenBody>
        }
      >
        {(photos) => <PortfolioEditor photos={photos} />}
      </QueryState>
    </DetailScreen>
  );
}
