import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import {
  chmod,
  chown,
  mkdir,
  mkdtemp,
  rename,
  rm,
  utimes,
  writeFile,
} from 'node:fs/promises';
import { tmpdir, userInfo } from 'node:os';
import path from 'node:path';
import getPort from 'get-port';
import { ImapFlow } from 'imapflow';
import { LOOPBACK_HOST } from '../servers/startHttpServer';
import { startServerProcess } from '../servers/startServerProcess';
import type { MailServer } from './MailServer';

export interface Dovecot extends MailServer {
  /** Delivers a message whose file the server has no permission to read. */
  deliverUnreadable(mailboxPath: string): Promise<void>;
  /** Runs `action` in a session of its own, as a person's mail program would. */
  withClient<Result>(
    action: (client: ImapFlow) => Promise<Result>,
  ): Promise<Result>;
}

/** Dovecot refuses to handle mail as root. */
function getSystemAccount() {
  const { uid, username } = userInfo();
  const name = uid === 0 ? 'nobody' : username;
  const readId = (flag: string) =>
    execFileSync('id', [flag, name], { encoding: 'utf8' }).trim();
  return {
    name,
    group: readId('-gn'),
    uid: Number(readId('-u')),
    gid: Number(readId('-g')),
  };
}

function buildConfig(
  directory: string,
  port: number,
  password: string,
  account: ReturnType<typeof getSystemAccount>,
): string {
  return `
protocols = imap
listen = ${LOOPBACK_HOST}
base_dir = ${directory}/run
state_dir = ${directory}/state
log_path = ${directory}/dovecot.log
ssl = no
auth_failure_delay = 0
mail_location = maildir:${directory}/mail
mail_fsync = never
first_valid_uid = 1
default_login_user = ${account.name}
default_internal_user = ${account.name}
default_internal_group = ${account.group}
passdb {
  driver = static
  args = password=${password}
}
userdb {
  driver = static
  args = uid=${account.uid} gid=${account.gid} home=${directory}/mail
}
service anvil {
  chroot =
}
service imap-login {
  chroot =
  inet_listener imap {
    port = ${port}
  }
}
`;
}

/** Starts the installed Dovecot 2.3 with a private configuration. A mailbox other than INBOX must be created before delivery. */
export async function startDovecot(): Promise<Dovecot> {
  // Outside the project, because the mail account must reach it and socket paths are short.
  const directory = await mkdtemp(path.join(tmpdir(), 'dovecot-'));
  const mailDirectory = path.join(directory, 'mail');
  const configPath = path.join(directory, 'dovecot.conf');
  const account = getSystemAccount();
  const port = await getPort({ host: LOOPBACK_HOST });
  const username = 'registry';
  const password = randomBytes(12).toString('hex');
  await chmod(directory, 0o755);
  await mkdir(mailDirectory);
  await chown(mailDirectory, account.uid, account.gid);
  await writeFile(configPath, buildConfig(directory, port, password, account));
  const stopProcess = await startServerProcess(
    'dovecot',
    ['-F', '-c', configPath],
    port,
  );

  let deliveryCount = 0;
  async function deliver(
    mailboxPath: string,
    message: Buffer,
    arrivedAt = Date.now(),
    mode = 0o644,
  ) {
    deliveryCount += 1;
    const fileName = `${deliveryCount}.local`;
    const stagedPath = path.join(directory, fileName);
    const maildirName = mailboxPath === 'INBOX' ? '' : `.${mailboxPath}`;
    await writeFile(stagedPath, message, { mode });
    await utimes(stagedPath, new Date(arrivedAt), new Date(arrivedAt));
    await rename(
      stagedPath,
      path.join(mailDirectory, maildirName, 'new', fileName),
    );
  }

  return {
    port,
    username,
    password,
    deliver,
    deliverUnreadable: mailboxPath =>
      deliver(mailboxPath, Buffer.from('Subject: Unreadable'), Date.now(), 0),
    async withClient(action) {
      const auth = { user: username, pass: password };
      const client = new ImapFlow({
        host: LOOPBACK_HOST,
        port,
        secure: false,
        auth,
        logger: false,
      });
      await client.connect();
      return action(client).finally(() => client.logout());
    },
    async stop() {
      await stopProcess();
      await rm(directory, { recursive: true, force: true });
    },
  };
}
