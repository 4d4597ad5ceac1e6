import { buildDataset, buildItem } from '@test/builders';

import { addPlaceholderPeople } from '../dataset';

test('addPlaceholderPeople adds one manual person for each missing id', () => {
  const items = [
    buildItem({ id: 'drill', personId: 'missing' }),
    buildItem({ id: 'saw', personId: 'missing' }),
  ];

  const { people } = addPlaceholderPeople(buildDataset({ items, people: [] }), 'Unknown');

  expect(people).toMatchObject([{ id: 'missing', displayName: 'Unknown', contactId: null }]);
});

test('addPlaceholderPeople returns the same object when no person is missing', () => {
  const dataset = buildDataset({ items: [buildItem()] });

  expect(addPlaceholderPeople(dataset, 'Unknown')).toBe(dataset);
});
