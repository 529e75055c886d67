import { getFirstName } from '@hearthcut/core/names';
import type { Booking } from '@hearthcut/core/schemas/bookings';
import type { StylistProfile } from '@hearthcut/core/schemas/stylists';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../hooks/use-snackbar';
import { AddressSheet } from '../addresses/address-sheet';
import { PriceBreakdown } from '../booking-parts/price-breakdown';
import { Card } from '../common/card';
import { IconLine } from '../common/icon-line';
import { ListRow } from '../common/list-row';
import { RowGroup } from '../common/row-group';
import { ScreenBody } from '../common/screen-body';
import { Text } from '../common/text';
import { CardSheet } from '../payments/card-sheet';
import { ChosenCardRow } from '../payments/chosen-card-row';
import { ConfirmFooter } from './confirm-footer';
import { createDraft, createRebookDraft } from './draft';
import { ItemsSection } from './items-section';
import { NotesRow } from './notes-row';
import { PatchTestQuestion } from './patch-test-question';
import { RebookNotice } from './rebook-notice';
import { TimeSection } from './time-section';
import { useBookingForm, type MissingPart } from './use-booking-form';

interface BookingFormProps {
  stylist: StylistProfile;
  serviceId?: string;
  /** The day to open on. */
  date?: string;
  /** The booking being repeated. */
  previous?: Booking;
}

export function BookingForm({ stylist, serviceId, date, previous }: BookingFormProps): ReactNode {
  const { t } = useTranslation(['booking-form', 'common']);
  const { showError } = useSnackbar();
  const form = useBookingForm(
    stylist,
    previous ? createRebookDraft(previous) : createDraft(serviceId, date),
  );
  const [openSheet, setOpenSheet] = useState<'address' | 'card' | null>(null);
  const { draft, updateDraft, quote, address, card } = form;
  const hasItems = quote.items.length > 0;
  const stylistName = getFirstName(stylist.name);

  function requestPart(part: MissingPart): void {
    if (part === 'address' || part === 'card') setOpenSheet(part);
    else showError(t(`missing.${part}`));
  }

  return (
    <ScreenBody
      footer={
        hasItems && <ConfirmFooter form={form} stylist={stylist} onMissingPart={requestPart} />
      }
    >
      {previous && <RebookNotice previous={previous} stylist={stylist} />}
      <ItemsSection
        services={stylist.services}
        items={quote.items}
        onChange={(items) => updateDraft({ items })}
      />
      {form.hasColour && (
        <PatchTestQuestion
          stylistName={stylistName}
          answer={draft.patchTest}
          onChange={(patchTest) => updateDraft({ patchTest })}
        />
      )}
      {hasItems && (
        <>
          <TimeSection form={form} isRebook={previous !== undefined} />
          <RowGroup variant="form" className="mt-1">
            <ListRow
              icon="map-marker-outline"
              title={
                address
                  ? t('address.summary', { label: address.label, line: address.line })
                  : t('address.none')
              }
              titleColor={address ? 'text' : 'secondary'}
              subtitle={
                form.error?.fields?.addressId && (
                  <Text color="danger">{form.error.fields.addressId}</Text>
                )
              }
              actionLabel={t(address ? 'common:actions.change' : 'common:actions.add')}
              onPress={() => setOpenSheet('address')}
            />
            <ChosenCardRow
              card={card}
              isLoading={form.isLoadingCards}
              onPress={() => setOpenSheet('card')}
            />
            <NotesRow
              stylistName={stylistName}
              notes={draft.notes}
              onChange={(notes) => updateDraft({ notes })}
            />
          </RowGroup>
          <Card variant="raised">
            <PriceBreakdown price={quote} />
          </Card>
          <IconLine icon="tag-outline" color="secondary">
            {t('terms.general')}
          </IconLine>
        </>
      )}
      {openSheet === 'address' && (
        <AddressSheet
          selectedId={address?.id}
          onSelect={({ id }) => updateDraft({ addressId: id })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'card' && (
        <CardSheet
          selectedId={card?.id}
          onSelect={({ id }) => updateDraft({ paymentMethodId: id })}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </ScreenBody>
  );
}
