import { patchTestSchema, type PatchTest } from '@hearthcut/core/schemas/bookings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../common/banner';
import { ChipGroup } from '../common/chip-group';
import { SectionHeader } from '../common/section-header';

interface PatchTestQuestionProps {
  stylistName: string;
  answer: PatchTest | null;
  onChange: (answer: PatchTest) => void;
}

export function PatchTestQuestion({
  stylistName,
  answer,
  onChange,
}: PatchTestQuestionProps): ReactNode {
  const { t } = useTranslation('booking-form');
  return (
    <View className="gap-3">
      <Banner
        tone="info"
        icon="flask-outline"
        title={t('patchTest.title')}
        message={t('patchTest.message', { name: stylistName })}
      />
      <View className="gap-1">
        <SectionHeader size="small" title={t('patchTest.question')} />
        <ChipGroup
          label={t('patchTest.question')}
          options={patchTestSchema.options.map((value) => ({
            value,
            label: t(`patchTest.${value}`),
          }))}
          value={answer}
          onChange={onChange}
        />
      </View>
    </View>
  );
}
