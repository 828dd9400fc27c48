import { emailSchema } from '../../src/utils/emailSchema';

test.each(['jo@example.org', 'jo.o+fair@mail.bücher.example'])(
  'accepts %s',
  address => {
    expect(emailSchema.parse(address)).toBe(address);
  },
);

test.each(['jo@example', 'jo@example.', 'jo example.org'])(
  'rejects %s',
  address => {
    expect(emailSchema.safeParse(address).success).toBe(false);
  },
);
