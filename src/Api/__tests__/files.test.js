import {
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { files } from '../files';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));

jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: {
      CacheDir: '/my app/Library/Caches',
      DocumentDir: '/my app/Documents',
    },
  },
}));

const { fs } = ReactNativeBlobUtil;
const { CacheDir } = fs.dirs;
const COPY_PATH = `${CacheDir}/0A1B2C3D-0000-4000-8000-000000000001/renewkey-import`;
const INBOX_PATH = '/my app/tmp/com.renewkey-Inbox/passwords.csv';
const FILE = { name: 'backup.json', mimeType: 'application/json', text: '{}' };
const CANCEL_ERROR = { code: 'OPERATION_CANCELED' };

let paths;

const getPathsUnder = directory =>
  paths.filter(path => path === directory || path.startsWith(`${directory}/`));

beforeEach(() => {
  paths = [];
  Object.assign(fs, {
    ls: async directory => [
      ...new Set(
        getPathsUnder(directory).map(
          path => path.slice(directory.length + 1).split('/')[0],
        ),
      ),
    ],
    exists: async path => paths.includes(path),
    unlink: async target => {
      paths = paths.filter(path => !getPathsUnder(target).includes(path));
    },
    stat: jest.fn(async () => ({ size: '3' })),
    readFile: jest.fn(async () => 'YWJj'),
    writeFile: jest.fn(async path => paths.push(path)),
  });
  pick
    .mockReset()
    .mockResolvedValue([
      { uri: 'content://picked', name: 'passwords.csv', size: 3 },
    ]);
  keepLocalCopy.mockReset().mockImplementation(async () => {
    paths.push(COPY_PATH);
    return [{ status: 'success', localUri: `file://${encodeURI(COPY_PATH)}` }];
  });
  saveDocuments.mockReset().mockResolvedValue([{ error: null }]);
});

describe('files.pickFile', () => {
  it('reads a cached copy as base64 from its decoded path', async () => {
    expect(await files.pickFile(3)).toEqual({
      name: 'passwords.csv',
      base64: 'YWJj',
    });
    expect(pick).toHaveBeenCalledWith({ mode: 'import' });
    expect(keepLocalCopy).toHaveBeenCalledWith({
      files: [{ uri: 'content://picked', fileName: 'renewkey-import' }],
      destination: 'cachesDirectory',
    });
    expect(fs.readFile).toHaveBeenCalledWith(COPY_PATH, 'base64');
  });

  it('removes the copy after reading it', async () => {
    await files.pickFile(3);

    expect(paths).toEqual([]);
  });

  it('removes the copy and hides the native message when reading fails', async () => {
    fs.readFile.mockRejectedValue(new Error(COPY_PATH));

    await expect(files.pickFile(3)).rejects.toThrow(
      new Error('files.pickFile failed with code E_UNKNOWN'),
    );
    expect(paths).toEqual([]);
  });

  it('resolves with null on cancel', async () => {
    pick.mockRejectedValue(CANCEL_ERROR);

    expect(await files.pickFile(3)).toBeNull();
  });

  it('refuses a large file before copying it', async () => {
    await expect(files.pickFile(2)).rejects.toMatchObject({
      code: 'E_TOO_LARGE',
    });
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  it('refuses a large file of unreported size before reading it', async () => {
    pick.mockResolvedValue([
      { uri: 'content://picked', name: null, size: null },
    ]);

    await expect(files.pickFile(2)).rejects.toMatchObject({
      code: 'E_TOO_LARGE',
    });
    expect(fs.readFile).not.toHaveBeenCalled();
  });

  it('rejects when the copy resolves with an error', async () => {
    keepLocalCopy.mockResolvedValue([
      { status: 'error', copyError: 'Offline' },
    ]);

    await expect(files.pickFile(3)).rejects.toMatchObject({
      code: 'E_COPY_FAILED',
    });
  });

  it('returns an empty file that Android refuses to copy', async () => {
    pick.mockResolvedValue([
      { uri: 'content://picked', name: 'empty.csv', size: 0 },
    ]);
    keepLocalCopy.mockResolvedValue([
      { status: 'error', copyError: 'No data' },
    ]);

    expect(await files.pickFile(3)).toEqual({ name: 'empty.csv', base64: '' });
  });
});

describe('files.saveFile', () => {
  it('offers an encoded file URI and removes the file afterwards', async () => {
    expect(await files.saveFile(FILE)).toBe(true);
    expect(fs.writeFile).toHaveBeenCalledWith(
      `${CacheDir}/renewkey-export/backup.json`,
      '{}',
      'utf8',
    );
    expect(saveDocuments).toHaveBeenCalledWith({
      sourceUris: [
        'file:///my%20app/Library/Caches/renewkey-export/backup.json',
      ],
      fileName: 'backup.json',
      mimeType: 'application/json',
      copy: true,
    });
    expect(paths).toEqual([]);
  });

  it('resolves with false on cancel', async () => {
    saveDocuments.mockRejectedValue(CANCEL_ERROR);

    expect(await files.saveFile(FILE)).toBe(false);
  });

  it('rejects when the save resolves with an error', async () => {
    saveDocuments.mockResolvedValue([{ error: 'No output stream' }]);

    await expect(files.saveFile(FILE)).rejects.toMatchObject({
      code: 'E_COPY_FAILED',
    });
  });
});

describe('files.removeTemporaryCopies', () => {
  it('keeps the files of other libraries', async () => {
    const otherPaths = [
      `${CacheDir}/0a1b2c3d-0000-4000-8000-000000000002/image`,
      `${CacheDir}/http-cache/entry`,
      '/my app/tmp/other',
    ];
    paths = [COPY_PATH, ...otherPaths];
    await files.removeTemporaryCopies();

    expect(paths).toEqual(otherPaths);
  });

  it('empties the picker inbox on iOS only', async () => {
    paths = [INBOX_PATH];
    await files.removeTemporaryCopies();

    expect(paths).toEqual(Platform.OS === 'ios' ? [] : [INBOX_PATH]);
  });
});
