import { fireEvent, screen } from '@testing-library/react-native';

import type { Item } from '@/domain/item';
import { runAndFlush } from '@test/asyncUpdates';
import { buildItemWithReminder } from '@test/builders';
import { enterText, pressButton } from '@test/interactions';

import {
  listButtonNames,
  listFireTimes,
  renderItemDetail,
  submitPartialReturn,
} from './detailFlows';
import { pickDate } from './formFlows';

const loan = buildItemWithReminder('2027-01-10T09:00', {
  category: 'money',
  title: '',
  amountMinor: 5000,
});
const chairs = buildItemWithReminder('2027-01-10T09:00', { title: 'Chairs', quantity: 5 });

describe('a loan of 50', () => {
  test('has 30 left after 20 came back', async () => {
    const { user } = await renderItemDetail(loan);

    await submitPartialReturn(user, 'Amount', '20');

    expect(screen.getByText('$30.00 of $50.00 left')).toBeOnTheScreen();
  });

  test('has a reminder for 30 after 20 came back', async () => {
    const { services, user } = await renderItemDetail(loan);

    await submitPartialReturn(user, 'Amount', '20');

    expect(services.scheduler.getScheduled()).toMatchObject([
      { body: '$30.00 is due back from Maria Lopez today.' },
    ]);
  });
});

describe('a loan of 50 with 30 left', () => {
  const item: Item = {
    ...loan,
    partialReturns: [{ id: 'return-1', quantity: 2000, returnedOn: '2027-01-03' }],
  };

  test('31 is refused with the reason', async () => {
    const { user } = await renderItemDetail(item);

    await submitPartialReturn(user, 'Amount', '31');

    expect(screen.getByRole('alert')).toHaveTextContent(
      "That's more than the $30.00 still outstanding.",
    );
  });

  test('changing a refused amount clears the error', async () => {
    const { user } = await renderItemDetail(item);
    await submitPartialReturn(user, 'Amount', '31');

    await enterText('Amount', '3');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test('30 marks it returned', async () => {
    const { user } = await renderItemDetail(item);

    await submitPartialReturn(user, 'Amount', '30');

    expect(screen.getByText('Returned')).toBeOnTheScreen();
  });

  test('30 cancels its reminder', async () => {
    const { services, user } = await renderItemDetail(item);

    await submitPartialReturn(user, 'Amount', '30');

    expect(listFireTimes(services)).toEqual([]);
  });

  test('Undo after the last 30 leaves 30 again', async () => {
    const { user } = await renderItemDetail(item);
    await submitPartialReturn(user, 'Amount', '30');

    await pressButton(user, 'Undo');

    expect(screen.getByText('$30.00 of $50.00 left')).toBeOnTheScreen();
  });

  test('Mark returned adds the last 30 to the history', async () => {
    const { user } = await renderItemDetail(item);

    await pressButton(user, 'Mark returned');

    expect(screen.getByText('$30.00 back')).toBeOnTheScreen();
  });
});

describe('5 chairs', () => {
  test('read "2 of 5" after 3 came back', async () => {
    const { user } = await renderItemDetail(chairs);

    await submitPartialReturn(user, 'Quantity', '3');

    expect(screen.getByText('2 of 5 still out')).toBeOnTheScreen();
  });

  test('keep their reminder after 3 came back', async () => {
    const { services, user } = await renderItemDetail(chairs);

    await submitPartialReturn(user, 'Quantity', '3');

    expect(listFireTimes(services)).toEqual([new Date(2027, 0, 10, 9, 0)]);
  });
});

describe('Save in the Part return sheet', () => {
  test('is confirmed with the remainder', async () => {
    const { user } = await renderItemDetail(chairs);

    await submitPartialReturn(user, 'Quantity', '3');

    expect(screen.getByText('Saved. 2 of 5 still out.')).toBeOnTheScreen();
  });

  test('records the picked date', async () => {
    const { user } = await renderItemDetail(chairs);
    await pressButton(user, 'Part return');
    await pickDate(user, 'Returned on', '2027-01-04');

    await pressButton(user, 'Save');

    expect(screen.getByText('1 back on Jan 4')).toBeOnTheScreen();
  });

  test('records one entry for two taps', async () => {
    const { user } = await renderItemDetail(chairs);
    await pressButton(user, 'Part return');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await runAndFlush(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(listButtonNames(/^Remove/)).toEqual(['Remove 1 back on Thu, Jan 7']);
  });
});

describe('5 chairs of which 1 and then 2 came back', () => {
  const item: Item = {
    ...chairs,
    partialReturns: [
      { id: 'return-1', quantity: 1, returnedOn: '2027-01-03' },
      { id: 'return-2', quantity: 2, returnedOn: '2027-01-05' },
    ],
  };

  test('the progress bar is at 60%', async () => {
    await renderItemDetail(item);

    expect(screen.getByRole('progressbar', { name: 'Returned so far' })).toHaveAccessibilityValue({
      now: 60,
    });
  });

  test('the last 2 are refused on a date before the previous return', async () => {
    const { user } = await renderItemDetail(item);
    await pressButton(user, 'Part return');
    await enterText('Quantity', '2');
    await pickDate(user, 'Returned on', '2027-01-04');

    await pressButton(user, 'Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      "The last return can't be before an earlier part return.",
    );
  });

  test.each([
    ['Remove', '4 of 5 still out'],
    ['Cancel', '2 of 5 still out'],
  ])('"%s" in the dialog that removes the 2 leaves "%s"', async (buttonName, expected) => {
    const { user } = await renderItemDetail(item);
    await pressButton(user, 'Remove 2 back on Tue, Jan 5');

    await pressButton(user, buttonName);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});
