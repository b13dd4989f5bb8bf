import React from 'react';
import { useWatch } from 'react-hook-form';
import Card from '../../Components/Card';
import CheckboxField from '../../Components/Form/CheckboxField';
import ChoiceField from '../../Components/Form/ChoiceField';
import DateField from '../../Components/Form/DateField';
import FieldRow from '../../Components/Form/FieldRow';
import TextField from '../../Components/Form/TextField';
import { RENEWAL_MODE_LABELS } from '../../Constants/labels';
import { useSettings } from '../../Hooks/useSettings';
import { createOptions } from '../../Utils/options';

const RENEWAL_MODE_OPTIONS = createOptions(RENEWAL_MODE_LABELS);

function RenewalFields() {
  const isTrial = useWatch({ name: 'isTrial' });
  const { settings } = useSettings();
  return (
    <Card>
      <DateField
        name="nextRenewal"
        label={isTrial ? 'Trial ends' : 'Next renewal'}
        hint={isTrial && 'The first charge is on this day.'}
      />
      <CheckboxField name="isTrial" label="I’m on a free trial" />
      <ChoiceField
        name="renewalMode"
        label="Renewal"
        options={RENEWAL_MODE_OPTIONS}
      />
      <FieldRow>
        <TextField
          name="reminderDays"
          label="Reminder days"
          placeholder={`Default (${settings.defaultReminderDays})`}
          hint="How early to remind you"
          inputMode="numeric"
        />
        <TextField
          name="cancellationNoticeDays"
          label="Notice days"
          placeholder="None"
          hint="How early you must cancel"
          inputMode="numeric"
        />
      </FieldRow>
    </Card>
  );
}

export default RenewalFields;
