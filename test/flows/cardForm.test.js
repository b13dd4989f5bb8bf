import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { buildService } from '../support/builders';
import {
  choose,
  fill,
  openCard,
  pickDate,
  press,
  renderApp,
  restartApp,
  toggle,
} from '../support/renderApp';

async function openNewCard(services = []) {
  const adapters = await renderApp({ seed: { records: { services } } });
  await press('Add service');
  await fill('Search popular services', 'Sakura Build');
  await press(/^Custom,/);
  return adapters;
}

async function openEditCard(fields) {
  const adapters = await renderApp({
    seed: { records: { services: [buildService(fields)] } },
  });
  await openCard('Nimbus');
  await press('Edit card');
  return adapters;
}

async function chooseCurrency(code) {
  await press(/^Currency,/);
  await fill('Search currencies', code);
  await choose(new RegExp(`^${code},`));
}

describe('the card form', () => {
  it('takes a custom name from the search text', async () => {
    await openNewCard();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sakura Build');
  });

  it('shows how a price is read while it is typed', async () => {
    await openNewCard();
    await fill('Price', '1,234');

    expect(screen.getByText('$1,234.00 a month')).toBeOnTheScreen();
  });

  it('shows an error when the new currency has fewer decimals', async () => {
    await openEditCard({ price: 999 });
    await chooseCurrency('CLP');

    expect(screen.getByText('CLP has no decimals.')).toBeOnTheScreen();
  });

  it.each([
    ['Name', ' ', 'Enter a name.'],
    ['Name', 'x'.repeat(81), 'Use 80 characters or fewer.'],
    ['Price', '-5', 'Enter a price such as 14.99.'],
    ['Reminder days', '61', 'Enter a whole number from 0 to 60.'],
    ['Notes', 'x'.repeat(5001), 'Use 5,000 characters or fewer.'],
  ])('keeps an invalid %s and says why', async (label, text, message) => {
    await openEditCard();
    await fill(label, text);
    await press('Save');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  });

  it('announces the first error to a screen reader', async () => {
    await openEditCard();
    await fill('Price', 'abc');
    await fill('Name', '');
    await press('Save');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Enter a name.',
    );
  });

  it('keeps the draft and says so when the save fails', async () => {
    const { storage } = await openEditCard();
    await fill('Plan', 'Team');
    storage.faults.write = true;
    await press('Save');

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Plan')).toHaveDisplayValue('Team');
  });

  it('keeps the draft when the user declines to discard it', async () => {
    await openEditCard();
    await fill('Plan', 'Team');
    await press('Back');
    await press('Keep editing');

    expect(screen.getByLabelText('Plan')).toHaveDisplayValue('Team');
  });

  it('returns to the unchanged card when the user discards', async () => {
    await openEditCard({ plan: 'Pro' });
    await fill('Plan', 'Team');
    await press('Back');
    await press('Discard');

    expect(screen.getByText('Pro · Other')).toBeOnTheScreen();
  });

  it('defaults to the currency used last', async () => {
    await openNewCard();
    await chooseCurrency('EUR');
    await press('Save');
    await press('Back');
    await press('Add service');
    await press(/^Custom,/);

    expect(
      screen.getByRole('button', { name: 'Currency, EUR' }),
    ).toBeOnTheScreen();
  });

  it('suggests a payment method that is in use', async () => {
    await openNewCard([buildService({ paymentMethod: 'Visa 4242' })]);
    await choose('Visa 4242');

    expect(screen.getByLabelText('Payment method')).toHaveDisplayValue(
      'Visa 4242',
    );
  });

  it('keeps reminder days of 0 when the name is edited', async () => {
    await openEditCard({ reminderDays: 0, nextRenewal: '2027-01-20' });
    await fill('Name', 'Nimbus Host');
    await press('Save');

    expect(screen.getByText(/^Jan 20, 2027 at 9:00/)).toBeOnTheScreen();
  });

  it('saves a cycle of days', async () => {
    await openNewCard();
    await fill('Price', '10');
    await choose('Custom');
    await fill('Every', '30');
    await choose('Days');
    await press('Save');

    expect(screen.getByText('$10.00 every 30 days')).toBeOnTheScreen();
  });

  it('keeps a trial, a notice period and a price change over a restart', async () => {
    const adapters = await openEditCard();
    await fill('Price', '12');
    await pickDate('Next renewal', '2027-01-25');
    await toggle('I’m on a free trial');
    await fill('Notice days', '5');
    await press('Save');

    await restartApp(adapters);
    await openCard('Nimbus');

    for (const text of [
      'Trial ends in 15 days',
      'It will then cost $12.00 monthly.',
      'Cancel by Jan 20, 2027',
      '+$24.00',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });
});
