// Captures one path without a declaration: `SCREEN=/home ACCOUNT=buyer npm run screenshots anyPath`.
import { declareScreen, type SampleAccountName } from '../support';

const { SCREEN, ACCOUNT = 'buyer', STATE } = process.env;

if (SCREEN) {
  declareScreen({
    name: 'any-path',
    path: SCREEN,
    account: ACCOUNT === 'guest' ? null : (ACCOUNT as SampleAccountName),
    states: STATE ? undefined : ['loaded'],
  });
}
