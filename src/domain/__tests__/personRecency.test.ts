import { buildItem, buildPerson } from '@test/builders';

import { sortPeopleByRecency } from '../personRecency';

const ana = buildPerson({ id: 'ana', createdAt: '2027-01-01T00:00:00.000Z' });
const ben = buildPerson({ id: 'ben', createdAt: '2027-02-01T00:00:00.000Z' });

test('sortPeopleByRecency puts the person with the newest item first', () => {
  const items = [
    buildItem({ personId: 'ana', createdAt: '2027-05-01T00:00:00.000Z' }),
    buildItem({ personId: 'ben', createdAt: '2027-04-01T00:00:00.000Z' }),
    buildItem({ personId: 'ana', createdAt: '2027-03-01T00:00:00.000Z' }),
  ];

  expect(sortPeopleByRecency([ben, ana], items)).toEqual([ana, ben]);
});

test('sortPeopleByRecency uses createdAt for a person without items', () => {
  const items = [buildItem({ personId: 'ana', createdAt: '2027-01-15T00:00:00.000Z' })];

  expect(sortPeopleByRecency([ana, ben], items)).toEqual([ben, ana]);
});
