import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Item } from '@/domain/item';
import { useRootNavigation } from '@/shared/navigation/routes';
import { Avatar } from '@/shared/ui/Avatar';
import { Card } from '@/shared/ui/Card';
import { Icon } from '@/shared/ui/Icon';
import { ListRow } from '@/shared/ui/ListRow';
import { Text } from '@/shared/ui/Text';
import { useAppSelector } from '@/store/hooks';
import { selectPersonById, selectPersonName } from '@/store/selectors';

interface PersonLinkProps {
  item: Item;
}

export function PersonLink({ item: { direction, personId } }: PersonLinkProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const person = useAppSelector((state) => selectPersonById(state, personId));
  const personName = useAppSelector((state) => selectPersonName(state, personId));
  const label = t(`common.direction.${direction}.person`);

  return (
    <Card isPadded={false}>
      <ListRow
        isCompact
        aria-label={`${label} ${personName}`}
        leading={<Avatar name={person?.displayName ?? personName} />}
        onPress={() => navigation.navigate('PersonDetail', { personId })}
      >
        <View style={styles.text}>
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
          <Text variant="rowTitle">{personName}</Text>
        </View>
        <Icon name="chevron-forward-outline" size="sm" color="textMuted" />
      </ListRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
