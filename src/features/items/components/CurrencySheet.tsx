import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listCurrencies, listRecentCurrencyCodes, searchCurrencies } from '@/domain/currency';
import { defineStyles, useStyles } from '@/shared/theme/useStyles';
import { EmptyState } from '@/shared/ui/EmptyState';
import { GroupedRow } from '@/shared/ui/GroupedRow';
import { Icon } from '@/shared/ui/Icon';
import { List } from '@/shared/ui/List';
import { Sheet } from '@/shared/ui/overlay/Sheet';
import { SearchField } from '@/shared/ui/SearchField';
import { useAppSelector } from '@/store/hooks';
import { selectDefaultCurrency, selectItems, selectLocale } from '@/store/selectors';

/** A null `currency` stands for the device's currency, whichever that is at the time. */
export interface CurrencyChoice {
  currency: string | null;
}

export interface CurrencyRequest {
  selectedCurrency: string | null;
  /** Adds a first option whose `currency` is null. */
  hasDeviceOption?: boolean;
}

interface CurrencySheetProps extends CurrencyRequest {
  onClose: (choice: CurrencyChoice | null) => void;
}

export function CurrencySheet({
  selectedCurrency,
  hasDeviceOption = false,
  onClose,
}: CurrencySheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const items = useAppSelector(selectItems);
  const defaultCurrency = useAppSelector(selectDefaultCurrency);
  const deviceCurrency = useAppSelector(selectLocale).currencyCode;
  const [query, setQuery] = useState('');

  const currencies = useMemo(
    () =>
      listCurrencies([
        selectedCurrency ?? deviceCurrency,
        ...listRecentCurrencyCodes(items),
        defaultCurrency,
        deviceCurrency,
      ]),
    [selectedCurrency, items, defaultCurrency, deviceCurrency],
  );
  const options: { code: string | null; name: string }[] =
    hasDeviceOption && query === ''
      ? [{ code: null, name: t('currency.deviceCurrency') }, ...currencies]
      : searchCurrencies(currencies, query);

  return (
    <Sheet title={t('currency.title')} isTall onDismiss={() => onClose(null)}>
      <SearchField
        label={t('currency.search')}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      {options.length === 0 ? (
        <EmptyState
          icon="search-outline"
          title={t('currency.noMatchTitle')}
          message={t('currency.noMatchMessage')}
        />
      ) : (
        <List
          // A new key resets the scroll offset, so that the best match is visible.
          key={query}
          role="radiogroup"
          data={options}
          renderItem={({ item: { code, name } }) => (
            <View style={styles.row}>
              <GroupedRow
                role="radio"
                aria-checked={code === selectedCurrency}
                label={name}
                description={code ?? deviceCurrency}
                accessory={
                  code === selectedCurrency ? (
                    <Icon name="checkmark-outline" color="accent" />
                  ) : null
                }
                onPress={() => onClose({ currency: code })}
              />
            </View>
          )}
        />
      )}
    </Sheet>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  search: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
  row: { marginHorizontal: -spacing.gutter },
}));
