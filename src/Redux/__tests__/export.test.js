import { buildService } from '../../../test/support/builders';
import {
  installFakeClock,
  startDevice,
} from '../../../test/support/startDevice';
import { exportBackup } from '../thunks/exportFiles';

describe('exportBackup', () => {
  it('refuses a backup that the import would refuse', async () => {
    installFakeClock();
    const services = Array.from({ length: 1800 }, () =>
      buildService({ notes: '€'.repeat(5000) }),
    );
    const device = await startDevice({ seed: { records: { services } } });

    await expect(device.run(exportBackup())).rejects.toThrow('over 25 MB');
  });
});
