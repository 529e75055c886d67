import { findAction } from '@hearthcut/core/booking-actions';
import type { Booking } from '@hearthcut/core/schemas/bookings';
import type { ReactNode } from 'react';
import { ButtonRow } from '../common/button-row';
import { ReportProblemButton } from '../safety/report-problem-button';
import { CancelButton } from './cancel-button';
import { NoShowButton } from './no-show-button';

/** "My stylist didn't come", Report a problem and Cancel, as far as the booking offers them. */
export function ProblemActions({ booking }: { booking: Booking }): ReactNode {
  const cancelAction = findAction(booking, 'cancel');
  if (!cancelAction) return <ReportProblemButton booking={booking} />;
  return (
    <>
      <NoShowButton booking={booking} />
      <ButtonRow>
        {findAction(booking, 'report_problem') && (
          <ReportProblemButton booking={booking} variant="muted" />
        )}
        <CancelButton booking={booking} action={cancelAction} />
      </ButtonRow>
    </>
  );
}
