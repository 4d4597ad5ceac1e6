import { deviceContactSource } from '../deviceContactSource';

jest.mock('expo-contacts', () => ({
  Contact: { getAllDetails: jest.fn(), presentAccessPicker: jest.fn() },
  ContactField: { FULL_NAME: 'fullName', COMPANY: 'company', PHONES: 'phones' },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

const contactsMock = jest.requireMock('expo-contacts');
const { getAllDetails, presentAccessPicker } = contactsMock.Contact;

describe.each([
  ['getPermissionStatus', 'getPermissionsAsync'],
  ['requestPermission', 'requestPermissionsAsync'],
] as const)('%s', (methodName, libraryMethodName) => {
  test.each([
    [{ status: 'undetermined' }, 'undetermined'],
    [{ status: 'granted' }, 'granted'],
    [{ status: 'granted', accessPrivileges: 'all' }, 'granted'],
    [{ status: 'granted', accessPrivileges: 'limited' }, 'limited'],
    [{ status: 'denied', canAskAgain: true }, 'denied'],
    [{ status: 'denied', canAskAgain: false }, 'denied'],
  ])('maps %j to %s', async (response, expected) => {
    contactsMock[libraryMethodName].mockResolvedValueOnce(response);

    await expect(deviceContactSource[methodName]()).resolves.toBe(expected);
  });
});

test('listContacts reads only names, companies and phone numbers', async () => {
  getAllDetails.mockResolvedValue([]);

  await deviceContactSource.listContacts();

  expect(getAllDetails).toHaveBeenLastCalledWith(['fullName', 'company', 'phones']);
});

test('listContacts returns the first phone number that is not blank', async () => {
  const phones = [{}, { number: ' ' }, { number: '555-0100' }, { number: '555-0199' }];
  getAllDetails.mockResolvedValue([{ id: '7', fullName: 'Sam Lee', company: 'Acme', phones }]);

  await expect(deviceContactSource.listContacts()).resolves.toEqual([
    { id: '7', fullName: 'Sam Lee', company: 'Acme', phoneNumber: '555-0100' },
  ]);
});

test.each([{ id: '7' }, { id: '7', fullName: null, company: null, phones: null }])(
  'listContacts returns null for each empty field of %j',
  async (nativeContact) => {
    getAllDetails.mockResolvedValue([nativeContact]);

    await expect(deviceContactSource.listContacts()).resolves.toEqual([
      { id: '7', fullName: null, company: null, phoneNumber: null },
    ]);
  },
);

test('listContacts rejects without permission', async () => {
  getAllDetails.mockRejectedValue(new Error('Missing READ_CONTACTS'));

  await expect(deviceContactSource.listContacts()).rejects.toThrow('Missing READ_CONTACTS');
});

test('presentAccessPicker opens the system picker', async () => {
  await deviceContactSource.presentAccessPicker();

  expect(presentAccessPicker).toHaveBeenCalledTimes(1);
});
