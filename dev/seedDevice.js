import { dataReducer } from '../src/Redux/dataReducer';
import { openDatabase } from '../src/Redux/persistence/database';
import { recordsSaved } from '../src/Redux/slices/recordsSlice';
import { settingsChanged } from '../src/Redux/slices/settingsSlice';

/** Writes data into the fakes before the app starts, as an earlier run would have. */
export async function seedDevice(
  { storage, keychain },
  { records = {}, keychainItems = [], settings = {} },
) {
  const { data, writeData } = await openDatabase(storage);
  await Promise.all(
    keychainItems.map(([key, text]) => keychain.setItem(key, text)),
  );
  await writeData(
    [recordsSaved(records), settingsChanged(settings)].reduce(
      dataReducer,
      data,
    ),
  );
}
