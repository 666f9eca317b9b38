import { accountSteps, anEmail, behindProxy, goodPassword } from '../../test/accounts';
import { describeApi } from '../../test/describe-api';

describeApi(
  'changing an e-mail address',
  (t) => {
    const { auth, signIn, lastCode, subjectsTo } = accountSteps(t);

    async function requestChange(user) {
      const moved = { ...user, email: anEmail() };
      const { updatedAt } = (await user.read('/me')).user;
      await user.patch('/me', { email: moved.email, updatedAt }).expect(200);
      return { moved, code: await lastCode(moved) };
    }

    test('the old address stays in use until the new one is confirmed', async () => {
      const { moved } = await requestChange(t.staff);
      expect(await t.staff.read('/me')).toMatchObject({ user: { email: t.staff.email }, pendingEmail: moved.email });
    });

    test('the link moves sign-in to the new address', async () => {
      const { moved, code } = await requestChange(t.auditor);
      await auth('confirm-email', { code }).expect(200);
      await signIn(moved).expect(200);
      await signIn(t.auditor).expect(401);
    });

    test('the link works once', async () => {
      const { code } = await requestChange(t.staff);
      await auth('confirm-email', { code }).expect(200);
      await auth('confirm-email', { code }).expect(400);
    });

    test('the link expires after 24 hours', async () => {
      const { code } = await requestChange(t.staff);
      t.clock.advance({ hours: 24 });
      await auth('confirm-email', { code }).expect(400);
    });

    test('the link cannot reset the password', async () => {
      const { code } = await requestChange(t.staff);
      await auth('reset-password', { code, password: goodPassword }).expect(400);
    });

    test('the old address is notified of the request and of the change', async () => {
      const { code } = await requestChange(t.staff);
      await auth('confirm-email', { code });
      expect(await subjectsTo(t.staff)).toEqual([
        'A change to the e-mail address that you sign in with was requested',
        'The e-mail address that you sign in with was changed',
      ]);
    });

    test('a new password cancels the change', async () => {
      const { code } = await requestChange(t.staff);
      await t.staff.create('/me/password', { currentPassword: t.staff.password, password: goodPassword });
      await auth('confirm-email', { code }).expect(400);
    });

    test('a reset link sent to the old address stops working', async () => {
      const { code } = await requestChange(t.staff);
      await auth('forgot-password', { email: t.staff.email });
      const resetCode = await lastCode(t.staff);
      await auth('confirm-email', { code }).expect(200);
      await auth('reset-password/check', { code: resetCode }).expect(400);
    });

    test("a colleague's address is refused", async () => {
      await t.auditor.patch('/me', { email: t.staff.email, updatedAt: t.auditor.user.updatedAt }).expect(400);
    });

    test('an address that was taken after the request is refused', async () => {
      const { moved, code } = await requestChange(t.staff);
      await t.admin.create('/users', { email: moved.email, role: 'staff' });
      await auth('confirm-email', { code }).expect(400);
    });

    test("an admin's change needs confirming too", async () => {
      const email = anEmail();
      const user = await t.admin.change(`/users/${t.staff.id}`, { email });
      expect(user).toMatchObject({ email: t.staff.email, pendingEmail: email });
    });

    test("a disabled user's new address does not work with the old password", async () => {
      const email = anEmail();
      await t.admin.change(`/users/${t.staff.id}`, { active: false, email });
      await t.admin.change(`/users/${t.staff.id}`, { active: true });
      await signIn({ ...t.staff, email }).expect(401);
    });
  },
  behindProxy,
);
