import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '@dev/fakes/createFakeServices';
import { runAndFlush } from '@test/asyncUpdates';
import { buildDataset, buildItem, buildPerson } from '@test/builders';
import { enterText, pressButton } from '@test/interactions';
import { enterForeground, readStoredDataset } from '@test/renderApp';

import { listRowNames, renderPersonPicker, submitTypedName } from './peopleFlows';

const SEARCH_LABEL = 'Search people and contacts';

describe('the list', () => {
  const dataset = buildDataset({
    people: [
      buildPerson({ id: 'anna', displayName: 'Anna Weiss', contactId: 'contact-anna' }),
      buildPerson({ id: 'sam', displayName: 'Sam' }),
    ],
    items: [buildItem({ personId: 'sam', createdAt: '2027-01-05T12:00:00.000Z' })],
  });

  test('starts with the saved people, most recent on top', async () => {
    await renderPersonPicker({ dataset });

    expect(listRowNames().slice(0, 2)).toEqual(['Sam, 1 outstanding', 'Anna Weiss']);
  });

  test('does not repeat a saved person among the contacts', async () => {
    await renderPersonPicker({ dataset });

    expect(screen.getAllByText('Anna Weiss')).toHaveLength(1);
  });

  test.each([
    ['emile', ['Émile Durand']],
    ['OST', ['Ben Foster, 555-0142', 'Ben Foster, 555-0177']],
  ])('for the search %j holds %j', async (query, expectedNames) => {
    await renderPersonPicker();

    await enterText(SEARCH_LABEL, query);

    expect(listRowNames()).toEqual(expectedNames);
  });

  test('shows the saved people while the contacts load', async () => {
    const services = createFakeServices();
    services.contactSource.listContacts = () => new Promise(() => {});

    await renderPersonPicker({ dataset, services });

    expect(listRowNames()).toEqual(['Sam, 1 outstanding', 'Anna Weiss']);
    expect(screen.getByText('Loading contacts…')).toBeVisible();
  });

  test('leaves the form open after a double tap on a row', async () => {
    await renderPersonPicker({ dataset });
    const row = screen.getByRole('button', { name: 'Anna Weiss' });

    await runAndFlush(() => {
      fireEvent.press(row);
      fireEvent.press(row);
    });

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Drill');
  });
});

describe('a new name', () => {
  test('is taken from a search without a match', async () => {
    const { services, user } = await renderPersonPicker();
    await enterText(SEARCH_LABEL, ' noor ');

    await pressButton(user, 'Add “Noor”');
    await pressButton(user, 'Save');

    const { people } = await readStoredDataset(services);
    expect(people).toMatchObject([{ displayName: 'Noor', contactId: null }]);
  });

  test('carries over from the search when "Type a name" is focused', async () => {
    await renderPersonPicker();
    await enterText(SEARCH_LABEL, 'Ann');

    await runAndFlush(() => fireEvent(screen.getByLabelText('Type a name'), 'focus'));

    expect(screen.getByLabelText('Type a name')).toHaveDisplayValue('Ann');
  });

  test.each([
    ['  ', 'Enter a name.'],
    ['a'.repeat(61), 'A name can be at most 60 characters.'],
  ])('of %j is refused', async (name, expectedError) => {
    await renderPersonPicker();

    await submitTypedName(name);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  });
});

describe('contacts access', () => {
  test('is requested only the first time that the picker opens', async () => {
    const { services, user } = await renderPersonPicker();

    await pressButton(user, 'Back');
    await pressButton(user, 'Choose person');

    expect(services.contactSource.getPermissionRequestCount()).toBe(1);
  });

  test('that is denied can be changed through Open Settings', async () => {
    const { services, user } = await renderPersonPicker({
      permissionAnswers: { contacts: 'denied' },
    });

    await pressButton(user, 'Open Settings');

    expect(services.systemSettings.getOpenCount()).toBe(1);
  });

  test('that is granted in the system settings replaces the banner with the contacts', async () => {
    const { services } = await renderPersonPicker({ permissionAnswers: { contacts: 'denied' } });

    services.contactSource.setPermissionStatus('granted');
    await enterForeground(services);

    expect(listRowNames()).toContain('Anna Weiss');
    expect(screen.queryByRole('button', { name: 'Open Settings' })).toBeNull();
  });

  test('that is limited to no contact is explained beside "Type a name"', async () => {
    await renderPersonPicker({ permissionAnswers: { contacts: 'limited' } });

    expect(screen.getByText("Backby sees only the contacts you've shared with it.")).toBeVisible();
    expect(screen.getByLabelText('Type a name')).toBeVisible();
  });

  test('that is limited can be extended to more contacts', async () => {
    const { user } = await renderPersonPicker({ permissionAnswers: { contacts: 'limited' } });

    await pressButton(user, 'Share more');

    expect(listRowNames()).toEqual(['James Carter', 'Maria Lopez']);
  });

  test('that fails can be retried', async () => {
    const services = createFakeServices();
    services.contactSource.failNext('listContacts');
    const { user } = await renderPersonPicker({ services });

    await pressButton(user, 'Try again');

    expect(listRowNames()).toContain('Anna Weiss');
  });
});
