import { newMessage, startServerWithFarm } from '../../../../test/support/serverFarm';

describe('a profile', () => {
  test('takes any of its fields, as people type them, and keeps the rest', async () => {
    const { advisor } = await startServerWithFarm();

    await advisor.patch('/me', { taxId: '12.345.678-z' });

    expect((await advisor.get('/me')).body).toEqual({ ...advisor.user, taxId: '12345678Z' });
  });

  test.each([
    ['email', 'other@example.com'],
    ['taxId', '12345678A'],
  ])('refuses %s %s, naming the field', async (field, value) => {
    const { advisor } = await startServerWithFarm();

    const { error } = (await advisor.patch('/me', { [field]: value })).body;

    expect(error).toEqual({ code: 'invalid-request', message: expect.stringContaining(field) });
  });
});

describe('deleting an account', () => {
  test('signs it out and deletes the farms that it owns', async () => {
    const { owner, advisor } = await startServerWithFarm();

    await owner.delete('/me');

    expect((await owner.get('/me')).body.error.code).toBe('account-deleted');
    expect((await advisor.pull()).error.code).toBe('farm-deleted');
  });

  test('leaves what it wrote for others, with its name', async () => {
    const { owner, advisor } = await startServerWithFarm();
    const userId = advisor.user.id;
    await advisor.push(newMessage());

    await advisor.delete('/me');

    const { members } = (await owner.get('/farms')).body.farms[0];
    expect((await owner.pull()).entries.at(-1).authorId).toBe(userId);
    expect(members).toContainEqual({ userId, displayName: 'advisor', role: 'former', relinks: 0 });
  });

  test('still lets the same address bring its farms back', async () => {
    const { signIn, owner } = await startServerWithFarm();
    await owner.delete('/me');
    const returned = await signIn('owner@example.com');

    await returned.post('/farms/farm/undelete');

    expect((await returned.get('/farms')).body.farms).toHaveLength(1);
  });
});
