import { organizationSchema, profileSchema } from './formSchemas';

const validateProfile = (values: object) =>
  profileSchema.validate({ name: 'Dana', phone: '', ...values });

test.each([
  ['+1 (801) 555-0142', '+18015550142'],
  ['801.555.0142', '8015550142'],
  ['123456', '123456'],
  ['1'.repeat(20), '1'.repeat(20)],
  ['  ', ''],
])('the phone number %j is accepted as %j', (phone, expectedPhone) => {
  expect(validateProfile({ phone })).toEqual({ value: { name: 'Dana', phone: expectedPhone } });
});

test.each(['12345', '1'.repeat(21), '801+5550142', 'call me', '--', '٠١٢٣٤٥٦'])(
  'the phone number %j is refused',
  phone => {
    expect(validateProfile({ phone }).error?.message).toMatch(/6 to 20 digits/);
  },
);

test.each([
  ['D', undefined],
  ['D'.repeat(80), undefined],
  ['   ', 'Enter a name.'],
  ['D'.repeat(81), 'Use at most 80 characters.'],
])('the name %j gives the error %j', (name, expectedMessage) => {
  expect(validateProfile({ name }).error?.message).toBe(expectedMessage);
});

test('logo text of 5 characters is refused', () => {
  const { error } = organizationSchema.validate({ name: 'A', contactPhone: '', logoText: 'ABCDE' });

  expect(error?.message).toBe('Use at most 4 characters.');
});
