import {
  createAccount,
  createAgent,
  createBuyer,
  createLinkedPair,
  expect,
  signInSample,
  test,
} from './support';

const ALERT_TIMEOUT_MS = 10_000;

test('check 5: the agent is alerted to a new max price and sees it in the change log', async ({
  openApp,
}) => {
  const [buyer, agent] = await Promise.all([createBuyer('Ana Rivera'), createAgent()]);
  const setId = buyer.preferenceSet.id;
  await buyer.api.PUT('/preference-sets/{id}', {
    params: { path: { id: setId } },
    body: { ...buyer.preferenceSet, priceMax: 450_000 },
  });
  await buyer.api.PUT('/agent-link', { body: { agentCode: agent.agentCode } });
  const agentPage = await openApp(agent, '/pipeline');
  const buyerPage = await openApp(buyer, `/sets/${setId}`);
  await expect(agentPage.getByText('Became your client')).toBeVisible();

  await buyerPage.getByRole('textbox', { name: /max/i }).fill('$500k');
  await buyerPage.getByRole('button', { name: /^Save/ }).click();

  const clientCard = agentPage.getByRole('button', { name: /^Ana Rivera, New: Preferences/ });
  await expect(clientCard).toBeVisible({ timeout: ALERT_TIMEOUT_MS });
  await clientCard.click();
  await expect(agentPage.getByText('Max price $450K → $500K')).toBeVisible();
  await agentPage.getByRole('button', { name: 'Back' }).click();
  await expect(agentPage.getByText('1 client · All caught up')).toBeVisible();
  await agentPage.getByRole('tab', { name: /^Inbox/ }).click();
  await expect(agentPage.getByText('Ana Rivera changed their preferences').first()).toBeVisible();
});

test('check 10: after unlinking, the agent loses the client everywhere', async ({ openApp }) => {
  const { buyer, agent } = await createLinkedPair();
  const agentPage = await openApp(agent, '/pipeline');
  const buyerPage = await openApp(buyer, '/agent-link');
  await agentPage.getByRole('button', { name: /^Ana Rivera/ }).click();
  await expect(agentPage.getByRole('heading', { name: 'Main' })).toBeVisible();

  await buyerPage.getByRole('button', { name: 'Unlink agent' }).click();
  await buyerPage.getByRole('button', { name: 'Unlink', exact: true }).click();

  await expect(agentPage.getByText('No longer your client')).toBeVisible();
  await expect
    .poll(() => agentPage.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain('Ana Rivera');
  await agentPage.goto(`/clients/${buyer.user.id}`);
  await agentPage.getByRole('button', { name: 'Back to pipeline' }).click();
  await expect(agentPage.getByText('No clients yet — share your agent code.')).toBeVisible();
});

test('a buyer who enters a code in lower case appears in the open pipeline', async ({
  openApp,
}) => {
  const [buyer, agent] = await Promise.all([createBuyer('Ben Okafor'), createAgent()]);
  const agentPage = await openApp(agent, '/pipeline');
  const buyerPage = await openApp(buyer, '/agent-link');
  await expect(agentPage.getByText('No clients yet — share your agent code.')).toBeVisible();

  await buyerPage.getByRole('textbox', { name: 'Agent code' }).fill(agent.agentCode.toLowerCase());
  await buyerPage.getByRole('button', { name: 'Find my agent' }).click();
  await buyerPage.getByRole('button', { name: 'Link and share' }).click();

  await expect(agentPage.getByRole('button', { name: /^Ben Okafor/ })).toBeVisible();
});

test('a new agent’s status card changes when the operator approves them', async ({ openApp }) => {
  const name = `Nora Quinn ${Date.now()}`;
  const agentPage = await openApp(await createAccount('agent', name), '/');
  await agentPage.getByRole('textbox', { name: 'License number' }).fill('475.300100');
  await agentPage.getByRole('textbox', { name: 'State' }).fill('il');
  await agentPage.getByRole('textbox', { name: 'Brokerage' }).fill('Quinn Realty');
  await agentPage.getByLabel('Where you work').fill('60614');
  await agentPage.getByRole('button', { name: /60614/ }).click();
  await agentPage.getByRole('button', { name: 'Send for review' }).click();
  await expect(agentPage.getByText('We’re checking your license')).toBeVisible();

  const operatorPage = await openApp(await signInSample('operator'), '/admin');
  await operatorPage.getByRole('button', { name: `Approve ${name}` }).click();

  await agentPage.getByRole('button', { name: 'Open your pipeline' }).click();
  await expect(agentPage.getByText('No clients yet — share your agent code.')).toBeVisible();
});
