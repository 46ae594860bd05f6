import type { Scenario } from '../harness/scenario';

export const scenarios: Record<string, Scenario> = {
  'render-error': {
    prepare: ({ connectivity }) => {
      connectivity.isOnline = () => {
        throw new Error('Render failed.');
      };
    },
  },
};
