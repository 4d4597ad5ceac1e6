import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { APPEARANCES } from '@/domain/settings';
import { useCurrencyPicker } from '@/features/items/hooks/useCurrencyPicker';
import { GroupedRow } from '@/shared/ui/GroupedRow';
import { useOptionSheet } from '@/shared/ui/overlay/useOptionSheet';
import { RowGroup } from '@/shared/ui/RowGroup';
import { settingsUpdated } from '@/store/datasetSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectDefaultCurrency, selectSettings } from '@/store/selectors';

export function GeneralSettings(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const currency = useAppSelector(selectDefaultCurrency);
  const pickOption = useOptionSheet();
  const pickCurrency = useCurrencyPicker();

  async function editAppearance(): Promise<void> {
    const appearance = await pickOption({
      title: t('settings.general.appearance'),
      options: APPEARANCES.map((value) => ({
        value,
        label: t(`settings.general.appearanceOption.${value}`),
      })),
      selectedValue: settings.appearance,
    });
    if (appearance !== null) {
      dispatch(settingsUpdated({ appearance }));
    }
  }

  async function editCurrency(): Promise<void> {
    const choice = await pickCurrency({
      selectedCurrency: settings.defaultCurrency,
      hasDeviceOption: true,
    });
    if (choice !== null) {
      dispatch(settingsUpdated({ defaultCurrency: choice.currency }));
    }
  }

  return (
    <RowGroup title={t('settings.general.title')}>
      <GroupedRow
        icon="contrast-outline"
        label={t('settings.general.appearance')}
        value={t(`settings.general.appearanceOption.${settings.appearance}`)}
        onPress={() => void editAppearance()}
      />
      <GroupedRow
        icon="cash-outline"
        label={t('settings.general.currency')}
        value={currency}
        onPress={() => void editCurrency()}
      />
    </RowGroup>
  );
}
