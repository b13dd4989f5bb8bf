import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../Components/AppText';
import Badge from '../../Components/Badge';
import CardSegment from '../../Components/CardSegment';
import { SECRET_KIND_LABELS } from '../../Constants/labels';
import { formatDate, getLocalDate } from '../../Domain/dates';
import { describeExpiry } from '../../Domain/keyExpiry';
import { useToday } from '../../Hooks/useToday';
import { spacing } from '../../theme';
import SecretRow from './SecretRow';

function KeyRow({ secretRef, isFirst, isLast }) {
  const navigation = useNavigation();
  const today = useToday();
  const footer = (
    <View
      style={[styles.footer, secretRef.expiryDate && styles.footerWithBadge]}
    >
      <AppText variant="caption" color="textSecondary">
        Changed {formatDate(getLocalDate(secretRef.secretUpdatedAt))}
      </AppText>
      {secretRef.expiryDate && <Badge {...describeExpiry(secretRef, today)} />}
    </View>
  );
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <SecretRow
        secretRef={secretRef}
        title={secretRef.label}
        kindLabel={SECRET_KIND_LABELS[secretRef.kind]}
        footer={footer}
        onEdit={() =>
          navigation.navigate('EditKey', {
            serviceId: secretRef.serviceId,
            secretRefId: secretRef.id,
          })
        }
      />
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    marginTop: -10,
    marginBottom: spacing.md,
    pointerEvents: 'none',
  },
  footerWithBadge: { marginTop: -spacing.xs },
});

export default KeyRow;
