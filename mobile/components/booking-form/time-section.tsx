import { addDays } from '@hearthcut/core/calendar-dates';
import { DAYS_PER_WEEK, sumDurations } from '@hearthcut/core/durations';
import type { Slots } from '@hearthcut/core/schemas/availability';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useVisitTime } from '../../hooks/use-visit-time';
import { SlotPicker, SlotPickerSkeleton, type SlotSelection } from '../booking-parts/slot-picker';
import { ChipGroup } from '../common/chip-group';
import { QueryState } from '../common/query-state';
import type { BookingFormState } from './use-booking-form';

const REBOOK_WEEK_COUNTS = [4, 5, 6];

interface TimeSectionProps {
  form: BookingFormState;
  isRebook: boolean;
}

export function TimeSection({ form, isRebook }: TimeSectionProps): ReactNode {
  const { t } = useTranslation('booking-form');
  const { getToday } = useVisitTime();
  const { draft, updateDraft } = form;

  // Outside the render prop, where the React Compiler can keep it stable for the day tiles.
  function selectSlot(slot: SlotSelection): void {
    updateDraft({ slot });
  }

  function renderWeekChips({ timeZone }: Slots): ReactNode {
    return (
      <ChipGroup
        label={t('rebook.interval')}
        layout="scroll"
        options={REBOOK_WEEK_COUNTS.map((count) => ({
          value: addDays(getToday(timeZone), count * DAYS_PER_WEEK),
          label: t('rebook.weeks', { count }),
        }))}
        value={draft.slot.date}
        onChange={(date) => updateDraft({ slot: { date, startAt: null } })}
      />
    );
  }

  return (
    <QueryState query={form.slotsQuery} skeleton={<SlotPickerSkeleton />}>
      {(slots) => (
        <SlotPicker
          slots={slots}
          durationMin={sumDurations(form.quote.items)}
          selection={draft.slot}
          onChange={selectSlot}
          shortcuts={isRebook && renderWeekChips(slots)}
          isCollapsible
        />
      )}
    </QueryState>
  );
}
