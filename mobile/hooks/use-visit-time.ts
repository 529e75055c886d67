import { useCalendars } from 'expo-localization';
import { createVisitTimeFormatters, type VisitTimeFormatters } from '../lib/visit-time';
import { useNow } from './use-now';

export function useVisitTime(): VisitTimeFormatters {
  const [calendar] = useCalendars();
  return createVisitTimeFormatters(useNow(), calendar.timeZone ?? 'UTC');
}
