import { ensureBuiltApp } from '../../dev/driver/ensureBuiltApp';

export default async function setUpBrowserTests(): Promise<void> {
  await ensureBuiltApp();
}
