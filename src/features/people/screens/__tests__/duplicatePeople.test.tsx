import { screen } from '@testing-library/react-native';

import type { Person } from '@/domain/person';
import { buildDataset, buildPerson } from '@test/builders';
import { pressBackdrop, pressButton, pressTab } from '@test/interactions';
import { readStoredDataset, type RenderedApp } from '@test/renderApp';

import { listRowNames, openPersonPicker, renderPersonPicker, submitTypedName } from './peopleFlows';

const manualAnna = buildPerson({ displayName: 'anna weiss' });
const linkedAnna = buildPerson({ displayName: 'Anna Weiss', contactId: 'contact-anna' });
const tomWithIdOfAnna = buildPerson({ id: 'tom', displayName: 'Tom', contactId: 'contact-anna' });

function renderWithPeople(...people: Person[]): Promise<RenderedApp> {
  return renderPersonPicker({ dataset: buildDataset({ people }) });
}

async function saveAndReadPeople({ services, user }: RenderedApp): Promise<Person[]> {
  await pressButton(user, 'Save');
  return (await readStoredDataset(services)).people;
}

test.each([
  ['a manual person', manualAnna],
  ['a person from another phone', { ...manualAnna, contactId: 'old-id' }],
  ['a person whose contact was renamed', { ...linkedAnna, displayName: 'Anna Keller' }],
])('%s who is confirmed as the contact is linked and reused', async (_description, person) => {
  const app = await renderWithPeople(person);

  await pressButton(app.user, /^Anna Weiss$/);
  await pressButton(app.user, 'Same person');

  expect(await saveAndReadPeople(app)).toEqual([linkedAnna]);
});

test('a person whose contact id now belongs to someone else is left unchanged', async () => {
  const app = await renderWithPeople(tomWithIdOfAnna);

  await pressButton(app.user, 'Anna Weiss');
  await pressButton(app.user, 'Someone else');

  expect(await saveAndReadPeople(app)).toMatchObject([
    tomWithIdOfAnna,
    { displayName: 'Anna Weiss', contactId: 'contact-anna' },
  ]);
});

test.each(['Same person', 'Someone else'])(
  'the question is not repeated after "%s"',
  async (answer) => {
    const { user } = await renderWithPeople(tomWithIdOfAnna);
    await pressButton(user, 'Anna Weiss');
    await pressButton(user, answer);
    await pressButton(user, 'Save');

    await openPersonPicker(user);
    await pressButton(user, 'Anna Weiss');

    expect(screen.getByText('Lent to · Anna Weiss')).toBeVisible();
  },
);

test('a dismissed question leaves the picker open', async () => {
  const { user } = await renderWithPeople(manualAnna);
  await pressButton(user, 'Anna Weiss');

  await pressBackdrop(user);

  expect(screen.getByRole('heading', { name: 'Who did you lend to?' })).toBeVisible();
});

test('several partial matches are offered in one question', async () => {
  const app = await renderWithPeople(tomWithIdOfAnna, manualAnna);

  await pressButton(app.user, 'Anna Weiss');
  await pressButton(app.user, 'anna weiss');

  expect(await saveAndReadPeople(app)).toEqual([tomWithIdOfAnna, linkedAnna]);
});

test('namesakes stay two people, told apart by their phone suffixes', async () => {
  const { user } = await renderWithPeople(
    buildPerson({ displayName: 'Ben Foster', contactId: 'contact-ben-1', phoneSuffix: '0142' }),
  );

  await pressButton(user, 'Ben Foster, 555-0177');
  await pressButton(user, 'Save');
  await pressTab(user, 'People');

  expect(listRowNames()).toEqual([
    'Ben Foster (0177), 1 lent',
    'Ben Foster (0142), Nothing outstanding',
  ]);
});

test.each([
  ['Same person', ['Sam']],
  ['Someone else', ['Sam', 'sam']],
])(
  'typing " sam " when Sam is saved and answering "%s" stores %j',
  async (answer, expectedNames) => {
    const app = await renderWithPeople(buildPerson({ displayName: 'Sam' }));

    await submitTypedName(' sam ');
    await pressButton(app.user, answer);

    const people = await saveAndReadPeople(app);
    expect(people.map((person) => person.displayName)).toEqual(expectedNames);
  },
);

test('an abandoned form leaves no new person behind', async () => {
  const { user } = await renderWithPeople();
  await pressButton(user, 'Anna Weiss');

  await pressButton(user, 'Close');
  await pressButton(user, 'Discard');
  await pressTab(user, 'People');

  expect(screen.getByText('No people yet')).toBeVisible();
});
