import type { Service } from '@hearthcut/core/schemas/services';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../common/list-row';
import { RowGroup } from '../common/row-group';
import type { DraftItem } from './draft';
import { ServiceSummary } from './service-summary';

interface ServiceListProps {
  services: readonly Service[];
  items: readonly DraftItem[];
  onAdd: (item: DraftItem) => void;
}

/** The stylist's services, each of which can be added any number of times. */
export function ServiceList({ services, items, onAdd }: ServiceListProps): ReactNode {
  const { t } = useTranslation(['booking-form', 'common']);
  return (
    <RowGroup>
      {services.map((service) => {
        const count = items.filter(({ serviceId }) => serviceId === service.id).length;
        return (
          <ListRow
            key={service.id}
            title={service.name}
            subtitle={
              <>
                <ServiceSummary service={service} />
                {count > 0 && ` · ${t('items.addedCount', { count })}`}
              </>
            }
            actionLabel={t('common:actions.add')}
            onPress={() => onAdd({ serviceId: service.id, forName: null })}
          />
        );
      })}
    </RowGroup>
  );
}
