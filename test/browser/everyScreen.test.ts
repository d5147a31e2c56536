import { seedDemo } from '../screens/demo';
import { runTour } from '../screens/runTour';
import { tours } from '../screens/tours';
import { expect, test } from './support/fixtures';

let demo;
test.beforeAll(async () => {
  demo = await seedDemo();
});
test.afterAll(() => demo?.remove());

for (const tour of Object.keys(tours)) {
  test(`every screen of the ${tour} tour is sound on a small phone`, async ({ browser }) => {
    const builtDir = process.env.HUACAL_BUILT_DIR;
    const options = { browser, demo, builtDir, language: 'es', viewNames: ['360x640'] };
    expect(await runTour(tour, options)).toEqual([]);
  });
}
