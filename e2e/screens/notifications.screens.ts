import { declareScreen } from '../support';

const dataRoutes = /^\/notifications$/;

declareScreen({ name: 'inbox-buyer', account: 'buyer', path: '/notifications', dataRoutes });
declareScreen({ name: 'inbox-agent', account: 'agent', path: '/inbox', dataRoutes });

declareScreen({
  name: 'inbox-push-denied',
  account: 'operator',
  path: '/inbox',
  states: ['loaded'],
  async interact(page) {
    await page.evaluate(() => localStorage.setItem('preview.pushPermission', 'denied'));
    await page.reload();
    await page.getByText('Notifications are off').waitFor();
  },
});
