import { screen } from '@testing-library/react-native';

import { buildDataset, buildItem, buildMoneyItem, buildSettings } from '@test/builders';
import { enterText, pressButton, pressRadio } from '@test/interactions';

import { pickDate, renderAddForm, renderValidForm, saveForm } from './formFlows';

test('the form opens on "I lent"', async () => {
  await renderAddForm();

  expect(screen.getByRole('radio', { name: 'I lent' })).toBeChecked();
});

test('Save stores every field', async () => {
  const app = await renderValidForm();
  await pressRadio(app.user, 'I borrowed');
  await pickDate(app.user, 'Borrowed on', '2027-01-05');
  await pressRadio(app.user, '2 weeks');
  await enterText('Quantity', '12');
  await enterText('Note', 'Case\nBits');

  expect(await saveForm(app)).toMatchObject([
    {
      direction: 'borrowed',
      category: 'tools',
      title: 'Drill',
      personId: 'person-1',
      borrowedOn: '2027-01-05',
      dueOn: '2027-01-21',
      quantity: 12,
      note: 'Case\nBits',
    },
  ]);
});

describe('category', () => {
  test('the title of an earlier item suggests its category', async () => {
    const items = [buildItem({ title: 'Piranesi', category: 'books' })];
    await renderAddForm({ dataset: buildDataset({ items }) });

    await enterText('Title', 'piranesi');

    expect(screen.getByRole('radio', { name: 'Books' })).toBeChecked();
  });

  test('a suggestion is withdrawn when the title stops matching', async () => {
    await renderValidForm();

    await enterText('Title', 'Drilling rig');

    expect(screen.getByRole('radio', { name: 'Tools' })).not.toBeChecked();
  });

  test('a chosen category is not replaced by a suggestion', async () => {
    const { user } = await renderAddForm();
    await pressRadio(user, 'Home');

    await enterText('Title', 'Ladder');

    expect(screen.getByRole('radio', { name: 'Home' })).toBeChecked();
  });

  test('switching to Money and back keeps the title', async () => {
    const { user } = await renderValidForm();

    await pressRadio(user, 'Money');
    await pressRadio(user, 'Tools');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Drill');
  });
});

describe('quantity', () => {
  test.each([
    ['4', 'Increase quantity', '5'],
    ['4', 'Decrease quantity', '3'],
    ['1', 'Decrease quantity', '1'],
    ['999', 'Increase quantity', '999'],
    ['5000', 'Decrease quantity', '999'],
    ['', 'Increase quantity', '1'],
  ])('from %j, "%s" results in %j', async (text, buttonName, expected) => {
    const { user } = await renderAddForm();
    await enterText('Quantity', text);

    await pressButton(user, buttonName);

    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue(expected);
  });
});

describe('money', () => {
  test('a title that is only an amount is saved as that amount', async () => {
    const app = await renderValidForm();
    await enterText('Title', '$20');

    await pressRadio(app.user, 'Money');

    expect(await saveForm(app)).toMatchObject([{ title: '', amountMinor: 2000, currency: 'USD' }]);
  });

  test('the marker of another currency is reported', async () => {
    const { user } = await renderValidForm();
    await pressRadio(user, 'Money');
    await enterText('Amount', '€20');

    await pressButton(user, 'Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'You typed €, but the currency is USD. Change the currency or remove €.',
    );
  });

  test("the default currency setting takes precedence over the device's", async () => {
    const settings = buildSettings({ defaultCurrency: 'CHF' });
    const { user } = await renderAddForm({ dataset: buildDataset({ settings }) });

    await pressRadio(user, 'Money');

    expect(screen.getByRole('button', { name: 'Currency' })).toHaveAccessibilityValue({
      text: 'CHF',
    });
  });

  test('a currency found by search is saved', async () => {
    const app = await renderValidForm();
    await pressRadio(app.user, 'Money');
    await enterText('Amount', '500');

    await pressButton(app.user, 'Currency');
    await enterText('Search currencies', 'japan');
    await pressRadio(app.user, 'Yen');

    expect(await saveForm(app)).toMatchObject([{ amountMinor: 50_000, currency: 'JPY' }]);
  });

  test('recently used currencies follow the selected one in the list', async () => {
    const items = [buildMoneyItem({ currency: 'JPY' })];
    const { user } = await renderAddForm({ dataset: buildDataset({ items }) });
    await pressRadio(user, 'Money');

    await pressButton(user, 'Currency');

    expect(screen.getAllByRole('radio')[1]).toHaveAccessibleName('Yen');
  });
});
