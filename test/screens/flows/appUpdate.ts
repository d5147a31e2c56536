export async function captureAppUpdate({ openPhone, server, customer, t }) {
  server.ctx.rules.minimumAppBuild = 2;
  let phone = await openPhone(customer);
  await phone.captureAfterText(t('update:noLink'), 'without-link');

  server.ctx.appUrls = { android: 'https://huacal.example/app' };
  phone = await openPhone(customer);
  await phone.captureAfterText(t('update:title'), 'with-link');
}
