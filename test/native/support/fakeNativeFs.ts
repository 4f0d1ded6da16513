// An in-memory react-native-fs. Like iOS, it refuses to overwrite on a copy or a move.

export const DocumentDirectoryPath = '/documents';
export const CachesDirectoryPath = '/caches';

export const contentByPath = new Map<string, Buffer>();

function getContent(path: string): Buffer {
  const content = contentByPath.get(path);
  if (!content) {
    throw new Error(`ENOENT: ${path}`);
  }
  return content;
}

function listPaths(path: string): string[] {
  return [...contentByPath.keys()].filter(filePath =>
    `${filePath}/`.startsWith(`${path}/`),
  );
}

export async function exists(path: string) {
  return listPaths(path).length > 0;
}

export async function mkdir() {}

export async function stat(path: string) {
  return { size: getContent(path).length };
}

export async function unlink(path: string) {
  listPaths(path).forEach(filePath => contentByPath.delete(filePath));
}

export async function readFile(path: string, encoding: BufferEncoding) {
  return getContent(path).toString(encoding);
}

export async function writeFile(path: string, text: string) {
  contentByPath.set(path, Buffer.from(text));
}

export async function appendFile(
  path: string,
  text: string,
  encoding: BufferEncoding,
) {
  const chunk = Buffer.from(text, encoding);
  contentByPath.set(path, Buffer.concat([getContent(path), chunk]));
}

export async function copyFile(sourcePath: string, targetPath: string) {
  if (contentByPath.has(targetPath)) {
    throw new Error(`EEXIST: ${targetPath}`);
  }
  contentByPath.set(targetPath, getContent(sourcePath));
}

export async function moveFile(sourcePath: string, targetPath: string) {
  await copyFile(sourcePath, targetPath);
  contentByPath.delete(sourcePath);
}
