import { formatPhone } from '@hearthcut/core/phone';
import type { Booking } from '@hearthcut/core/schemas/bookings';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useBottomInset } from '../../hooks/use-bottom-inset';
import { PartyRow } from '../booking-parts/party-row';
import { Divider } from '../common/divider';
import { OfflineBanner } from '../common/offline-banner';
import { ContactButtons } from '../messages/contact-buttons';
import { DisputeList } from '../safety/dispute-list';
import { StatusSteps } from './status-steps';
import { TrackingHeadline } from './tracking-headline';
import { TrackingMap } from './tracking-map';
import { useJourney } from './use-journey';
import { VisitSummary } from './visit-summary';

interface TrackingScreenProps {
  booking: Booking;
  /** The client's buttons, shown last. */
  actions: ReactNode;
}

/** The client's view of a visit from `on_the_way` until it is completed. */
export function TrackingScreen({ booking, actions }: TrackingScreenProps): ReactNode {
  const bottomInset = useBottomInset();
  const journey = useJourney(booking);
  const { stylist } = booking;
  return (
    <View className="flex-1 bg-ground">
      <TrackingMap booking={booking} journey={journey} />
      <View className="-mt-4 max-h-[62%] overflow-hidden rounded-t-dialog border-t border-hairline bg-ground">
        <ScrollView>
          <View className="gap-3 px-4 pt-4" style={{ paddingBottom: bottomInset + spacing.large }}>
            <OfflineBanner />
            <TrackingHeadline booking={booking} journey={journey} />
            <StatusSteps status={booking.status} />
            <Divider />
            <PartyRow
              party={stylist}
              subtitle={stylist.phone && formatPhone(stylist.phone)}
              trailing={<ContactButtons booking={booking} />}
            />
            <VisitSummary booking={booking} />
            <DisputeList booking={booking} />
            {actions}
          </View>
        </ScrollView>
      </View>
    </View>
  );
}
