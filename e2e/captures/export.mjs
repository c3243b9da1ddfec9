async function openExport(phone, {t}) {
  await phone.openTab(t('common.tabs.Menu'));
  await phone.tap(t('settings.menu.Export'));
}

export const scenes = [
  {name: 'export', account: 'emptyOwner', show: openExport},
  {
    name: 'export-offline',
    account: 'emptyOwner',
    async show(phone, {t}) {
      await openExport(phone, {t});
      await phone.setOffline(true);
    },
  },
  {
    name: 'export-error',
    account: 'emptyOwner',
    async show(phone, {t}) {
      await phone.page.route('**/exports/orders?*', route => route.abort());
      await openExport(phone, {t});
      await phone.tap(t('dashboard.export.orders.action'));
    },
  },
  {
    name: 'export-calendar',
    account: 'emptyOwner',
    async show(phone, {t}) {
      await openExport(phone, {t});
      await phone.getText(t('dashboard.export.from')).click();
    },
  },
];
