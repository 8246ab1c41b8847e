import { createCompany } from '../support/accounts';
import { expect, getConsoleUrl, test } from '../support/fixtures';
import { addTrackerWithTrip } from '../support/tracker-factories';
import { submitSignInForm } from '../support/user-actions';

test('runs under the content security policy and requests only its own host', async ({
  page,
  context,
}) => {
  const company = await createCompany();
  await addTrackerWithTrip(company, 'Van 01');
  const requestedHosts = new Set();
  const recordHost = request => requestedHosts.add(new URL(request.url()).host);
  context.on('request', recordHost);
  page.on('websocket', recordHost);
  const violatedDirectives = [];
  await page.exposeFunction('recordViolation', directive =>
    violatedDirectives.push(directive),
  );
  await page.addInitScript(() => {
    document.addEventListener('securitypolicyviolation', event =>
      globalThis.recordViolation(event.violatedDirective),
    );
  });

  await page.goto(getConsoleUrl());
  await submitSignInForm(page, company.admin);
  await page.getByRole('button', { name: 'Van 01, Moving' }).click();
  await page.getByRole('link', { name: 'Open history' }).click();
  await page.getByRole('button', { name: 'Stop 1' }).click();

  expect(violatedDirectives).toEqual([]);
  expect([...requestedHosts]).toEqual([new URL(getConsoleUrl()).host]);
});
