import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DIRECTIONS, type Item } from '@/domain/item';
import { ItemRow } from '@/features/items/components/ItemRow';
import type { RootScreenProps } from '@/shared/navigation/routes';
import { useBreakpoints } from '@/shared/theme/useBreakpoints';
import { defineStyles, useStyles } from '@/shared/theme/useStyles';
import { Button } from '@/shared/ui/Button';
import { DIRECTION_STYLES } from '@/shared/ui/directionStyles';
import { Footer } from '@/shared/ui/Footer';
import { Header } from '@/shared/ui/Header';
import { Screen } from '@/shared/ui/Screen';

import { ListMessage } from '../components/ListMessage';
import { PersonMenuButton } from '../components/PersonMenuButton';
import { PersonSummaryCard } from '../components/PersonSummaryCard';
import { SectionedList } from '../components/SectionedList';
import { ShareStatementButton } from '../components/ShareStatementButton';
import { usePersonItems } from '../hooks/usePersonItems';
import { useRoutePerson } from '../hooks/useRoutePerson';

export function PersonDetailScreen({
  navigation,
  route,
}: RootScreenProps<'PersonDetail'>): ReactNode {
  const { personId } = route.params;
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { isCompactScreen } = useBreakpoints();
  const person = useRoutePerson(personId);
  const items = usePersonItems(personId);
  const { outstandingItems, returnedItems } = useMemo(() => partitionByStatus(items), [items]);

  return (
    <Screen>
      <Header onBack={() => navigation.goBack()}>
        {outstandingItems.length > 0 && <ShareStatementButton personItems={items} />}
        <PersonMenuButton person={person} />
      </Header>
      <SectionedList
        sections={[
          { key: 'outstanding', title: t('common.status.outstanding'), entries: outstandingItems },
          { key: 'returned', title: t('common.status.returned'), entries: returnedItems },
        ]}
        renderEntry={(item, position) => <ItemRow item={item} {...position} isPersonHidden />}
        ListHeaderComponent={<PersonSummaryCard person={person} />}
        ListEmptyComponent={<ListMessage message={t('people.detail.noRecords')} />}
      />
      <Footer>
        {DIRECTIONS.map((direction) => (
          <Button
            key={direction}
            label={t(`common.direction.${direction}.action`)}
            icon={DIRECTION_STYLES[direction].icon}
            variant={DIRECTION_STYLES[direction].fill}
            onPress={() => navigation.navigate('ItemForm', { personId, direction })}
            style={[styles.button, !isCompactScreen && styles.equalWidth]}
          />
        ))}
      </Footer>
    </Screen>
  );
}

/** Outstanding items keep their order. Returned items are ordered by `returnedOn`, latest first. */
function partitionByStatus(items: Item[]): { outstandingItems: Item[]; returnedItems: Item[] } {
  return {
    outstandingItems: items.filter((item) => item.status === 'outstanding'),
    returnedItems: items.filter((item) => item.status === 'returned').sort(compareByReturnDate),
  };
}

function compareByReturnDate(first: Item, second: Item): number {
  if (first.returnedOn === second.returnedOn) {
    return 0;
  }
  return (first.returnedOn ?? '') > (second.returnedOn ?? '') ? -1 : 1;
}

const createStyles = defineStyles(({ sizes }) => ({
  button: { flexGrow: 1 },
  equalWidth: { flexBasis: sizes.directionButton },
}));
