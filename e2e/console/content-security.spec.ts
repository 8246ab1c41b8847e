import { createCompany } from '../support/accounts';
import { expect, getConsoleUrl, test } from '../support/fixtures';
import { addTrackerWithTrip } from '../support/tracker-factories';
import { submitSignInForm } from '../support/user-actions';

test('stays within a content security policy that allows only its own host', async ({
  page,
  context,
}) => {
  const company = await createCompany();
  await addTrackerWithTrip(company, 'Van 01');
  const requestedHosts = new Set();
  const recordHost = request => requestedHosts.add(new URL(request.url()).host);
  context.on('request', recordHost);
  page.on('websocket', recordHost);
  await page.addInitScript(() => {
    window.violatedDirectives = [];
    document.addEventListener('securitypolicyviolation', event =>
      window.violatedDirectives.push(event.violatedDirective),
    );
  });

  await page.goto(getConsoleUrl());
  await submitSignInForm(page, company.admin);
  await page.getByRole('button', { name: 'Van 01, Moving' }).click();
  await page.getByRole('link', { name: 'Open history' }).click();
  await page.getByRole('button', { name: 'Stop 1' }).click();

  expect(await page.evaluate(() => window.violatedDirectives)).toEqual([]);
  expect([...requestedHosts]).toEqual([new URL(getConsoleUrl()).host]);
});
