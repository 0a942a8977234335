import { SECOND } from '@outage/contract';
import { expect, test } from 'vitest';
import { withServer } from '../catalog/support';
import { storageForTest } from '../support/sharedServer';
import { addService, choosePicks, guideInApp, signUpCurator } from './support';

test('another process shows each edit after its next job', async () => {
  const storage = await storageForTest();
  await withServer(storage, (first) =>
    withServer(storage, async (second) => {
      const nextJob = () => {
        second.clock.advance(SECOND);
        return second.scheduler.runDue();
      };
      const curator = await signUpCurator(first);
      const added = await addService(curator, 'everywhere');
      await nextJob();
      expect(await second.api.idOf('everywhere')).toBe(added.id);

      await choosePicks(curator, 'DE', [added]);
      await nextJob();
      expect(await guideInApp(second, 'DE')).toEqual(['everywhere']);
    }),
  );
});
