import type { Point } from '@hearthcut/core/geo';
import { addressLineSchema, type GeocodeMatch } from '@hearthcut/core/schemas/addresses';
import { useState, type ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { toApiError } from '../../lib/api/api-error';
import { useDevice } from '../../lib/device/device-context';
import { useLazyGeocodeAddressQuery } from '../../store/api/addresses-api';
import { Banner } from '../common/banner';
import { Button } from '../common/button';
import { ButtonRow } from '../common/button-row';
import { FieldError } from '../common/field-error';
import { ListRow } from '../common/list-row';
import { PermissionBanner } from '../common/permission-banner';
import { RowGroup } from '../common/row-group';
import { SectionHeader } from '../common/section-header';
import { Text } from '../common/text';
import { TextField, type TextFieldProps } from '../common/text-field';
import { PinMap, PinMapPlaceholder, type MapFocus } from './pin-map';
import { TownForm } from './town-form';

/** Why the last lookup did not lead straight to the map. */
type LookupIssue =
  | { kind: 'ambiguous'; matches: GeocodeMatch[] }
  | { kind: 'failed'; message?: string }
  | { kind: 'notFound' }
  | { kind: 'denied' };

interface LookupFollowUpProps {
  issue: LookupIssue;
  onResolve: (matches: GeocodeMatch[]) => void;
}

function LookupFollowUp({ issue, onResolve }: LookupFollowUpProps): ReactNode {
  const { t } = useTranslation('addresses');
  switch (issue.kind) {
    case 'failed':
      return <FieldError message={issue.message} />;
    case 'denied':
      return (
        <PermissionBanner title={t('picker.deniedTitle')} message={t('picker.deniedMessage')} />
      );
    case 'notFound':
      return <TownForm onFind={onResolve} />;
    case 'ambiguous':
      return (
        <>
          <SectionHeader size="small" title={t('picker.choose')} />
          <RowGroup>
            {issue.matches.map((match) => (
              <ListRow
                key={`${match.lat},${match.lng}`}
                icon="map-marker-outline"
                title={match.label}
                onPress={() => onResolve([match])}
              />
            ))}
          </RowGroup>
        </>
      );
  }
}

interface LocationPickerProps<Input extends FieldValues, Output> extends Pick<
  TextFieldProps<Input, Output>,
  'control' | 'name' | 'label' | 'hint'
> {
  point: Point | null;
  /** Receives null when a lookup finds only a town or a district, until the pin is placed. */
  onChange: (point: Point | null) => void;
  /** The form's error for `point`. */
  errorMessage?: string;
  /** Draws a circle around the pin. */
  radiusKm?: number;
}

/** An address field, bound to the form's `name`, and a map on which to confirm or move its pin. */
export function LocationPicker<Input extends FieldValues, Output>({
  point,
  onChange,
  errorMessage,
  radiusKm,
  ...lineField
}: LocationPickerProps<Input, Output>): ReactNode {
  const { t } = useTranslation('addresses');
  const { position } = useDevice();
  const [geocodeAddress, { isFetching }] = useLazyGeocodeAddressQuery();
  const line: string = useWatch({ control: lineField.control, name: lineField.name });
  const [pinnedLine, setPinnedLine] = useState(line);
  const [focus, setFocus] = useState<MapFocus | null>(point);
  const [issue, setIssue] = useState<LookupIssue | null>(null);
  const [isLocating, setIsLocating] = useState(false);

  function movePin({ lat, lng }: Point): void {
    setPinnedLine(line);
    onChange({ lat, lng });
  }

  function focusMap(newFocus: MapFocus): void {
    setIssue(null);
    setFocus(newFocus);
    if ('precision' in newFocus && newFocus.precision !== 'postcode') onChange(null);
    else movePin(newFocus);
  }

  function showMatches(matches: GeocodeMatch[]): void {
    Keyboard.dismiss();
    const [match] = matches;
    if (!match) setIssue({ kind: 'notFound' });
    else if (matches.length > 1) setIssue({ kind: 'ambiguous', matches });
    else focusMap(match);
  }

  async function findLine(): Promise<void> {
    const parsed = addressLineSchema.safeParse(line);
    if (!parsed.success)
      return setIssue({ kind: 'failed', message: parsed.error.issues[0]?.message });
    const { data: matches = [], error } = await geocodeAddress(parsed.data);
    if (error) setIssue({ kind: 'failed', message: toApiError(error).message });
    else showMatches(matches);
  }

  async function findPosition(): Promise<void> {
    setIsLocating(true);
    const result = await position.getCurrentPosition();
    setIsLocating(false);
    if (result.status === 'located') focusMap(result.point);
    else if (result.status === 'denied') setIssue({ kind: 'denied' });
    else setIssue({ kind: 'failed', message: t('picker.unavailable') });
  }

  const isPinOutdated = point !== null && pinnedLine !== '' && pinnedLine !== line;
  return (
    <View className="gap-3">
      <TextField
        {...lineField}
        autoCapitalize="words"
        autoComplete="street-address"
        autoCorrect={false}
        returnKeyType={point ? 'done' : 'search'}
        onSubmitEditing={point ? undefined : findLine}
      />
      <ButtonRow>
        <Button
          label={t('picker.find')}
          icon="magnify"
          variant={focus || issue ? 'outline' : 'accent'}
          isLoading={isFetching}
          requiresNetwork
          onPress={findLine}
        />
        <Button
          label={t('picker.usePosition')}
          icon="crosshairs-gps"
          variant="muted"
          isLoading={isLocating}
          onPress={findPosition}
        />
      </ButtonRow>
      {issue && <LookupFollowUp issue={issue} onResolve={showMatches} />}
      {isPinOutdated && <Banner tone="warning" message={t('picker.lineChanged')} />}
      {focus && <PinMap focus={focus} point={point} radiusKm={radiusKm} onMove={movePin} />}
      {!focus && !issue && <PinMapPlaceholder />}
      <FieldError message={errorMessage} />
      <Text variant="meta" color="secondary">
        {t('picker.credit')}
      </Text>
    </View>
  );
}
