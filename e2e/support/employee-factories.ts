const MINUTES_PER_DAY = 24 * 60;

const getPastTime = minuteCount =>
  new Date(Date.now() - minuteCount * 60_000).toISOString();

export async function addEmployeeWithFix(
  company,
  { ageDays = 0, accuracyM = 8 } = {},
) {
  const employee = await company.addEmployee('Jonas Weber');
  const ageMinutes = ageDays * MINUTES_PER_DAY;
  await employee.api.put(`/shifts/${crypto.randomUUID()}`, {
    startedAt: getPastTime(ageMinutes + 30),
    endedAt: getPastTime(ageMinutes + 10),
  });
  await employee.api.post('/fixes', {
    fixes: [
      {
        lat: 52.05,
        lon: 7.35,
        accuracyM,
        recordedAt: getPastTime(ageMinutes + 20),
      },
    ],
  });
  return employee;
}

/** Counts the employee's fixes of the last hour. */
export async function countFixes(company, employee) {
  const { fixes } = await company.admin.api.get(
    `/units/${employee.user.unitId}/fixes`,
    { from: getPastTime(60), to: getPastTime(0) },
  );
  return fixes.length;
}
