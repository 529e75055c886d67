import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../common/row-group';
import { TabScreen } from '../common/screen';
import { ScreenBody } from '../common/screen-body';
import { AccountHeader } from './account-header';
import { AccountRows } from './account-rows';

/** The Account tab. `children` are the `ListRow`s that only one role has. */
export function AccountTab({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('tabs.account')}>
      <ScreenBody>
        <AccountHeader />
        <RowGroup>{children}</RowGroup>
        <AccountRows />
      </ScreenBody>
    </TabScreen>
  );
}
