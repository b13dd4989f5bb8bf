import React, { useState } from 'react';
import CardSegment, { getSegmentPosition } from '../../Components/CardSegment';
import EmptyTab from '../../Components/EmptyTab';
import HeaderPill from '../../Components/HeaderPill';
import MessageCard from '../../Components/MessageCard';
import Screen from '../../Components/Screen';
import SectionHeader from '../../Components/SectionHeader';
import ServiceRow from '../../Components/ServiceRow';
import VirtualList from '../../Components/VirtualList';
import { CATEGORY_LABELS } from '../../Constants/labels';
import { formatDate, getDateInMonth, getMonthIndex } from '../../Domain/dates';
import { formatMoney } from '../../Domain/money';
import { isTrialEnd } from '../../Domain/renewal';
import { describeRenewalMode } from '../../Domain/renewalText';
import { useCalendarMonth } from '../../Hooks/useCharges';
import { useHasServices } from '../../Hooks/useServices';
import { useToday } from '../../Hooks/useToday';
import MonthCard from './MonthCard';

function CalendarScreen() {
  const today = useToday();
  const hasServices = useHasServices();
  // A null field follows the default: this month, and today or the month's first renewal.
  const [selection, setSelection] = useState({ monthIndex: null, date: null });
  const monthIndex = selection.monthIndex ?? getMonthIndex(today);
  const month = useCalendarMonth(monthIndex);
  const firstChargeDate =
    Object.keys(month.chargesByDate).sort()[0] ?? getDateInMonth(monthIndex, 1);
  const selectedDate =
    selection.date ??
    (monthIndex === getMonthIndex(today) ? today : firstChargeDate);
  const charges = month.chargesByDate[selectedDate] ?? [];

  if (!hasServices) {
    return (
      <EmptyTab
        screenTitle="Calendar"
        icon="calendar-month-outline"
        title="No renewals yet"
        message="Add a service with a renewal date, and it shows up on its day."
      />
    );
  }

  function renderCharge({ item: { service, date, amount }, index }) {
    return (
      <CardSegment {...getSegmentPosition(index, charges)}>
        <ServiceRow
          service={service}
          subtitle={
            isTrialEnd(service, date)
              ? 'Trial ends'
              : (service.plan ?? CATEGORY_LABELS[service.category])
          }
          value={amount !== null && formatMoney(amount, service.currency)}
          valueCaption={describeRenewalMode(service)}
        />
      </CardSegment>
    );
  }

  const header = (
    <>
      <MonthCard
        monthIndex={monthIndex}
        month={month}
        today={today}
        selectedDate={selectedDate}
        onSelectDate={date => setSelection({ monthIndex, date })}
        onChangeMonth={nextMonthIndex =>
          setSelection({ monthIndex: nextMonthIndex, date: null })
        }
      />
      <SectionHeader title={formatDate(selectedDate, 'dddd, MMM D')} />
    </>
  );

  return (
    <Screen
      isTab
      title="Calendar"
      actions={
        <HeaderPill
          title="Today"
          onPress={() => setSelection({ monthIndex: null, date: null })}
        />
      }
    >
      <VirtualList
        data={charges}
        initialNumToRender={3}
        keyExtractor={charge => charge.service.id}
        renderItem={renderCharge}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <MessageCard
            icon="calendar-blank-outline"
            message="Nothing renews on this day."
          />
        }
      />
    </Screen>
  );
}

export default CalendarScreen;
