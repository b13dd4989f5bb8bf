import ReactNativeBlobUtil from 'react-native-blob-util';

const { fs } = ReactNativeBlobUtil;

export const files = {
  async removeTemporaryCopies() {
    const names = await fs.ls(fs.dirs.CacheDir);
    const copyNames = names.filter(name => /^[0-9a-f-]{36}$/i.test(name));
    await Promise.all(
      copyNames.map(name => fs.unlink(`${fs.dirs.CacheDir}/${name}`)),
    );
  },
};
