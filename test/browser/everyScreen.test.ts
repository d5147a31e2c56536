import { seedDemo } from '../screens/demoServer';
import { flows } from '../screens/flows';
import { runFlow } from '../screens/runFlow';
import { test as base, expect } from './support/fixtures';

const test = base.extend({
  demo: [
    async ({ pendingCleanups }, provide) => {
      const demo = await seedDemo();
      await provide(demo);
      pendingCleanups.push(demo.remove());
    },
    { scope: 'worker' },
  ],
});

// Spanish has the longer texts, and 360×640 is the smallest supported screen.
for (const flowName of Object.keys(flows)) {
  test(`the ${flowName} screens have no layout or accessibility violation`, async ({
    pagePool,
    demo,
  }) => {
    const violations = await runFlow(flowName, {
      pagePool,
      demo,
      buildDirectory: process.env.HUACAL_BUILT_DIR,
      language: 'es',
      viewportNames: ['360x640', 'large-text'],
    });
    expect(violations).toEqual([]);
  });
}
