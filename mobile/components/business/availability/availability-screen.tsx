import { getBasePoint } from '@hearthcut/core/geo';
import type { Availability } from '@hearthcut/core/schemas/availability';
import type { StylistSettings } from '@hearthcut/core/schemas/stylist-settings';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '../../../hooks/use-discard-guard';
import { useSnackbar } from '../../../hooks/use-snackbar';
import { useVisitTime } from '../../../hooks/use-visit-time';
import { combineQueries } from '../../../lib/combine-queries';
import {
  useGetAvailabilityQuery,
  useGetStylistSettingsQuery,
  useUpdateAvailabilityMutation,
  useUpdateStylistSettingsMutation,
} from '../../../store/api/business-api';
import { Button } from '../../common/button';
import { PinnedFooter } from '../../common/pinned-footer';
import { QueryState } from '../../common/query-state';
import { DetailScreen } from '../../common/screen';
import { ScreenBody } from '../../common/screen-body';
import { RowGroupSkeleton } from '../../common/skeleton';
import { ClashBanner } from '../clash-banner';
import { BlockedDates } from './blocked-dates';
import { ServiceRadius } from './service-radius';
import { TimeOffList } from './time-off-list';
import { WeeklyHours } from './weekly-hours';

interface AvailabilityEditorProps {
  availability: Availability;
  settings: StylistSettings;
}

type AvailabilityDraft = Availability & Pick<StylistSettings, 'radiusKm'>;

function AvailabilityEditor({ availability, settings }: AvailabilityEditorProps): ReactNode {
  const { t } = useTranslation(['business', 'common']);
  const { showMessage, showError } = useSnackbar();
  const today = useVisitTime().getToday(settings.timeZone);
  const [updateAvailability, availabilityUpdate] = useUpdateAvailabilityMutation();
  const [updateSettings, settingsUpdate] = useUpdateStylistSettingsMutation();
  // Only the edits are state, so the untouched parts follow each refetch.
  const [edits, setEdits] = useState<Partial<AvailabilityDraft>>({});
  const saved: AvailabilityDraft = { ...availability, radiusKm: settings.radiusKm };
  const draft = { ...saved, ...edits };
  const isDirty = JSON.stringify(draft) !== JSON.stringify(saved);
  useDiscardGuard(isDirty);

  function editDraft(edit: Partial<AvailabilityDraft>): void {
    setEdits((current) => ({ ...current, ...edit }));
  }

  async function saveDraft(): Promise<void> {
    const { radiusKm, ...input } = draft;
    await Promise.all([updateAvailability(input).unwrap(), updateSettings({ radiusKm }).unwrap()]);
    // An edit made while saving is still unsaved.
    setEdits((current) => (current === edits ? {} : current));
    showMessage(t('availability.saved'));
  }

  const footer = (
    <PinnedFooter>
      <Button
        label={t('common:actions.saveChanges')}
        variant="go"
        size="large"
        onPress={() => saveDraft().catch(showError)}
        isLoading={availabilityUpdate.isLoading || settingsUpdate.isLoading}
        isDisabled={!isDirty}
        requiresNetwork
      />
    </PinnedFooter>
  );

  return (
    <ScreenBody footer={footer}>
      <WeeklyHours
        timeZone={settings.timeZone}
        rules={draft.rules}
        savedRules={saved.rules}
        onChange={(rules) => editDraft({ rules })}
      />
      <BlockedDates
        dates={draft.blackouts}
        today={today}
        onChange={(blackouts) => editDraft({ blackouts })}
      />
      <TimeOffList
        entries={draft.timeOff}
        today={today}
        onChange={(timeOff) => editDraft({ timeOff })}
      />
      <ServiceRadius
        base={getBasePoint(settings)}
        radiusKm={draft.radiusKm}
        savedRadiusKm={saved.radiusKm}
        onChange={(radiusKm) => editDraft({ radiusKm })}
      />
    </ScreenBody>
  );
}

export function AvailabilityScreen(): ReactNode {
  const { t } = useTranslation('business');
  const availabilityQuery = useGetAvailabilityQuery();
  const settingsQuery = useGetStylistSettingsQuery();
  const availability = availabilityQuery.currentData;
  const settings = settingsQuery.currentData;
  const query = combineQueries(
    [availabilityQuery, settingsQuery],
    availability && settings && { availability, settings },
  );
  const skeleton = (
    <ScreenBody>
      <RowGroupSkeleton rowCount={7} />
    </ScreenBody>
  );
  return (
    <DetailScreen title={t('availability.title')}>
      <ClashBanner causes={['hours', 'radius']} />
      <QueryState query={query} skeleton={skeleton}>
        {(data) => <AvailabilityEditor {...data} />}
      </QueryState>
    </DetailScreen>
  );
}
