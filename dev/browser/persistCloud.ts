import type { FileStore } from '../../src/services/fileStore';
import type { FakeSyncStore } from '../../test/fakeSyncStore';

const DIRECTORY_PREFIX = 'cloud/';

/** Mirrors the objects of `cloud` in `fileStore`. Without it, a page reload would look like a wiped store. */
export function persistCloud(cloud: FakeSyncStore, fileStore: FileStore): void {
    const { put, delete: deleteObject, wipe } = cloud;
    const listPaths = () => fileStore.listFiles(DIRECTORY_PREFIX.slice(0, -1));
    const loading = listPaths().then(async (paths) => {
        for (const path of paths)
            cloud.objects.set(path.slice(DIRECTORY_PREFIX.length), await fileStore.readFile(path));
    });

    cloud.onRequest = () => loading;
    cloud.put = (record) => put(record).then(() => fileStore.writeFile(DIRECTORY_PREFIX + record.id, record.bytes));
    cloud.delete = (id) => deleteObject(id).then(() => fileStore.deleteFile(DIRECTORY_PREFIX + id));

    cloud.wipe = async () => {
        await wipe();
        for (const path of await listPaths()) await fileStore.deleteFile(path);
    };
}
