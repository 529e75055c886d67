import type { Service } from '@hearthcut/core/schemas/services';
import { combineQueries } from '../../../lib/combine-queries';
import { useGetStylistSettingsQuery, useListServicesQuery } from '../../../store/api/business-api';
import type { QueryResult } from '../../common/query-state';

export interface PriceList {
  services: Service[];
  travelFeeCents: number;
}

export function usePriceListQuery(): QueryResult<PriceList> {
  const servicesQuery = useListServicesQuery();
  const settingsQuery = useGetStylistSettingsQuery();
  const services = servicesQuery.currentData;
  const settings = settingsQuery.currentData;
  return combineQueries(
    [servicesQuery, settingsQuery],
    services && settings && { services, travelFeeCents: settings.travelFeeCents },
  );
}
