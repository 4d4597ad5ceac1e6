import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/useServices';
import { GroupedRow } from '@/shared/ui/GroupedRow';
import { RowGroup } from '@/shared/ui/RowGroup';

export function AboutSettings(): ReactNode {
  const { t } = useTranslation();
  const { appVersion, crashReporter } = useServices();
  const crashStatement = t(
    `settings.about.${crashReporter.isEnabled ? 'crashReports' : 'noCrashReports'}`,
  );

  return (
    <RowGroup title={t('settings.about.title')}>
      <GroupedRow
        icon="lock-closed-outline"
        label={t('settings.about.privacy')}
        description={`${t('settings.about.records')} ${crashStatement}`}
      />
      <GroupedRow
        icon="information-circle-outline"
        label={t('settings.about.version')}
        value={appVersion}
      />
    </RowGroup>
  );
}
