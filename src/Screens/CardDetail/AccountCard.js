import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import Badge from '../../Components/Badge';
import Button from '../../Components/Button';
import CardSegment from '../../Components/CardSegment';
import IconButton from '../../Components/IconButton';
import IconCircle from '../../Components/IconCircle';
import ListRow from '../../Components/ListRow';
import {
  PASSKEY_LOCATION_LABELS,
  SIGN_IN_METHOD_LABELS,
} from '../../Constants/labels';
import { useAccountActions } from '../../Hooks/useAccountActions';
import { useSecretRef } from '../../Hooks/useCard';
import { useIsSmallScreen } from '../../Hooks/useIsSmallScreen';
import { spacing } from '../../theme';
import { joinParts } from '../../Utils/text';
import SecretRow from './SecretRow';

const ROLE_ICONS = { admin: 'shield-account-outline', user: 'account-outline' };
const METHOD_BADGES = {
  password: { icon: 'form-textbox-password', tone: 'neutral' },
  authenticator: { icon: 'cellphone-key', tone: 'primary' },
  sms: { icon: 'message-text-outline', tone: 'primary' },
  passkey: { icon: 'account-key', tone: 'success' },
};

function AccountCard({ account }) {
  const navigation = useNavigation();
  const isSmallScreen = useIsSmallScreen();
  const passwordRef = useSecretRef(account.passwordRefId);
  const { copyText, openShortcut } = useAccountActions();
  const {
    id,
    serviceId,
    username,
    accountId,
    signInMethod,
    passkeyLocation,
    shortcutUrl,
  } = account;
  const actions = (
    <>
      <IconButton
        icon="content-copy"
        label={`Copy username ${username}`}
        onPress={() => copyText(username, 'Username')}
      />
      <IconButton
        icon="pencil-outline"
        label={`Edit account ${username}`}
        onPress={() =>
          navigation.navigate('EditAccount', { serviceId, accountRecordId: id })
        }
      />
    </>
  );
  return (
    <View style={styles.card}>
      <CardSegment isFirst>
        <ListRow
          leading={
            !isSmallScreen && <IconCircle icon={ROLE_ICONS[account.role]} />
          }
          title={username}
          subtitle={accountId && `Account ID ${accountId}`}
          label={`${username}, copy account ID ${accountId}`}
          onPress={accountId && (() => copyText(accountId, 'Account ID'))}
          actions={actions}
        />
      </CardSegment>
      {passwordRef && (
        <CardSegment>
          <SecretRow
            secretRef={passwordRef}
            title="Password"
            name={`password of ${username}`}
          />
        </CardSegment>
      )}
      <CardSegment isLast>
        <View style={styles.footer}>
          <Badge
            {...METHOD_BADGES[signInMethod]}
            text={joinParts([
              SIGN_IN_METHOD_LABELS[signInMethod],
              PASSKEY_LOCATION_LABELS[passkeyLocation],
            ])}
          />
          {shortcutUrl && (
            <Button
              isSmall
              variant="tinted"
              icon="open-in-new"
              title="Sign in"
              label={`Sign in as ${username}`}
              onPress={() => openShortcut(shortcutUrl)}
            />
          )}
        </View>
      </CardSegment>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
});

export default AccountCard;
