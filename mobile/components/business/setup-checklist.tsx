import { setupStepSchema, type SetupStep } from '@hearthcut/core/schemas/stylist-settings';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { IconName } from '../common/icon';
import { ListRow } from '../common/list-row';
import { ProgressBar } from '../common/progress-bar';
import { RowGroup } from '../common/row-group';
import { SectionHeader } from '../common/section-header';

/** The steps that are in the stylist's hands. Approval is the operator's. */
const STEP_LINKS = [
  { step: 'base', icon: 'map-marker-outline', href: '/business/details' },
  { step: 'services', icon: 'content-cut', href: '/business/service' },
  { step: 'hours', icon: 'clock-outline', href: '/business/availability' },
] as const satisfies { step: SetupStep; icon: IconName; href: string }[];

export function SetupChecklist({ missingSteps }: { missingSteps: SetupStep[] }): ReactNode {
  const { t } = useTranslation('business');
  const links = STEP_LINKS.filter(({ step }) => missingSteps.includes(step));
  if (links.length === 0) return null;

  const stepCount = setupStepSchema.options.length;
  const doneCount = stepCount - missingSteps.length;
  return (
    <RowGroup role="group" aria-label={t('checklist.title')} variant="raised">
      <View className="gap-2 py-3">
        <SectionHeader
          size="small"
          title={t('checklist.title')}
          detail={t('checklist.remaining', { count: links.length })}
        />
        <ProgressBar label={t('checklist.progress')} fraction={doneCount / stepCount} />
      </View>
      {links.map(({ step, icon, href }) => (
        <ListRow
          key={step}
          icon={icon}
          iconColor="accent"
          title={t(`checklist.${step}.title`)}
          subtitle={t(`checklist.${step}.subtitle`)}
          onPress={() => router.push(href)}
        />
      ))}
    </RowGroup>
  );
}
