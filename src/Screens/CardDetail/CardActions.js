import { useNavigation } from '@react-navigation/native';
import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../Components/Button';
import ConfirmDialog from '../../Components/ConfirmDialog';
import DeleteButton from '../../Components/DeleteButton';
import { useCardActions } from '../../Hooks/useCard';
import { spacing } from '../../theme';
import { formatCount } from '../../Utils/text';

function describeDeletion(keyCount, accountCount) {
  const counts = [
    keyCount > 0 && formatCount(keyCount, 'key'),
    accountCount > 0 && formatCount(accountCount, 'account'),
  ];
  const contents = counts.filter(Boolean).join(' and ');
  return `${contents ? `Its ${contents} will be deleted too. ` : ''}This can’t be undone.`;
}

function CardActions({ service, keyCount, accountCount }) {
  const navigation = useNavigation();
  const { cancelService, reactivateService, deleteCard } = useCardActions(
    service.id,
  );
  const [isOfferingReview, setIsOfferingReview] = useState(false);

  function reviewKeys() {
    setIsOfferingReview(false);
    navigation.popTo('Tabs', {
      screen: 'Keys',
      params: { reviewQuery: service.name },
    });
  }

  return (
    <View style={styles.actions}>
      {service.status === 'active' ? (
        <Button
          variant="tinted"
          title="Mark as cancelled"
          onPress={() => cancelService(() => setIsOfferingReview(keyCount > 0))}
        />
      ) : (
        <Button
          variant="tinted"
          title="Reactivate"
          onPress={reactivateService}
        />
      )}
      <DeleteButton
        title="Delete card"
        question={`Delete ${service.name}?`}
        message={describeDeletion(keyCount, accountCount)}
        onDelete={() => deleteCard(navigation.goBack)}
      />
      {isOfferingReview && (
        <ConfirmDialog
          title="Review its keys?"
          message={`${service.name} still has ${formatCount(keyCount, 'key')}. A key can stay valid after you cancel, until you revoke it.`}
          confirmTitle="Review keys"
          cancelTitle="Not now"
          onConfirm={reviewKeys}
          onCancel={() => setIsOfferingReview(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    gap: spacing.md,
    marginTop: spacing.xl,
    marginHorizontal: spacing.lg,
  },
});

export default CardActions;
