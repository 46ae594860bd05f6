import type { Scenario } from '../harness/scenario';
import { openSettingsRow } from '../harness/voiceActions';

const createdAt = '2026-01-05T10:00:00.000Z';
const FAVORITE = {
  id: 'thanks',
  createdAt,
  kind: 'translation',
  refId: 'thanks',
  snapshotSource: 'Thank you',
  snapshotTarget: 'Obrigadu',
  sourceLang: 'en',
  dialect: 'santiago',
};

function createStatusScenario(status: string): Scenario {
  const installId = '3f0c9f0e-6a4f-4c53-9d55-0d1c1f6a7b21';
  return {
    storedData: { 'deletions/first': { id: 'first', createdAt, status, installId } },
    run: async (page) => {
      await page.getByRole('tab', { name: 'Settings' }).click();
      await page
        .getByText('Delete my data', { exact: true })
        .evaluate((row) => row.scrollIntoView({ block: 'center' }));
    },
  };
}

export const scenarios: Record<string, Scenario> = {
  confirmation: {
    storedData: { 'favorites/thanks': FAVORITE },
    run: (page) => openSettingsRow(page, 'Delete my data'),
  },
  pending: createStatusScenario('pending'),
  completed: createStatusScenario('completed'),
  refused: createStatusScenario('refused'),
};
