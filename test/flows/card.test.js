import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildCard, PASSWORD } from '../support/builders';
import { fill, openCard, press, renderApp } from '../support/renderApp';

async function openSampleCard(fields) {
  const adapters = await renderApp({ seed: buildCard(fields).seed });
  await openCard('Nimbus');
  return adapters;
}

describe('the contract', () => {
  const overdueFields = {
    service: { nextRenewal: '2026-10-15', renewalMode: 'manual' },
  };

  it('labels the price and the monthly equivalent', async () => {
    await openSampleCard({ service: { price: 3600, cycle: 'yearly' } });

    expect(screen.getByText('$36.00 yearly')).toBeOnTheScreen();
    expect(screen.getByText('$3.00').parent.parent.parent).toHaveTextContent(
      '$3.00a month',
    );
  });

  it('says that a plan is still overdue after one renewal', async () => {
    await openSampleCard(overdueFields);
    await press('Mark renewed');

    expect(screen.getByText('Nov 15, 2026')).toBeOnTheScreen();
    expect(screen.getByText('Overdue by 56 days')).toBeOnTheScreen();
  });

  it('undoes Mark renewed', async () => {
    await openSampleCard(overdueFields);
    await press('Mark renewed');
    await press('Undo');

    expect(screen.getByText('Oct 15, 2026')).toBeOnTheScreen();
  });

  it.each([
    [{ status: 'cancelled' }, 'None, because this plan is cancelled'],
    [{}, 'None until you set a renewal date'],
    [
      { nextRenewal: '2027-01-12', renewalMode: 'manual' },
      'None, because its time has passed',
    ],
    [overdueFields.service, 'None until you mark it renewed'],
  ])('says why %j has no reminder', async (service, expectedText) => {
    await openSampleCard({ service });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('cancelling and deleting', () => {
  it('offers to review the keys of a cancelled service', async () => {
    await openSampleCard();
    await press('Mark as cancelled');
    await press('Review keys');

    expect(
      screen.getByRole('button', {
        name: 'prod, Nimbus · API key, Service cancelled',
      }),
    ).toBeOnTheScreen();
  });

  it('counts a reactivated service in the total again', async () => {
    await openSampleCard({ service: { status: 'cancelled' } });
    await press('Reactivate');
    await press('Back');

    expect(screen.getByTestId('monthly-total')).toHaveTextContent('$10.00 USD');
  });

  it('keeps the card when the deletion is not confirmed', async () => {
    await openSampleCard();
    await press('Delete card');
    await press('Cancel');

    expect(screen.getByRole('button', { name: 'Copy prod' })).toBeOnTheScreen();
  });

  it('returns to Home after a confirmed deletion', async () => {
    await openSampleCard();
    await press('Delete card');
    await press('Delete');

    expect(screen.getByText('No services yet')).toBeOnTheScreen();
  });
});

describe('accounts', () => {
  it.each([
    ['admin', 'Administrators'],
    ['user', 'Users'],
  ])('groups the role %s under %s', async (role, title) => {
    await openSampleCard({ account: { role } });

    expect(
      screen
        .getAllByText(/^(Administrators|Users)$/)
        .map(heading => heading.props.children),
    ).toEqual([title]);
  });

  it.each([
    [/^Copy username/, 'admin@example.com'],
    [/copy account ID/, '4821'],
    [/^Copy password/, PASSWORD],
  ])('copies in one tap on %s', async (buttonName, expectedText) => {
    const { clipboard } = await openSampleCard({
      account: { accountId: '4821' },
    });
    await press(buttonName);

    expect(clipboard.peekText()).toBe(expectedText);
  });

  it('opens a bare host over https', async () => {
    Linking.openURL.mockResolvedValue();
    await openSampleCard();
    await press(/^Edit account/);
    await fill('Sign-in page', 'console.example.com');
    await press('Save');
    await press(/^Sign in as/);

    expect(Linking.openURL).toHaveBeenCalledWith('https://console.example.com');
  });

  it('refuses a shortcut with credentials', async () => {
    await openSampleCard();
    await press(/^Edit account/);
    await fill('Sign-in page', 'https://me:secret@example.com');
    await press('Save');

    expect(screen.getByText(/^Use an https address/)).toBeOnTheScreen();
  });
});
