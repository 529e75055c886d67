import type { ReactNode } from 'react';
import { GreetingHeader } from '../../components/common/greeting-header';
import { Screen } from '../../components/common/screen';

export default function TodayRoute(): ReactNode {
  return <Screen header={<GreetingHeader />} />;
}
