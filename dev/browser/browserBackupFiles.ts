export { createFakeBackupFiles as createBrowserBackupFiles } from '../fakeBackupFiles';
