const MINUTES_PER_DAY = 24 * 60;

const getTimeMinutesAgo = minuteCount =>
  new Date(Date.now() - minuteCount * 60_000).toISOString();

export async function addEmployeeWithFix(
  company,
  { ageDays = 0, accuracyM = 8 } = {},
) {
  const employee = await company.addEmployee('Jonas Weber');
  const ageMinutes = ageDays * MINUTES_PER_DAY;
  await employee.api.put(`/shifts/${crypto.randomUUID()}`, {
    startedAt: getTimeMinutesAgo(ageMinutes + 30),
    endedAt: getTimeMinutesAgo(ageMinutes + 10),
  });
  await employee.api.post('/fixes', {
    fixes: [
      {
        lat: 52.05,
        lon: 7.35,
        accuracyM,
        recordedAt: getTimeMinutesAgo(ageMinutes + 20),
      },
    ],
  });
  return employee;
}

/** Returns the employee's fixes within an hour of now, as `viewer` receives them. */
export async function listRecentFixes(viewer, employee) {
  const { fixes } = await viewer.api.get(
    `/units/${employee.user.unitId}/fixes`,
    { from: getTimeMinutesAgo(60), to: getTimeMinutesAgo(-60) },
  );
  return fixes;
}
