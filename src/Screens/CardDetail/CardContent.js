import { useNavigation } from '@react-navigation/native';
import sortBy from 'lodash-es/sortBy';
import React, { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../Components/AppText';
import { getSegmentPosition } from '../../Components/CardSegment';
import LinkButton from '../../Components/LinkButton';
import MessageCard from '../../Components/MessageCard';
import SectionHeader from '../../Components/SectionHeader';
import VirtualList from '../../Components/VirtualList';
import { normalizeText } from '../../Domain/search';
import { useCredentials } from '../../Hooks/useCard';
import { spacing } from '../../theme';
import AccountCard from './AccountCard';
import CardActions from './CardActions';
import CardSummary from './CardSummary';
import ContractCard from './ContractCard';
import KeyRow from './KeyRow';
import PriceChanges from './PriceChanges';

const KEYS_SECTION = {
  type: 'section',
  title: 'Keys',
  addTitle: 'Add key',
  routeName: 'EditKey',
  icon: 'key-outline',
  emptyMessage: 'No keys yet. They’re kept only in the keychain.',
};
const ACCOUNTS_SECTION = {
  type: 'section',
  title: 'Accounts',
  addTitle: 'Add account',
  routeName: 'EditAccount',
  icon: 'account-outline',
  emptyMessage: 'No accounts yet. Add one to sign in with a tap.',
};
const ROLE_TITLES = { admin: 'Administrators', user: 'Users' };

function getItems({ keys, accounts }) {
  const keyItems = sortBy(keys, key => normalizeText(key.label)).map(
    (record, index) => ({
      type: 'key',
      record,
      ...getSegmentPosition(index, keys),
    }),
  );
  const sortedAccounts = sortBy(accounts, account =>
    normalizeText(account.username),
  );
  const accountItems = Object.entries(ROLE_TITLES).flatMap(([role, title]) => {
    const items = sortedAccounts
      .filter(account => account.role === role)
      .map(record => ({ type: 'account', record }));
    return items.length === 0 ? [] : [{ type: 'role', title }, ...items];
  });
  return [
    { ...KEYS_SECTION, isEmpty: keys.length === 0 },
    ...keyItems,
    { ...ACCOUNTS_SECTION, isEmpty: accounts.length === 0 },
    ...accountItems,
  ];
}

function CardContent({ service, onScroll }) {
  const navigation = useNavigation();
  const credentials = useCredentials(service.id);
  const items = useMemo(() => getItems(credentials), [credentials]);

  function renderItem({ item }) {
    switch (item.type) {
      case 'key':
        return (
          <KeyRow
            secretRef={item.record}
            isFirst={item.isFirst}
            isLast={item.isLast}
          />
        );
      case 'account':
        return <AccountCard account={item.record} />;
      case 'role':
        return (
          <AppText
            role="heading"
            variant="label"
            color="textSecondary"
            style={styles.roleTitle}
          >
            {item.title}
          </AppText>
        );
      default:
        return (
          <>
            <SectionHeader title={item.title}>
              <LinkButton
                title={item.addTitle}
                onPress={() =>
                  navigation.navigate(item.routeName, { serviceId: service.id })
                }
              />
            </SectionHeader>
            {item.isEmpty && (
              <MessageCard icon={item.icon} message={item.emptyMessage} />
            )}
          </>
        );
    }
  }

  return (
    <VirtualList
      data={items}
      keyExtractor={item => item.record?.id ?? item.title}
      renderItem={renderItem}
      onScroll={onScroll}
      ListHeaderComponent={
        <>
          <CardSummary service={service} />
          <ContractCard service={service} />
        </>
      }
      ListFooterComponent={
        <>
          <PriceChanges service={service} />
          <CardActions
            service={service}
            keyCount={credentials.keys.length}
            accountCount={credentials.accounts.length}
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  roleTitle: {
    marginHorizontal: spacing.lg + spacing.xs,
    marginBottom: spacing.sm,
  },
});

export default CardContent;
