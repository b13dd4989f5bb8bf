import { useNavigation } from '@react-navigation/native';
import React from 'react';
import AppText from '../../Components/AppText';
import BadgeList from '../../Components/BadgeList';
import CardSegment from '../../Components/CardSegment';
import { SECRET_KIND_LABELS } from '../../Constants/labels';
import { formatDate, getLocalDate } from '../../Domain/dates';
import { describeExpiry } from '../../Domain/keyExpiry';
import { useToday } from '../../Hooks/useToday';
import SecretRow from './SecretRow';

function KeyRow({ secretRef, isFirst, isLast }) {
  const navigation = useNavigation();
  const today = useToday();
  const footer = (
    <>
      <AppText variant="caption" color="textSecondary">
        Changed {formatDate(getLocalDate(secretRef.secretUpdatedAt))}
      </AppText>
      {secretRef.expiryDate && (
        <BadgeList badges={[describeExpiry(secretRef, today)]} />
      )}
    </>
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

export default KeyRow;
