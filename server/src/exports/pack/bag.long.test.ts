import { spawnSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { appendFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describeApi } from '../../../test/describe-api';
import { makePack } from '../../../test/packs';
import { anIncident, files } from '../../../test/samples';

describeApi(
  'a pack, in the hands of other programs',
  (t) => {
    const run = (command, words, options) => spawnSync(command, words, { encoding: 'utf8', ...options });

    async function savedPack() {
      const photo = await t.staff.upload({ ...files.png, fileName: '王秀英 100%.png' });
      const incident = await t.staff.create('/incidents', anIncident({ documentIds: [photo.id] }));
      await t.admin.change('/organisation', { name: 'Hỗ trợ: Banksia' });
      const zip = join(t.filesDir, `${t.org.id}.zip`);
      await writeFile(zip, (await makePack(t, t.auditor)).bytes);
      return { zip, incident };
    }

    test('passes unzip, bagit and sha256sum, until a byte of it changes', async () => {
      const cwd = join(t.filesDir, 'bag');
      expect(run('unzip', [(await savedPack()).zip, '-d', cwd])).toMatchObject({ status: 0, stderr: '' });
      const checks = () => [
        run('bagit.py', ['--validate', cwd]),
        run('sha256sum', ['--strict', '-c', 'manifest-sha256.txt', 'tagmanifest-sha256.txt'], { cwd }),
      ];
      expect(checks()).toMatchObject([{ status: 0 }, { status: 0 }]);
      await appendFile(join(cwd, 'index.html'), ' ');
      expect(checks()).toMatchObject([{ status: 1 }, { status: 1 }]);
    });

    test('passes the built verify command, which exits with 1 and names the place once a record is edited', async () => {
      const { zip, incident } = await savedPack();
      const env = {
        ...process.env,
        DATABASE_URL: t.databaseUrl,
        FILES_DIR: t.filesDir,
        PUBLIC_URL: 'https://records.example.org',
        SECRET_KEY: randomBytes(32).toString('base64'),
        SMTP_URL: 'smtp://mail.invalid',
        MAIL_FROM: 'records@example.org',
        TRUSTED_PROXIES: '127.0.0.1',
      };
      const verify = (...file) => run('npm', ['run', '--silent', 'admin', '--', 'verify', ...file], { env });
      expect(verify(zip)).toMatchObject({ status: 0, stdout: expect.stringContaining('it is unaltered') });
      await t.sql("UPDATE incidents SET type = 'Other' WHERE id = $1", [incident.id]);
      expect(verify()).toMatchObject({ status: 1, stdout: expect.stringContaining(`incidents ${incident.id}`) });
    });
  },
  { stores: ['postgres'] },
);
