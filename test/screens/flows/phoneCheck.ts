export async function capturePhoneCheck({ openPhone, owner, createOrder, t }) {
  const phone = await openPhone(owner, { failingChecks: ['alarmVolume', 'battery'] });
  await phone.captureAfterText(t('phone:warning'), 'dashboard-warning');
  await phone.tapControl(t('phone:review'));
  await phone.captureAfterText(t('phone:checks.battery.advice'), 'failing');
  await createOrder('placed');
  await phone.captureAfterText(t('notices:pending.newOrder', { count: 1 }), 'action-bar');
}
