import React from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../Components/AppText';
import Button from '../../Components/Button';
import Card from '../../Components/Card';
import Notice from '../../Components/Notice';
import { RENEWAL_MODE_LABELS } from '../../Constants/labels';
import { formatDate } from '../../Domain/dates';
import { describePrice } from '../../Domain/money';
import {
  getCancelByDate,
  getNextRenewalDate,
  isTrialEnd,
} from '../../Domain/renewal';
import { describeRenewalDate } from '../../Domain/renewalText';
import { useCardActions } from '../../Hooks/useCard';
import { useIsLargeText } from '../../Hooks/useIsLargeText';
import { useReminderDescription } from '../../Hooks/useReminders';
import { useToday } from '../../Hooks/useToday';
import { spacing } from '../../theme';
import { formatCount } from '../../Utils/text';

function Detail({ label, text, isWide = false }) {
  const isLargeText = useIsLargeText();
  return (
    <View
      accessible
      style={isWide || isLargeText ? styles.wideDetail : styles.detail}
    >
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText selectable={isWide} variant={isWide ? 'body' : 'strong'}>
        {text}
      </AppText>
    </View>
  );
}

function RenewalNotices({ service, renewalDate, today }) {
  const dateText = describeRenewalDate(service, renewalDate, today);
  if (renewalDate < today) {
    return (
      <Notice
        tone="error"
        icon="alert-circle-outline"
        title={dateText}
        message="Renew it, then mark it renewed."
      />
    );
  }
  const cancelByDate = getCancelByDate(service, renewalDate);
  return (
    <>
      {isTrialEnd(service, renewalDate) && (
        <Notice
          tone="primary"
          icon="timer-sand"
          title={dateText}
          message={
            service.price
              ? `It will then cost ${describePrice(service)}.`
              : null
          }
        />
      )}
      {cancelByDate && (
        <Notice
          icon="calendar-alert-outline"
          title={`Cancel by ${formatDate(cancelByDate)}`}
          message={
            cancelByDate < today
              ? 'That day has passed for this renewal.'
              : `Needs notice of ${formatCount(service.cancellationNoticeDays, 'day')}.`
          }
        />
      )}
    </>
  );
}

function ContractCard({ service }) {
  const today = useToday();
  const { markRenewed } = useCardActions(service.id);
  const reminderText = useReminderDescription(service);
  const renewalDate = getNextRenewalDate(service, today);
  const isActive = service.status === 'active';
  const willRenew = isActive && renewalDate !== null;
  return (
    <Card style={styles.card}>
      {willRenew && (
        <RenewalNotices
          service={service}
          renewalDate={renewalDate}
          today={today}
        />
      )}
      <View style={styles.details}>
        <Detail label="Price" text={describePrice(service)} />
        <Detail
          label={isActive ? 'Next renewal' : 'Ends'}
          text={renewalDate ? formatDate(renewalDate) : 'No date'}
        />
        <Detail
          label="Renewal"
          text={
            isActive ? RENEWAL_MODE_LABELS[service.renewalMode] : 'Won’t renew'
          }
        />
        <Detail
          label="Payment method"
          text={service.paymentMethod ?? 'Not set'}
        />
        <Detail isWide label="Next reminder" text={reminderText} />
        {service.notes && <Detail isWide label="Notes" text={service.notes} />}
      </View>
      {willRenew && service.renewalMode === 'manual' && (
        <Button icon="check" title="Mark renewed" onPress={markRenewed} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.md },
  details: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  detail: { width: '50%', paddingRight: spacing.sm },
  wideDetail: { width: '100%' },
});

export default ContractCard;
