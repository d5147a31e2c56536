import { seedDemo } from '../screens/demoServer';
import { flows } from '../screens/flows';
import { runFlow } from '../screens/runFlow';
import { expect, test } from './support/fixtures';

// In one worker, these flows would outlast all the other files together.
test.describe.configure({ mode: 'parallel' });

let demo;
test.beforeAll(async () => {
  demo = await seedDemo();
});
test.afterAll(() => demo?.remove());

// Spanish has the longer texts, and 360×640 is the smallest supported screen.
for (const flowName of Object.keys(flows)) {
  test(`the ${flowName} screens have no layout or accessibility violation`, async ({ browser }) => {
    const violations = await runFlow(flowName, {
      browser,
      demo,
      buildDirectory: process.env.HUACAL_BUILT_DIR,
      language: 'es',
      viewportNames: ['360x640', 'large-text'],
    });
    expect(violations).toEqual([]);
  });
}
