// The real server in a process of its own, out of reach of React Native's jest environment.
import { startTestServer } from '../../server/test/server';

const starting = startTestServer({ store: 'memory', now: null });

const account = ({ id, email, password, token }) => ({ id, email, password, accessToken: token() });

process.on('message', async () => {
  const server = await starting;
  const { admin, staff } = await server.provider();
  const invited = await admin.create('/users', { name: 'Noor Haddad', email: `new.${staff.email}`, role: 'staff' });
  await server.settle();
  const [invitationLink] = server.mail.to(invited)[0].text.match(/http\S+#code=\S+/);
  process.send({ url: server.url, invitationLink, users: { admin: account(admin), staff: account(staff) } });
});

process.on('disconnect', async () => (await starting).close());
