import { demoPeople } from '../../dev/seed/people';
import { startBrowserEntry } from '../../dev/web';
import { signIn } from '../support/client';
import { beside, customerWithAddress, onlineDriver, orderAt } from '../support/orders';
import { openStore } from '../support/stores';
import { test as base, expect } from './support/fixtures';
import { button } from './support/locators';
import { consoleErrorsOf } from './support/phone';

/** Runs in every frame, because the page creates its phones itself. */
function simulatePauses() {
  const enable = () => globalThis.remote?.handset.setState({ simulatesPauses: true });
  globalThis.addEventListener('pointerdown', enable, { capture: true, once: true });
}

const test = base.extend({
  async desk({ page, webUrl }, provide) {
    const errors = consoleErrorsOf(page);
    await page.context().addInitScript(simulatePauses);
    await page.goto(webUrl);
    await provide(page);
    expect(errors).toEqual([]);
    await Promise.all(
      page
        .context()
        .pages()
        .map(each => each.close()),
    );
  },
});

const app = (desk, title) => desk.frameLocator(`iframe[title=${title}]`);
const stand = (desk, title) => desk.getByRole('region', { name: `${title} phone` });
const press = (scope, name) => button(scope, name).click();

async function popUp(desk, scope, name) {
  const [popup] = await Promise.all([desk.waitForEvent('popup'), press(scope, name)]);
  return popup;
}

/** As `npm run dev` serves it, where the other tests take the build. */
const testFromSource = test.extend({
  async webUrl({ server }, provide) {
    const web = await startBrowserEntry({ port: 0, apiUrl: server.url });
    await provide(web.url);
    await web.close();
  },
});

testFromSource(
  'three phones sign in apart, one drives the route and one goes offline',
  async ({ server, desk }) => {
    await orderAt(server, 'picked_up', {
      customer: await customerWithAddress(server, {
        ...demoPeople.customer,
        at: beside(server.ctx.town.center, 150),
      }),
      shop: await openStore(server, { owner: await signIn(server, demoPeople.owner) }),
      driver: await onlineDriver(server, { ...demoPeople.driver, at: server.ctx.town.center }),
    });
    // On its first start, Vite compiles every dependency before a phone can load.
    await button(desk, 'Sign in all three').click({ timeout: 90_000 });
    await expect(app(desk, 'Store').getByRole('tab', { name: 'Menú' })).toBeVisible();
    await expect(app(desk, 'Driver').getByRole('tab', { name: 'Ganancias' })).toBeVisible();

    const customer = app(desk, 'Customer');
    await customer.getByRole('tab', { name: 'Pedidos' }).click();
    await press(customer, 'Seguir');
    await expect(customer.getByText(/A \d+ m de ti/)).toBeVisible();
    await press(desk, 'Drive the route');
    await expect(customer.getByText('Muy cerca de ti')).toBeVisible({ timeout: 90_000 });

    await stand(desk, 'Customer').getByLabel('Airplane mode').click();
    await expect(customer.getByRole('status').filter({ hasText: 'Sin conexión' })).toBeVisible();
    await expect(app(desk, 'Store').getByText('Sin conexión')).toHaveCount(0);

    await press(stand(desk, 'Store'), 'Erase');
    await expect(
      app(desk, 'Store').getByRole('textbox', { name: 'Número de celular' }),
    ).toBeVisible();
  },
);

test('a fresh phone signs in with the code that the inbox shows', async ({ desk }) => {
  const phone = await popUp(desk, desk, 'Fresh phone');
  await phone.getByRole('textbox').fill('951 765 4321');
  await press(phone, 'Continuar');
  const text = desk.getByRole('listitem').filter({ hasText: '+52 951 765 4321' });
  await phone
    .getByRole('textbox', { name: 'Código' })
    .fill(/\b\d{6}\b/.exec(await text.innerText())[0]);
  await expect(phone.getByRole('heading', { name: '¿Cómo te llamas?' })).toBeVisible();
});

test('a phone runs in one window at a time', async ({ desk }) => {
  await expect(app(desk, 'Store').getByRole('textbox')).toBeVisible();
  const alone = await popUp(desk, stand(desk, 'Store'), 'Open alone');
  await expect(alone.getByRole('textbox')).toBeVisible();
  await press(app(desk, 'Store'), 'Use it here');
  await expect(alone.getByText('This phone is open in another window.')).toBeVisible();
});
